import { type ReactNode, useState } from "react"
import { z } from "zod"

import { FormScreen } from "@/components/form/form-screen"
import { FormTextField } from "@/components/form/form-text-field"
import { useModalForm } from "@/components/form/use-modal-form"
import { Text } from "@/components/ui/text"
import { saveDisplayName } from "@/features/team/member-writes"
import { useCurrentMember } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { buildLineSchema } from "@/lib/validation"

const formSchema = z.object({ displayName: buildLineSchema(80) })

export function DisplayNameScreen(): ReactNode {
  const workspace = useWorkspace()
  const [member] = useState(useCurrentMember())
  const defaultValues = { displayName: member?.displayName ?? "" }
  const { form, guard, save } = useModalForm(formSchema, defaultValues, async (values) => {
    if (member) await saveDisplayName(workspace, member, values.displayName)
  })
  return (
    <FormScreen title="Your name" guard={guard} save={save}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => save.run()}
      />
      <Text variant="secondary">
        Your team sees this on the visits you log. Without it, they see your email.
      </Text>
    </FormScreen>
  )
}
