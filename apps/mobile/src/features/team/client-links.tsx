import Link from "lucide-react-native/icons/link"
import { type ReactNode, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { showToast } from "@/components/ui/toast"
import { SettingsRow, SettingsSection } from "@/features/settings/settings-layout"
import { formatCount } from "@/lib/text"

import { useLinkCount, useTeamActions } from "./use-team"

export function ClientLinksSection(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false)
  if (useLinkCount() === 0) return null
  return (
    <SettingsSection title="When someone leaves">
      <SettingsRow
        title="Regenerate client links"
        subtitle="Stops the links they may still have"
        glyph={Link}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RegenerateLinksDialog onClose={() => setIsConfirming(false)} />}
    </SettingsSection>
  )
}

interface DialogProps {
  removedMemberName?: string
  onClose: () => void
}

export function RegenerateLinksDialog({ removedMemberName, onClose }: DialogProps): ReactNode {
  const { regenerateLinks } = useTeamActions()
  const linkLabel = formatCount(useLinkCount(), "client link")
  const subject = removedMemberName
    ? `${removedMemberName} has been removed, but`
    : "Anyone who has left"
  return (
    <ConfirmDialog
      title="Regenerate your client links?"
      message={`${subject} may still have your ${linkLabel}. If you regenerate, you'll need to send each client their new link.`}
      confirmLabel="Regenerate links"
      cancelLabel="Keep links"
      onConfirm={async () => {
        await regenerateLinks()
        showToast("New links ready to share")
      }}
      onClose={onClose}
    />
  )
}
