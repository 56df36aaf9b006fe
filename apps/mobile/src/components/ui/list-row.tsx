import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/class-names"

import { type Glyph, Icon } from "./icon"
import { Text } from "./text"
import { Touchable, type TouchableProps } from "./touchable"

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string
  subtitle?: string | null
  glyph?: Glyph
  leading?: ReactNode
  trailing?: ReactNode
  isDestructive?: boolean
}

/** A row with a hairline under it. With `onPress`, it is a button. */
export function ListRow({
  title,
  subtitle,
  glyph,
  leading,
  trailing,
  isDestructive,
  className,
  ...props
}: ListRowProps): ReactNode {
  const classes = mergeClasses(
    "min-h-14 flex-row items-center gap-3 border-b border-border py-2.5",
    className,
  )
  const content = (
    <>
      {leading}
      {glyph && <Icon glyph={glyph} color={isDestructive ? "destructive" : "foreground"} />}
      <View className="flex-1">
        <Text className={mergeClasses("font-medium", isDestructive && "text-destructive")}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  )
  if (!props.onPress) return <View className={classes}>{content}</View>
  return (
    <Touchable className={classes} {...props}>
      {content}
    </Touchable>
  )
}

/** A row's current value, for its `trailing` slot. */
export function RowValue({ value }: { value: string }): ReactNode {
  return (
    <View className="min-h-9 max-w-[60%] justify-center rounded-[18px] bg-muted px-3.5 py-1">
      <Text variant="label" className="font-medium">
        {value}
      </Text>
    </View>
  )
}
