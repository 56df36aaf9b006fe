import type { ReactNode } from "react"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import type { Action } from "@/lib/use-action"

import { FormBody } from "./form-body"
import { LeaveDialog, type LeaveGuard } from "./leave-guard"

interface Props {
  guard: LeaveGuard
  save: Action
  title: string
  subtitle?: string
  saveLabel?: string
  children: ReactNode
}

/** The screen of a `useModalForm` form. */
export function FormScreen({
  title,
  subtitle,
  saveLabel = "Save changes",
  guard,
  save,
  children,
}: Props): ReactNode {
  return (
    <Screen>
      <ScreenHeader leading="close" title={title} subtitle={subtitle} />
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
