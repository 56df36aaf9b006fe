import { type ReactNode, useState } from "react"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { buildFormValues } from "./snag-form"
import { SnagFormBody } from "./snag-form-body"
import { formatSnagNumber } from "./snag-rules"

export function EditSnagScreen({ route }: ScreenProps<"EditSnag">): ReactNode {
  // Edits are compared with the snag as it was when the form opened.
  const [snag] = useState(useRecord("snag", route.params.snagId))
  if (!snag) return <DeletedRecordScreen noun="snag" />
  return (
    <Screen>
      <ScreenHeader leading="close" title="Edit snag" subtitle={formatSnagNumber(snag)} />
      <SnagFormBody projectId={snag.projectId} snag={snag} initialValues={buildFormValues(snag)} />
    </Screen>
  )
}
