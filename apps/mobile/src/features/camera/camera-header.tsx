import ChevronDown from "lucide-react-native/icons/chevron-down"
import X from "lucide-react-native/icons/x"
import Zap from "lucide-react-native/icons/zap"
import ZapOff from "lucide-react-native/icons/zap-off"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import type { FlashMode } from "@/services/camera"

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: "auto", auto: "on", on: "off" }

interface Props {
  title: string
  flashMode: FlashMode
  /** Makes the title the project's pill. */
  onChangeProject?: () => void
  onChangeFlashMode: (flashMode: FlashMode) => void
  onClose: () => void
}

export function CameraHeader({
  title,
  flashMode,
  onChangeProject,
  onChangeFlashMode,
  onClose,
}: Props): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-1 pb-1">
      <IconButton glyph={X} label="Close" onPress={onClose} />
      <View className="flex-1 items-center">
        {onChangeProject ? (
          <Touchable
            aria-label={`Project, ${title}`}
            hitSlop={4}
            className="min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full bg-muted px-4"
            onPress={onChangeProject}
          >
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
              {title}
            </Text>
            <Icon glyph={ChevronDown} size={16} />
          </Touchable>
        ) : (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      <Touchable
        aria-label={`Flash ${flashMode}`}
        accessibilityHint={`Sets the flash to ${NEXT_FLASH_MODES[flashMode]}`}
        className="h-12 w-12 items-center justify-center"
        onPress={() => onChangeFlashMode(NEXT_FLASH_MODES[flashMode])}
      >
        <Icon glyph={flashMode === "off" ? ZapOff : Zap} size={24} />
        {flashMode === "auto" && (
          <Text maxFontSizeMultiplier={1} className="absolute bottom-1.5 right-2 text-xs font-bold">
            A
          </Text>
        )}
      </Touchable>
    </View>
  )
}
