import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Text } from "@/components/ui/text"
import { useAction } from "@/lib/use-action"

import { useSessionManager } from "./session-context"

/** The account's actions for someone who has no studio, and so no Settings. */
export function AccountFooter({ email }: { email: string }): ReactNode {
  const manager = useSessionManager()
  const signOut = useAction(() => manager.signOut())
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <View className="gap-1 pt-2">
      <Text variant="secondary" className="text-center">
        Signed in as {email}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button label="Sign out" variant="ghost" size="compact" onPress={() => signOut.run()} />
        <Button
          label="Delete my data"
          variant="ghost"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ErrorBanner message={signOut.errorMessage} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          message={`This deletes the account for ${email}, and removes your name from any studio you were in.`}
          confirmLabel="Delete my account"
          onConfirm={() => manager.deleteData("account")}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  )
}
