import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/ui/button"

interface Props {
  /** The project on screen. */
  projectId?: string
  /** The height of the screen's pinned actions. */
  bottomOffset?: number
}

export function QuickVisitButton({ projectId, bottomOffset = 0 }: Props): ReactNode {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View
      className="absolute right-4 rounded-full"
      style={{
        bottom: insets.bottom + 16 + bottomOffset,
        boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)",
      }}
    >
      <Button
        label="Quick visit"
        glyph={Camera}
        className="min-h-14 rounded-full"
        onPress={() => navigation.navigate("QuickVisit", { openProjectId: projectId })}
      />
    </View>
  )
}
