import timeZoneNames from "@vvo/tzdb/time-zones-names.json"
import { data as currencies } from "currency-codes"
import Banknote from "lucide-react-native/icons/banknote"
import Globe from "lucide-react-native/icons/globe"
import { type ReactNode, useState } from "react"

import type { Glyph } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet"

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ")
}

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  title: code,
  subtitle: currency,
}))
const TIME_ZONE_OPTIONS = [...timeZoneNames, "UTC"].map((value) => ({
  value,
  title: formatTimeZone(value),
}))

interface Props {
  value: string
  subtitle?: string
  onChange: (value: string) => void
}

export function CurrencyRow(props: Props): ReactNode {
  return (
    <SelectRow
      {...props}
      title="Currency"
      glyph={Banknote}
      valueLabel={props.value}
      options={CURRENCY_OPTIONS}
    />
  )
}

export function TimeZoneRow(props: Props): ReactNode {
  return (
    <SelectRow
      {...props}
      title="Time zone"
      glyph={Globe}
      valueLabel={formatTimeZone(props.value)}
      options={TIME_ZONE_OPTIONS}
    />
  )
}

interface SelectRowProps extends Props {
  title: string
  glyph: Glyph
  valueLabel: string
  options: SheetOption[]
}

function SelectRow({
  value,
  valueLabel,
  options,
  onChange,
  ...rowProps
}: SelectRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow {...rowProps} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
