import Plus from "lucide-react-native/icons/plus"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { MessageScreen } from "@/components/layout/message-screen"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { groupByName } from "@/features/snags/snag-filters"
import { isOpen } from "@/features/snags/snag-rules"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useProjectRecords, useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"

import { buildSnagList } from "./report-requests"
import { ReportSheets } from "./report-sheets"
import { useReportSharing } from "./use-report-sharing"

export function SnagListsScreen({ route, navigation }: ScreenProps<"SnagLists">): ReactNode {
  const { projectId } = route.params
  const project = useRecord("project", projectId)
  const snags = useProjectRecords("snag", projectId)
  const reports = useReportSharing()
  const [includeClosed, setIncludeClosed] = useState(false)
  if (!project) return <DeletedRecordScreen noun="project" />
  const header = <ScreenHeader leading="close" title="Send snag list" subtitle={project.name} />
  if (snags.length === 0) {
    return (
      <MessageScreen
        header={header}
        title="Nothing to send yet"
        message="Log a snag to start the list."
      >
        <Button
          label="New snag"
          glyph={Plus}
          className="px-10"
          onPress={() => navigation.replace("NewSnag", { projectId })}
        />
      </MessageScreen>
    )
  }

  const listedSnags = includeClosed ? snags : snags.filter(isOpen)
  const recipients = [
    { name: null, snagCount: listedSnags.length },
    ...groupByName(listedSnags, "contractorName"),
  ]
  return (
    <Screen>
      {header}
      <FormBody>
        <View>
          <Text className="py-2 text-muted-foreground">
            A PDF with photos, due dates and pins. Each contractor sees only their own snags.
          </Text>
          <SwitchRow
            title="Include closed snags"
            isOn={includeClosed}
            onChange={setIncludeClosed}
          />
          <Text role="heading" variant="label" className="pt-6 text-muted-foreground">
            Share the list for
          </Text>
          {recipients.map(({ name, snagCount }) => (
            <ListRow
              key={name ?? ""}
              title={name ?? "All contractors"}
              subtitle={formatCount(snagCount, includeClosed ? "snag" : "open snag")}
              trailing={<Icon glyph={Share} />}
              onPress={() => reports.shareReport(buildSnagList(project, name, includeClosed))}
            />
          ))}
        </View>
      </FormBody>
      <ReportSheets reports={reports} />
    </Screen>
  )
}
