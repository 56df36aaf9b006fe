import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { ProjectCover } from "@/features/projects/project-cover"
import { useProjectSummaries } from "@/features/projects/project-summaries"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import type { ScreenProps } from "@/lib/routes"

import { buildHandoverPack } from "./report-requests"
import { ReportSheets } from "./report-sheets"
import { useReportSharing } from "./use-report-sharing"

/** Offers the handover pack after a project has been saved as handed over. */
export function HandoverScreen({ route, navigation }: ScreenProps<"Handover">): ReactNode {
  const project = useProjectSummaries().find(({ id }) => id === route.params.projectId)
  const reports = useReportSharing()
  if (!project) return <DeletedRecordScreen noun="project" />
  return (
    <Screen>
      <ScreenHeader leading="close" title="Handed over" subtitle={project.name} />
      <FormBody
        footer={
          <>
            <Button
              label="Share handover pack"
              glyph={Share}
              onPress={() => reports.shareReport(buildHandoverPack(project))}
            />
            <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
          </>
        }
      >
        <ProjectCover photoId={project.coverPhotoId} className="aspect-[21/10] rounded-xl" />
        <View className="gap-2">
          <Text role="heading" variant="title">
            Send the handover pack
          </Text>
          <Text className="text-muted-foreground">
            {`One PDF for ${project.clientName}, with the drawing register, every approval, and the snags with their before and after photos. Fees are ${project.showFeesToClient ? "included" : "left out"}, as on the client's link.`}
          </Text>
          <Text variant="secondary">You can also share it later from the project menu.</Text>
        </View>
      </FormBody>
      <ReportSheets reports={reports} />
    </Screen>
  )
}
