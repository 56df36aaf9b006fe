import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { CorbelMark } from "@/components/ui/corbel-mark"

import { CodeStep } from "./code-step"
import { EmailStep } from "./email-step"

export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const [email, setEmail] = useState(expiredEmail ?? "")
  const [isCodeSent, setIsCodeSent] = useState(false)
  return (
    <Screen>
      <FormBody>
        <View className="gap-8 px-2 pt-14">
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
      </FormBody>
    </Screen>
  )
}
