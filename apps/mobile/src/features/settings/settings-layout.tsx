import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { useBottomClearance } from "@/components/layout/screen-list"
import { Icon } from "@/components/ui/icon"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { useStudio } from "@/features/workspace/use-records"
import { useIsLargeText } from "@/lib/use-is-large-text"

interface SectionProps {
  title: string
  children: ReactNode
}

interface LayoutProps extends SectionProps {
  leading: "menu" | "back"
}

export function SettingsLayout({ title, leading, children }: LayoutProps): ReactNode {
  const studio = useStudio()
  const paddingBottom = useBottomClearance()
  return (
    <Screen>
      <ScreenHeader leading={leading} title={title} subtitle={studio?.name} />
      <ScrollView contentContainerStyle={{ gap: 16, padding: 16, paddingTop: 4, paddingBottom }}>
        <SyncBanner />
        {children}
      </ScrollView>
      <QuickVisitButton />
    </Screen>
  )
}

export function SettingsSection({ title, children }: SectionProps): ReactNode {
  return (
    <View className="pt-2">
      <Text role="heading" variant="label" className="text-muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  )
}

/** Its icon takes an avatar's width, so that all titles align. Large text displaces both. */
export function SettingsRow({ glyph, leading, ...props }: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const icon = glyph && (
    <View className="w-11 items-center">
      <Icon glyph={glyph} color={props.isDestructive ? "destructive" : "foreground"} />
    </View>
  )
  return <ListRow leading={!isLargeText && (leading ?? icon)} {...props} />
}

/** A row that opens another screen if it has `onPress`. */
export function NavigationRow(props: ListRowProps): ReactNode {
  const chevron = <Icon glyph={ChevronRight} size={18} color="muted-foreground" />
  return <SettingsRow trailing={props.onPress && chevron} {...props} />
}
