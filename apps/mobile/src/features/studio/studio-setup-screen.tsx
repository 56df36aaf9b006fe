import type { ReactNode } from "react"
import { Controller } from "react-hook-form"
import { View } from "react-native"

import type { ApiConnection } from "@/api/api-connection"
import { FormBody } from "@/components/form/form-body"
import { FormTextField } from "@/components/form/form-text-field"
import { Screen } from "@/components/layout/screen"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { AccountFooter } from "@/features/session/account-footer"

import { LogoRow } from "./logo-row"
import { CurrencyRow, TimeZoneRow } from "./region-rows"
import { useStudioSetup } from "./use-studio-setup"

interface Props {
  email: string
  api: ApiConnection
  /** Shown above the fields. */
  children: ReactNode
}

export function StudioSetupScreen({ email, api, children }: Props): ReactNode {
  const { form, logoUri, setLogoUri, save } = useStudioSetup(api)
  return (
    <Screen>
      <FormBody
        errorMessage={save.errorMessage}
        footer={<Button label="Create studio" isBusy={save.isPending} onPress={() => save.run()} />}
      >
        <View className="gap-3 pb-4 pt-10">
          <Text role="heading" variant="display">
            Set up your studio
          </Text>
          <Text className="text-muted-foreground">
            Your clients see its name and logo at the top of their page.
          </Text>
        </View>
        {children}
        <FormTextField
          control={form.control}
          name="name"
          label="Studio name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <View>
          <LogoRow uri={logoUri} onChange={setLogoUri} />
          <Controller
            control={form.control}
            name="currency"
            render={({ field }) => <CurrencyRow value={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={form.control}
            name="timeZone"
            render={({ field }) => <TimeZoneRow value={field.value} onChange={field.onChange} />}
          />
        </View>
        <AccountFooter email={email} />
      </FormBody>
    </Screen>
  )
}
