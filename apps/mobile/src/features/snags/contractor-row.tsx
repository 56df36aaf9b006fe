import HardHat from "lucide-react-native/icons/hard-hat"
import Mail from "lucide-react-native/icons/mail"
import Phone from "lucide-react-native/icons/phone"
import type { ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { showToast } from "@/components/ui/toast"
import { useServices } from "@/services/services-context"

import { findEmail, findPhoneNumber } from "./contractor-message"
import type { Snag } from "./snag-rules"

export function ContractorRow({ snag }: { snag: Snag }): ReactNode {
  const { launcher } = useServices()
  const { contractorName, contractorContact } = snag
  const phoneNumber = findPhoneNumber(contractorContact ?? "")
  const email = findEmail(contractorContact ?? "")

  function openUrl(url: string, failureMessage: string): void {
    launcher.openUrl(url).catch(() => showToast(failureMessage))
  }

  return (
    <ListRow
      glyph={HardHat}
      title={contractorName}
      subtitle={contractorContact ?? "Contractor"}
      trailing={
        <View className="-my-1 -mr-3 flex-row">
          {email !== null && (
            <IconButton
              glyph={Mail}
              label={`Email ${contractorName}`}
              onPress={() => openUrl(`mailto:${email}`, "No mail app is set up on this phone.")}
            />
          )}
          {phoneNumber !== null && (
            <IconButton
              glyph={Phone}
              label={`Call ${contractorName}`}
              onPress={() => openUrl(`tel:${phoneNumber}`, "The call didn't start.")}
            />
          )}
        </View>
      }
    />
  )
}
