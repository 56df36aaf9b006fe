import Check from "lucide-react-native/icons/check"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ComponentProps, type ReactNode, useState } from "react"

import { Button } from "@/components/ui/button"
import { ChipScroller } from "@/components/ui/chip-scroller"
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet"
import { mergeClasses } from "@/lib/class-names"
import { formatCount } from "@/lib/text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

import { filterSnags, groupByName, type NameField, type SnagFilters } from "./snag-filters"
import type { Snag } from "./snag-rules"

const FIELD_LABELS: Record<NameField, string> = {
  contractorName: "Contractor",
  location: "Location",
}
/** Names are trimmed, so none equals this value. */
const ALL_NAMES_VALUE = " all"
const EMPTY_NAME_LABEL = "No location"

interface Props {
  snags: Snag[]
  filters: SnagFilters
  onChange: (filters: SnagFilters) => void
}

export function SnagFilterBar(props: Props): ReactNode {
  const { filters, onChange } = props
  return (
    <ChipScroller>
      <NameFilter field="contractorName" {...props} />
      <NameFilter field="location" {...props} />
      {filters.status === "open" && (
        <FilterChip
          label="Overdue"
          role="checkbox"
          aria-checked={filters.isOverdueOnly}
          glyph={filters.isOverdueOnly ? Check : undefined}
          isActive={filters.isOverdueOnly}
          onPress={() => onChange({ ...filters, isOverdueOnly: !filters.isOverdueOnly })}
        />
      )}
    </ChipScroller>
  )
}

function NameFilter({ field, snags, filters, onChange }: Props & { field: NameField }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false)
  const isNarrow = useIsNarrowScreen()
  const label = FIELD_LABELS[field]
  const selectedName = filters[field]

  function listOptions(): SheetOption[] {
    const groups = groupByName(filterSnags(snags, { ...filters, [field]: null }), field)
    return [
      { value: ALL_NAMES_VALUE, title: `All ${label.toLowerCase()}s` },
      ...groups.map(({ name, snagCount }) => ({
        value: name,
        title: name || EMPTY_NAME_LABEL,
        subtitle: formatCount(snagCount, `${filters.status} snag`),
      })),
    ]
  }

  return (
    <>
      <FilterChip
        label={selectedName === null ? label : selectedName || EMPTY_NAME_LABEL}
        accessibilityHint={`Filters by ${label.toLowerCase()}`}
        glyph={isNarrow ? undefined : ChevronDown}
        isActive={selectedName !== null}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={label}
          options={listOptions()}
          value={selectedName ?? ALL_NAMES_VALUE}
          onSelect={(name) =>
            onChange({ ...filters, [field]: name === ALL_NAMES_VALUE ? null : name })
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}

function FilterChip({
  isActive,
  ...props
}: ComponentProps<typeof Button> & { isActive: boolean }): ReactNode {
  const isNarrow = useIsNarrowScreen()
  return (
    <Button
      size="compact"
      variant={isActive ? "secondary" : "ghost"}
      className={mergeClasses(
        "max-w-64 flex-row-reverse gap-1 border",
        isNarrow ? "px-2.5" : "px-3.5",
        isActive ? "border-foreground" : "border-border",
      )}
      {...props}
    />
  )
}
