import { useNavigation } from "@react-navigation/native"
import Link2Off from "lucide-react-native/icons/link-2-off"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import Send from "lucide-react-native/icons/send"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import type { Project } from "@/features/projects/project-rules"
import { buildClientUrl } from "@/features/share-link/client-url"
import { useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { type Approval, buildClientMessage } from "./approval-rules"

interface Props {
  approval: Approval
  project: Project
}

/** Sends a waiting request's page to the client, or opens a decided request's receipt. */
export function ClientLinkActions({ approval, project }: Props): ReactNode {
  const navigation = useNavigation()
  const { apiUrl, sharing, launcher } = useServices()
  const url = `${buildClientUrl(apiUrl, project)}/approvals/${approval.id}`
  const isDecided = approval.respondedAt !== null
  const isPublished = approval.isConfirmed && project.isConfirmed
  const open = useAction(() =>
    isDecided
      ? launcher.openUrl(url)
      : sharing.shareText(buildClientMessage(approval, project, url)),
  )

  if (isPublished && !project.shareEnabled) {
    return (
      <Banner
        tone="warning"
        glyph={Link2Off}
        message={`The client link is off. Turn it on to ${isDecided ? "view the receipt" : "send this request"}.`}
        onPress={() => navigation.navigate("ShareLink", { projectId: project.id })}
      />
    )
  }
  return (
    <View className="gap-2">
      <Button
        label={isDecided ? "View receipt" : "Send to client"}
        glyph={isDecided ? ReceiptText : Send}
        variant={isDecided ? "secondary" : "primary"}
        disabled={!isPublished}
        onPress={() => open.run()}
      />
      {!isPublished && (
        <Text variant="secondary" className="text-center">
          You can send it once it has synced.
        </Text>
      )}
      <ErrorBanner message={open.errorMessage} />
    </View>
  )
}
