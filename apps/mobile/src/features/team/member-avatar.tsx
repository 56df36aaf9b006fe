import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

import { getMemberInitials, type Member } from "./team-rules"

export function MemberAvatar({ member }: { member: Member }): ReactNode {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-muted">
      <Text variant="label" allowFontScaling={false}>
        {getMemberInitials(member)}
      </Text>
    </View>
  )
}
