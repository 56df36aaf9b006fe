import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

import { getMemberName, type Member } from "./team-rules"

export function MemberAvatar({ member }: { member: Member }): ReactNode {
  const words = getMemberName(member).split(/\s+/, 2)
  const initials = words.map((word) => Array.from(word)[0]).join("")
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-muted">
      <Text variant="label" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  )
}
