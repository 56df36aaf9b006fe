import { Image } from "expo-image"
import ImagePlus from "lucide-react-native/icons/image-plus"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { Controller } from "react-hook-form"
import { View } from "react-native"

import type { ApiConnection } from "@/api/api-connection"
import { FormBody } from "@/components/form/form-body"
import { FormTextField } from "@/components/form/form-text-field"
import { Screen } from "@/components/layout/screen"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { useSessionManager } from "@/features/session/session-context"
import { useAction } from "@/lib/use-action"

import { CurrencyRow, TimeZoneRow } from "./region-rows"
import { useStudioSetup } from "./use-studio-setup"

export function StudioSetupScreen({
  email,
  api,
}: {
  email: string
  api: ApiConnection
}): ReactNode {
  const manager = useSessionManager()
  const { form, logoUri, chooseLogo, removeLogo, save } = useStudioSetup(api)
  const signOut = useAction(() => manager.signOut())
  return (
    <Screen>
      <FormBody
        errorMessage={save.errorMessage ?? signOut.errorMessage}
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
        <FormTextField
          control={form.control}
          name="name"
          label="Studio name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <View>
          <View className="flex-row items-center border-b border-border">
            <ListRow
              title={logoUri ? "Change logo" : "Add a logo"}
              subtitle="Optional, from your gallery"
              leading={<LogoPreview uri={logoUri} />}
              className="flex-1 border-b-0"
              onPress={() => chooseLogo.run()}
            />
            {logoUri !== null && <IconButton glyph={X} label="Remove logo" onPress={removeLogo} />}
          </View>
          <FieldError message={chooseLogo.errorMessage} />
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
        <View className="flex-row items-center">
          <Text variant="secondary" className="flex-1">
            Signed in as {email}
          </Text>
          <Button label="Sign out" variant="ghost" size="compact" onPress={() => signOut.run()} />
        </View>
      </FormBody>
    </Screen>
  )
}

function LogoPreview({ uri }: { uri: string | null }): ReactNode {
  return (
    <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-xl bg-muted">
      {uri ? (
        <Image
          source={{ uri }}
          contentFit="contain"
          style={{ width: 64, height: 64, backgroundColor: "white" }}
        />
      ) : (
        <Icon glyph={ImagePlus} size={24} />
      )}
    </View>
  )
}
