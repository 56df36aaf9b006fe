import type { ReactNode } from "react"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog, type LeaveGuard } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import type { Action } from "@/lib/use-action"

interface Props {
  guard: LeaveGuard
  save: Action
  title: string
  saveLabel?: string
  children: ReactNode
}

export function SettingsFormLayout({
  title,
  saveLabel = "Save changes",
  guard,
  save,
  children,
}: Props): ReactNode {
  return (
    <Screen>
      <ScreenHeader leading="close" title={title} />
      <FormBody
        errorMessage={save.errorMessage}
        footer={<Button label={saveLabel} isBusy={save.isPending} onPress={() => save.run()} />}
      >
        {children}
      </FormBody>
      <LeaveDialog guard={guard} />
    </Screen>
  )
}
