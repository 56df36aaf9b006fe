import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { View } from "react-native"

import type { Schemas } from "@/api/types"
import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

import { FREE_ACTIVE_PROJECT_LIMIT, PLAN_NAMES } from "./plan-rules"

const FEATURES: Record<Schemas["Plan"], string[]> = {
  free: [
    `${FREE_ACTIVE_PROJECT_LIMIT} active projects, with every feature`,
    "Any number handed over or archived",
  ],
  pro: ["Unlimited active projects", "One plan for your whole team"],
}

interface Props {
  plan: Schemas["Plan"]
  isCurrent?: boolean
  priceLabel?: string
  children?: ReactNode
}

export function PlanCard({ plan, isCurrent, priceLabel, children }: Props): ReactNode {
  return (
    <View className="gap-3 rounded-xl border border-border p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="title">
          {PLAN_NAMES[plan]}
        </Text>
        {isCurrent && <Badge tone="solid" label="Your plan" />}
        {priceLabel !== undefined && <Text variant="strong">{priceLabel}</Text>}
      </View>
      <View className="gap-2 pb-1">
        {FEATURES[plan].map((feature) => (
          <View key={feature} className="flex-row items-center gap-2.5">
            <Icon glyph={Check} size={18} color="success" />
            <Text className="flex-1">{feature}</Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  )
}
