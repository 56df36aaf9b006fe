import { useNavigation } from "@react-navigation/native"
import Bell from "lucide-react-native/icons/bell"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"

import { useActivity } from "./use-activity"

export function ActivityBanner(): ReactNode {
  const navigation = useNavigation()
  const { unreadEntries } = useActivity()
  const [latest] = unreadEntries
  if (!latest) return null
  return (
    <Banner
      glyph={Bell}
      message={
        unreadEntries.length === 1
          ? `“${latest.title}” was ${latest.status}.`
          : `${unreadEntries.length} new updates on approvals.`
      }
      onPress={() => navigation.navigate("Home", { screen: "Activity" })}
    />
  )
}
