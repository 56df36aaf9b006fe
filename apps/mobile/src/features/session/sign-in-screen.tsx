import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { CorbelMark } from "@/components/ui/corbel-mark"
import { useAndroidBack } from "@/lib/use-android-back"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

import { CodeStep } from "./code-step"
import { EmailStep } from "./email-step"
import { usePrivacyPage } from "./use-privacy-page"

export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const [email, setEmail] = useState(expiredEmail ?? "")
  const [isCodeSent, setIsCodeSent] = useState(false)
  const isNarrow = useIsNarrowScreen()
  const openPrivacyPage = usePrivacyPage()
  useAndroidBack(() => {
    setIsCodeSent(false)
    return isCodeSent
  })
  return (
    <Screen>
      <FormBody>
        <View className={isNarrow ? "gap-6 pt-6" : "gap-8 px-2 pt-14"}>
          <CorbelMark />
          {isCodeSent ? (
            <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailStep
              defaultEmail={email}
              isSessionExpired={expiredEmail !== undefined}
              onCodeSent={(recipient) => {
                setEmail(recipient)
                setIsCodeSent(true)
              }}
            />
          )}
        </View>
        <Button
          role="link"
          label="Privacy"
          variant="ghost"
          size="compact"
          className="self-center"
          onPress={() => openPrivacyPage.run()}
        />
        <ErrorBanner message={openPrivacyPage.errorMessage} />
      </FormBody>
    </Screen>
  )
}
