import { useNavigation } from "@react-navigation/native"
import Shield from "lucide-react-native/icons/shield"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"

import { FieldError } from "@/components/ui/text-field"
import { usePrivacyPage } from "@/features/session/use-privacy-page"
import { useSyncStatus } from "@/features/workspace/use-sync-status"

import { NavigationRow, SettingsSection } from "./settings-layout"

export function DataSection(): ReactNode {
  const navigation = useNavigation()
  const openPrivacyPage = usePrivacyPage()
  // What a deletion covers depends on the member's role, which arrives with the first download.
  const { hasDownloaded } = useSyncStatus()
  return (
    <SettingsSection title="Your data">
      <NavigationRow
        role="link"
        title="Privacy"
        glyph={Shield}
        onPress={() => openPrivacyPage.run()}
      />
      <FieldError message={openPrivacyPage.errorMessage} />
      {hasDownloaded && (
        <NavigationRow
          title="Delete my data"
          glyph={Trash}
          isDestructive
          onPress={() => navigation.navigate("DeleteData")}
        />
      )}
    </SettingsSection>
  )
}
