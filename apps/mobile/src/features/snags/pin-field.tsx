import MapPin from "lucide-react-native/icons/map-pin"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { usePinLabel } from "@/features/sheet-viewer/use-pin-label"

import type { SnagFormValues } from "./snag-form"

/** Shows the pin of a snag that was started on a sheet. */
export function PinField({ form }: { form: UseFormReturn<SnagFormValues> }): ReactNode {
  const label = usePinLabel(useWatch({ control: form.control, name: "pin" }))
  if (label === null) return null
  return (
    <ListRow
      glyph={MapPin}
      title={label}
      className="min-h-12 rounded-xl border-b-0 bg-muted py-0 pl-3.5"
      trailing={
        <IconButton glyph={X} label="Remove pin" onPress={() => form.setValue("pin", null)} />
      }
    />
  )
}
