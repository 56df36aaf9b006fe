import Copy from "lucide-react-native/icons/copy"
import ExternalLink from "lucide-react-native/icons/external-link"
import Link from "lucide-react-native/icons/link"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Share from "lucide-react-native/icons/share"
import Wallet from "lucide-react-native/icons/wallet"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { MessageScreen } from "@/components/layout/message-screen"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { ProjectCover } from "@/features/projects/project-cover"
import { type ProjectSummary, useProjectSummaries } from "@/features/projects/project-summaries"
import { StudioLogo } from "@/features/studio/studio-logo"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import type { ScreenProps } from "@/lib/routes"

import { useShareLink } from "./use-share-link"

export function ShareLinkScreen({ route, navigation }: ScreenProps<"ShareLink">): ReactNode {
  const project = useProjectSummaries().find(({ id }) => id === route.params.projectId)
  if (!project) return <DeletedRecordScreen noun="project" />
  const header = <ScreenHeader leading="close" title="Share link" subtitle={project.name} />
  if (!project.isConfirmed) {
    return (
      <MessageScreen
        header={header}
        title="The link is on its way"
        message="This project is saved on your phone. Its link appears here once it has synced."
      >
        <Button
          label="See uploads"
          variant="secondary"
          onPress={() => navigation.replace("UploadQueue")}
        />
      </MessageScreen>
    )
  }
  return (
    <Screen>
      {header}
      <FormBody>
        <LinkControls project={project} />
      </FormBody>
    </Screen>
  )
}

function LinkControls({ project }: { project: ProjectSummary }): ReactNode {
  const { url, settings, send, changeSettings, regenerateLink } = useShareLink(project)
  const [isConfirming, setIsConfirming] = useState(false)
  const isOff = !settings.shareEnabled
  return (
    <>
      <View className="overflow-hidden rounded-xl border border-border">
        <ProjectCover photoId={project.coverPhotoId} className="aspect-[21/10] w-full" />
        <View className="flex-row items-center gap-3 p-3">
          <StudioLogo size={44} maxAspectRatio={2} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {url.replace(/^https?:\/\//, "")}
            </Text>
          </View>
        </View>
      </View>
      <Text variant="secondary">
        {isOff
          ? "The link is off. Anyone who opens it sees “Link no longer active”."
          : "Anyone with this link can see the project and answer approvals."}
      </Text>
      <View className="gap-2">
        <Button label="Share" glyph={Share} disabled={isOff} onPress={() => send.run("share")} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Copy"
            glyph={Copy}
            variant="secondary"
            className="min-w-[45%] grow"
            disabled={isOff}
            onPress={() => send.run("copy")}
          />
          <Button
            label="Preview"
            glyph={ExternalLink}
            variant="secondary"
            className="min-w-[45%] grow"
            disabled={isOff}
            onPress={() => send.run("preview")}
          />
        </View>
      </View>
      <ErrorBanner message={changeSettings.errorMessage ?? send.errorMessage} />
      <View>
        <SwitchRow
          title={isOff ? "Link is off" : "Link is on"}
          glyph={Link}
          isOn={!isOff}
          disabled={changeSettings.isPending}
          onChange={(shareEnabled) => changeSettings.run({ shareEnabled })}
        />
        <SwitchRow
          title="Show fees to client"
          glyph={Wallet}
          isOn={settings.showFeesToClient}
          disabled={changeSettings.isPending}
          onChange={(showFeesToClient) => changeSettings.run({ showFeesToClient })}
        />
        <ListRow
          title="Regenerate link"
          subtitle="The old link stops working"
          glyph={RefreshCw}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Regenerate the link?"
          message={`The current link stops working at once. You'll need to send the new one to ${project.clientName}.`}
          confirmLabel="Regenerate"
          onConfirm={regenerateLink}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
