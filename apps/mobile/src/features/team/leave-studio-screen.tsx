import Archive from "lucide-react-native/icons/archive"
import CloudOff from "lucide-react-native/icons/cloud-off"
import LogOut from "lucide-react-native/icons/log-out"
import Smartphone from "lucide-react-native/icons/smartphone"
import type { ReactNode } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useSessionManager } from "@/features/session/session-context"
import { useStudio } from "@/features/workspace/use-records"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { formatCount } from "@/lib/text"
import { useAction } from "@/lib/use-action"

const CONSEQUENCES: ListRowProps[] = [
  { glyph: LogOut, title: "You lose access on every device" },
  { glyph: Archive, title: "What you logged stays, under your name" },
  {
    glyph: Smartphone,
    title: "Anything unsaved or unsynced is lost",
    subtitle: "Such as an unfinished visit and its photos",
  },
]

export function LeaveStudioScreen(): ReactNode {
  const manager = useSessionManager()
  const studioName = useStudio()?.name ?? "the studio"
  const unsyncedCount = useUnsyncedOperations().length
  const leave = useAction(() => manager.leaveStudio(studioName))
  return (
    <Screen>
      <ScreenHeader leading="close" title="Leave studio" />
      <FormBody
        errorMessage={leave.errorMessage}
        footer={
          <Button
            label={unsyncedCount > 0 ? "Leave anyway" : "Leave"}
            variant="destructive"
            isBusy={leave.isPending}
            onPress={() => leave.run()}
          />
        }
      >
        <View className="gap-1 pt-2">
          <Text role="heading" variant="title">
            Leave {studioName}?
          </Text>
          <Text className="text-muted-foreground">
            {"We'll tell the owner. To come back, you'll need a new invitation."}
          </Text>
        </View>
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            glyph={CloudOff}
            message={`${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced and will be lost. To keep your work, let it sync before you leave.`}
          />
        )}
        <View className="border-t border-border">
          {CONSEQUENCES.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </View>
      </FormBody>
    </Screen>
  )
}
