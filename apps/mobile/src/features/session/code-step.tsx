import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { showToast } from "@/components/ui/toast"
import { useAction } from "@/lib/use-action"

import { CODE_LENGTH, extractCode } from "./credentials"
import { useSessionManager } from "./session-context"

interface Props {
  email: string
  onChangeEmail: () => void
}

export function CodeStep({ email, onChangeEmail }: Props): ReactNode {
  const manager = useSessionManager()
  const [code, setCode] = useState("")
  const verify = useAction((enteredCode: string) => manager.verifyCode(email, enteredCode))
  const resend = useAction(async () => {
    await manager.requestCode(email)
    setCode("")
    verify.clearError()
    showToast("We sent a new code")
  })

  function handleChange(text: string): void {
    const enteredCode = extractCode(text)
    if (enteredCode === code) return
    setCode(enteredCode)
    verify.clearError()
    if (enteredCode.length === CODE_LENGTH) verify.run(enteredCode)
  }

  return (
    <>
      <View className="gap-3">
        <Text role="heading" variant="display">
          Check your email
        </Text>
        <Text className="text-muted-foreground">
          We sent a six-digit code to <Text className="font-medium">{email}</Text>. It works for
          10&nbsp;minutes.
        </Text>
      </View>
      <View className="gap-4">
        <TextField
          label="Code"
          value={code}
          onChangeText={handleChange}
          error={verify.errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          className="text-[22px] font-semibold tracking-[8px]"
        />
        <ErrorBanner message={resend.errorMessage} />
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isBusy={verify.isPending}
          onPress={() => verify.run(code)}
        />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            label="Resend code"
            variant="ghost"
            size="compact"
            isBusy={resend.isPending}
            onPress={() => resend.run()}
          />
          <Button label="Change email" variant="ghost" size="compact" onPress={onChangeEmail} />
        </View>
      </View>
    </>
  )
}
