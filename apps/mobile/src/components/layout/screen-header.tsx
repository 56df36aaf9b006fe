import { DrawerActions, useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import Menu from "lucide-react-native/icons/menu"
import X from "lucide-react-native/icons/x"
import { Children, type ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useIsLargeText } from "@/lib/use-is-large-text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

const BUTTON_WIDTH = 48
const LEADING_BUTTONS = {
  back: { glyph: ArrowLeft, label: "Back" },
  close: { glyph: X, label: "Close" },
  menu: { glyph: Menu, label: "Menu" },
}

interface Props {
  title: string
  subtitle?: string | null
  leading: keyof typeof LEADING_BUTTONS
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

export function ScreenHeader({ title, subtitle, leading, children }: Props): ReactNode {
  const navigation = useNavigation()
  const trailingWidth = Math.max(Children.toArray(children).length, 1) * BUTTON_WIDTH
  const isLargeText = useIsLargeText()
  // Equal sides centre the title, but a narrow phone or large text needs that width.
  const leadingWidth = useIsNarrowScreen() || isLargeText ? BUTTON_WIDTH : trailingWidth
  return (
    <View className="min-h-14 flex-row items-center px-1 pb-1">
      <View style={{ width: leadingWidth }}>
        <IconButton
          {...LEADING_BUTTONS[leading]}
          onPress={() =>
            leading === "menu"
              ? navigation.dispatch(DrawerActions.openDrawer())
              : navigation.goBack()
          }
        />
      </View>
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="text-center font-bold"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row justify-end" style={{ width: trailingWidth }}>
        {children}
      </View>
    </View>
  )
}
