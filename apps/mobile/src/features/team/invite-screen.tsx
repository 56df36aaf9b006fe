import type { ReactNode } from "react"

import { FormScreen } from "@/components/form/form-screen"
import { FormTextField } from "@/components/form/form-text-field"
import { useModalForm } from "@/components/form/use-modal-form"
import { Text } from "@/components/ui/text"
import { showToast } from "@/components/ui/toast"
import { EMAIL_INPUT_PROPS, emailFormSchema } from "@/features/session/credentials"
import { useServices } from "@/services/services-context"

import { useTeamActions } from "./use-team"

export function InviteScreen(): ReactNode {
  const { idGenerator } = useServices()
  const { inviteMember } = useTeamActions()
  const { form, guard, save } = useModalForm(emailFormSchema, { email: "" }, async (values) => {
    await inviteMember(idGenerator.generateRecordId(), values.email)
    showToast("Invitation sent")
  })
  return (
    <FormScreen title="Invite" saveLabel="Send invitation" guard={guard} save={save}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Their email"
        placeholder="name@studio.com"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => save.run()}
      />
      <Text variant="secondary">
        They join by signing in to Corbel with this address within 14 days. Members can see and edit
        every project, including its fees and client link.
      </Text>
    </FormScreen>
  )
}
