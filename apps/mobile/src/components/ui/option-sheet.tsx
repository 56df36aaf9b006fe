import Check from "lucide-react-native/icons/check"
import { type ReactNode, useState } from "react"
import { FlatList } from "react-native"

import { foldText } from "@/lib/text"

import { Icon } from "./icon"
import { ListRow } from "./list-row"
import { Sheet } from "./sheet"
import { Text } from "./text"
import { TextField } from "./text-field"

const MAX_OPTIONS_WITHOUT_SEARCH = 8

export interface SheetOption {
  value: string
  title: string
  subtitle?: string
  leading?: ReactNode
}

interface Props {
  title: string
  options: SheetOption[]
  value: string | null
  emptyMessage?: string
  onSelect: (value: string) => void
  onClose: () => void
}

/** A single choice from a list, which is searchable when it is long. */
export function OptionSheet({ title, ...props }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  )
}

/** Holds `query` inside the portal. A late `value` would reset the native input on each key. */
function OptionList({
  options,
  value,
  emptyMessage,
  onSelect,
  onClose,
}: Omit<Props, "title">): ReactNode {
  const [query, setQuery] = useState("")
  const foldedQuery = foldText(query.trim())
  const matches = options.filter((option) =>
    foldText(`${option.title} ${option.subtitle ?? ""}`).includes(foldedQuery),
  )
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <TextField label="Search" value={query} onChangeText={setQuery} autoCorrect={false} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text className="py-8 text-center text-muted-foreground">
            {query ? "Nothing matches. Try another word." : emptyMessage}
          </Text>
        }
        renderItem={({ item: { value: optionValue, ...option }, index }) => (
          <ListRow
            {...option}
            maxLineCount={2}
            className={index === matches.length - 1 ? "border-b-0" : undefined}
            role="radio"
            aria-checked={optionValue === value}
            trailing={optionValue === value && <Icon glyph={Check} />}
            onPress={() => {
              onClose()
              onSelect(optionValue)
            }}
          />
        )}
      />
    </>
  )
}
