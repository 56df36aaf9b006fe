import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { type Glyph, Icon } from "./icon"
import { Text } from "./text"
import { Touchable, type TouchableProps } from "./touchable"

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string
  subtitle?: string | null
  glyph?: Glyph
  leading?: ReactNode
  trailing?: ReactNode
  /** The current value of the setting that the row edits. */
  value?: string
  /** Truncates the title and the subtitle. */
  maxLineCount?: number
  isDestructive?: boolean
}

/** A row with a hairline under it. With `onPress`, it is a button. */
export function ListRow({
  title,
  subtitle,
  glyph,
  leading,
  trailing,
  value,
  maxLineCount,
  isDestructive,
  className,
  ...props
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const classes = mergeClasses(
    "min-h-14 flex-row items-center gap-3 border-b border-border py-2.5",
    className,
  )
  const content = (
    <>
      {leading}
      {glyph && !isLargeText && (
        <Icon glyph={glyph} color={isDestructive ? "destructive" : "foreground"} />
      )}
      <View className="flex-1">
        <Text
          numberOfLines={maxLineCount}
          className={mergeClasses("font-medium", isDestructive && "text-destructive")}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {value !== undefined && isLargeText && (
          <RowValue value={value} className="mt-1 self-start" />
        )}
      </View>
      {value !== undefined && !isLargeText && <RowValue value={value} className="max-w-[60%]" />}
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

function RowValue({ value, className }: { value: string; className: string }): ReactNode {
  return (
    <View
      className={mergeClasses(
        "min-h-9 justify-center rounded-[18px] bg-muted px-3.5 py-1",
        className,
      )}
    >
      <Text variant="label" className="font-medium">
        {value}
      </Text>
    </View>
  )
}
