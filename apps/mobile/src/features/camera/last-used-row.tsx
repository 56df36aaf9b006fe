import type { ReactNode } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { SelectionRow } from "@/components/form/selection-row"
import type { SnagFormValues } from "@/features/snags/snag-form"
import { SuggestionChips } from "@/features/snags/suggestion-chips"
import { formatShortDate } from "@/lib/dates"

interface Props {
  form: UseFormReturn<SnagFormValues>
  locations: string[]
  onExpand: () => void
}

/** Summarises the prefilled fields, so that all of them stay visible above the keyboard. */
export function LastUsedRow({ form, locations, onExpand }: Props): ReactNode {
  const [location, contractorName, dueDate] = useWatch({
    control: form.control,
    name: ["location", "contractorName", "dueDate"],
  })
  const dueLabel = dueDate ? `Due ${formatShortDate(dueDate)}` : "No due date"
  return (
    <>
      <SelectionRow
        title={location || "No location"}
        subtitle={`${contractorName} · ${dueLabel}`}

        onPress={onExpand}
      />
      <SuggestionChips
        names={locations}
        text={location}
        onSelect={(name) => form.setValue("location", name)}
      />
    </>
  )
}
