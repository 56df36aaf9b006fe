import ChevronRight from "lucide-react-native/icons/chevron-right"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useAnnouncement } from "@/lib/use-announcement"

import { type Glyph, Icon } from "./icon"
import { Text } from "./text"
import { TONES } from "./tones"
import { Touchable } from "./touchable"

interface Props {
  message: string
  glyph: Glyph
  tone?: "neutral" | "success" | "warning" | "destructive"
  onPress?: () => void
  /** Buttons, shown under the message. */
  children?: ReactNode
  className?: string
}

export function Banner({
  message,
  glyph,
  tone = "neutral",
  onPress,
  children,
  className,
}: Props): ReactNode {
  const color = tone === "neutral" ? "foreground" : TONES[tone].color
  const textClass = tone === "neutral" ? "text-foreground" : TONES[tone].textClass
  const classes = mergeClasses(
    "min-h-12 justify-center gap-3 rounded-xl px-3.5 py-3",
    TONES[tone].surfaceClass,
    className,
  )
  const content = (
    <View className="flex-row items-center gap-2.5">
      <Icon glyph={glyph} size={18} color={color} />
      <Text aria-live="polite" className={mergeClasses("flex-1 text-sm", textClass)}>
        {message}
      </Text>
      {onPress && <Icon glyph={ChevronRight} size={18} color={color} />}
    </View>
  )
  if (onPress) {
    return (
      <Touchable className={classes} onPress={onPress}>
        {content}
      </Touchable>
    )
  }
  return (
    <View className={classes}>
      {content}
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  )
}

export function ErrorBanner({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message)
  return message ? <Banner tone="destructive" glyph={CircleAlert} message={message} /> : null
}
