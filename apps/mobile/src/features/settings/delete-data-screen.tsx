import Archive from "lucide-react-native/icons/archive"
import CloudOff from "lucide-react-native/icons/cloud-off"
import CreditCard from "lucide-react-native/icons/credit-card"
import Link from "lucide-react-native/icons/link"
import LogOut from "lucide-react-native/icons/log-out"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { StudioExportBanner } from "@/features/reports/studio-export-banner"
import { useSessionManager } from "@/features/session/session-context"
import type { DeletionScope } from "@/features/session/session-manager"
import { matchesStudioName } from "@/features/studio/studio-rules"
import { useIsOwner } from "@/features/team/use-team"
import { useStudio } from "@/features/workspace/use-records"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { formatCount } from "@/lib/text"
import { useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

const CONSEQUENCES: Record<DeletionScope, ListRowProps[]> = {
  studio: [
    { glyph: Link, title: "Client links stop at once" },
    { glyph: LogOut, title: "Your whole team is signed out" },
    {
      glyph: Trash,
      title: "Everything is erased within 30 days",
      subtitle: "Projects, visits, photos, drawings, approvals, snags and fees",
    },
  ],
  account: [
    { glyph: Trash, title: "Your account, name and email are erased" },
    { glyph: LogOut, title: "You leave the studio on every device" },
    { glyph: Archive, title: "What you logged stays with the studio" },
  ],
}

export function DeleteDataScreen(): ReactNode {
  const manager = useSessionManager()
  const { billing } = useServices()
  const studio = useStudio()
  const isOwner = useIsOwner()
  const unsyncedCount = useUnsyncedOperations().length
  const [typedName, setTypedName] = useState("")
  const scope = isOwner ? "studio" : "account"
  const deleteData = useAction(() => manager.deleteData(scope))
  if (!studio) return null
  return (
    <Screen>
      <ScreenHeader leading="close" title="Delete my data" />
      <FormBody
        errorMessage={deleteData.errorMessage}
        footer={
          <>
            {isOwner && (
              <TextField
                label="Type the studio's name to confirm"
                placeholder={studio.name}
                value={typedName}
                onChangeText={setTypedName}
                autoCorrect={false}
              />
            )}
            <Button
              label={isOwner ? "Delete studio" : "Delete my account"}
              variant="destructive"
              disabled={isOwner && !matchesStudioName(typedName, studio.name)}
              isBusy={deleteData.isPending}
              onPress={() => deleteData.run()}
            />
          </>
        }
      >
        <View className="gap-1 pt-2">
          <Text role="heading" variant="title">
            {isOwner ? `Delete ${studio.name}?` : "Delete your account?"}
          </Text>
          <Text className="text-muted-foreground">
            {"This can't be undone."}
            {isOwner && " To keep the studio running, make a teammate its owner first."}
          </Text>
        </View>
        {isOwner && <StudioExportBanner />}
        <View className="border-t border-border">
          {CONSEQUENCES[scope].map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </View>
        {!isOwner && unsyncedCount > 0 && (
          <Banner
            tone="warning"
            glyph={CloudOff}
            message={`${formatCount(unsyncedCount, "unsynced change")} on this phone will be lost.`}
          />
        )}
        {isOwner && billing && studio.plan === "pro" && (
          <Banner
            tone="warning"
            glyph={CreditCard}
            message="This doesn't cancel Pro. Cancel it in your phone's store."
          />
        )}
      </FormBody>
    </Screen>
  )
}
