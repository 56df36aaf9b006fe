import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useIsLargeText } from "@/lib/use-is-large-text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

interface Props {
  /** The project on screen. */
  projectId?: string
  /** The height of the screen's pinned actions. */
  bottomOffset?: number
}

export function QuickVisitButton({ projectId, bottomOffset = 0 }: Props): ReactNode {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const isNarrow = useIsNarrowScreen()
  // The labelled button would cover half of the content's width.
  const isLabelHidden = useIsLargeText() || isNarrow
  return (
    <View
      // The border separates it from a primary button that scrolls under it.
      className="absolute right-4 rounded-full border border-background"
      style={{
        bottom: insets.bottom + 16 + bottomOffset,
        boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)",
      }}
    >
      <Touchable
        aria-label="Quick visit"
        className="min-h-14 min-w-14 flex-row items-center justify-center gap-2 rounded-full bg-foreground px-[18px]"
        onPress={() => navigation.navigate("QuickVisit", { openProjectId: projectId })}
      >
        <Icon glyph={Camera} color="background" />
        {!isLabelHidden && (
          <Text variant="strong" className="text-background">
            Quick visit
          </Text>
        )}
      </Touchable>
    </View>
  )
}
