import { type ReactNode, useState } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

import type { Records } from "@/api/types"
import { FormScreen } from "@/components/form/form-screen"
import { FormTextField } from "@/components/form/form-text-field"
import { useModalForm } from "@/components/form/use-modal-form"
import { Text } from "@/components/ui/text"
import { EMAIL_INPUT_PROPS } from "@/features/session/credentials"
import { LOGO_PREVIEW_SIZE, LogoRow } from "@/features/studio/logo-row"
import { CurrencyRow, TimeZoneRow } from "@/features/studio/region-rows"
import { StudioLogo } from "@/features/studio/studio-logo"
import { getStudioDetails, studioDetailsSchema } from "@/features/studio/studio-rules"
import { updateStudio } from "@/features/studio/studio-writes"
import { useStudio } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"

export function StudioDetailsScreen(): ReactNode {
  // Edits are compared with the studio as it was when the form opened.
  const [studio] = useState(useStudio())
  return studio && <StudioDetailsForm studio={studio} />
}

function StudioDetailsForm({ studio }: { studio: Records["studio"] }): ReactNode {
  const workspace = useWorkspace()
  const { form, guard, save } = useModalForm(
    studioDetailsSchema,
    getStudioDetails(studio),
    (values) => updateStudio(workspace, studio, values),
  )
  const { control } = form
  const { field: logo } = useController({ control, name: "logo" })
  const { field: currency } = useController({ control, name: "currency" })
  const { field: timeZone } = useController({ control, name: "timeZone" })
  return (
    <FormScreen title="Studio details" guard={guard} save={save}>
      <FormTextField control={control} name="name" label="Studio name" autoCapitalize="words" />
      <View>
        <LogoRow
          uri={logo.value.uri}
          savedLogo={
            logo.value.id !== null && <StudioLogo size={LOGO_PREVIEW_SIZE} maxAspectRatio={1} />
          }
          onChange={(uri) => logo.onChange({ id: null, uri })}
        />
        <CurrencyRow
          subtitle="Amounts are not converted"
          value={currency.value}
          onChange={currency.onChange}
        />
        <TimeZoneRow
          subtitle="For the client page"
          value={timeZone.value}
          onChange={timeZone.onChange}
        />
      </View>
      <FormTextField
        control={control}
        name="contactPhone"
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="contactEmail"
        label="Email"
        isOptional
      />
      <Text variant="secondary">Your clients see the phone and email on their page.</Text>
    </FormScreen>
  )
}
