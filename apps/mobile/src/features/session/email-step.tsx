import { zodResolver } from "@hookform/resolvers/zod"
import Info from "lucide-react-native/icons/info"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"

import { FormTextField } from "@/components/form/form-text-field"
import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAction } from "@/lib/use-action"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { EMAIL_INPUT_PROPS, emailFormSchema } from "./credentials"
import { useSessionManager } from "./session-context"

interface Props {
  defaultEmail: string
  isSessionExpired: boolean
  onCodeSent: (email: string) => void
}

export function EmailStep({ defaultEmail, isSessionExpired, onCodeSent }: Props): ReactNode {
  const manager = useSessionManager()
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  })
  const isLargeText = useIsLargeText()
  const sendCode = useAction(() =>
    form.handleSubmit(async ({ email }) => {
      await manager.requestCode(email)
      onCodeSent(email)
    })(),
  )
  return (
    <>
      <View className="gap-3">
        <Text role="heading" variant="display">
          {`Every site visit,${isLargeText ? " " : "\n"}one link for the client.`}
        </Text>
        <Text className="text-muted-foreground">
          {"Sign in to Corbel with your email. We'll send you a six-digit code."}
        </Text>
      </View>
      <View className="gap-4">
        {isSessionExpired && (
          <Banner
            glyph={Info}
            message="You've been signed out. Sign in again to sync what's saved on this phone."
          />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@studio.com"
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => sendCode.run()}
        />
        <ErrorBanner message={sendCode.errorMessage} />
        <Button label="Send code" isBusy={sendCode.isPending} onPress={() => sendCode.run()} />
      </View>
    </>
  )
}
