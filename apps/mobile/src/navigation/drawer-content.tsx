import { type DrawerContentComponentProps, useDrawerStatus } from "@react-navigation/drawer"
import type { ComponentType, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import type { Glyph } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { StudioLogo } from "@/features/studio/studio-logo"
import { getMemberName } from "@/features/team/team-rules"
import { useCurrentMember, useStudio } from "@/features/workspace/use-records"
import { mergeClasses } from "@/lib/class-names"

export interface DrawerDestination {
  name: string
  glyph: Glyph
  component: ComponentType
  badge?: ReactNode
}

type Props = DrawerContentComponentProps & { destinations: DrawerDestination[] }

export function DrawerContent({ destinations, state, navigation }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const isClosed = useDrawerStatus() === "closed"
  const studio = useStudio()
  const member = useCurrentMember()
  return (
    <ScrollView
      aria-hidden={isClosed}
      contentContainerStyle={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom }}
    >
      <View className="mx-6 mb-4 border-b border-border pb-5">
        <StudioLogo size={56} />
        <Text variant="heading" className="mt-3">
          {studio?.name}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {member && getMemberName(member)}
        </Text>
      </View>
      {destinations.map(({ name, glyph, badge }, index) => (
        <ListRow
          key={name}
          title={name}
          glyph={glyph}
          trailing={badge}
          aria-selected={index === state.index}
          className={mergeClasses(
            "mx-3 rounded-full border-b-0 px-4",
            index === state.index ? "bg-muted" : "bg-background",
          )}
          onPress={() => {
            navigation.navigate(name)
            navigation.closeDrawer()
          }}
        />
      ))}
    </ScrollView>
  )
}
