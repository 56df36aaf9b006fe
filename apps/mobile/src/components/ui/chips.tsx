import type { ReactNode } from "react"
import { View } from "react-native"

import { Button } from "./button"

export interface Choice<Value extends string> {
  value: Value
  label: string
}

interface Props<Value extends string> {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single choice, as a wrapping row of pills. */
export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Button
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          size="compact"
          variant={choice.value === value ? "primary" : "secondary"}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  )
}
