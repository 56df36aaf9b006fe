import type { ReactNode } from "react"

import { mergeClasses } from "@/lib/class-names"

import { type Glyph, Icon } from "./icon"
import { Touchable, type TouchableProps } from "./touchable"

interface Props extends Omit<TouchableProps, "children"> {
  glyph: Glyph
  label: string
}

export function IconButton({ glyph, label, className, ...props }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses("h-12 w-12 items-center justify-center rounded-full", className)}
      {...props}
    >
      <Icon glyph={glyph} size={24} color={props.disabled ? "control" : "foreground"} />
    </Touchable>
  )
}
