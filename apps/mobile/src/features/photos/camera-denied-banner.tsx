import CameraOff from "lucide-react-native/icons/camera-off"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { useServices } from "@/services/services-context"

export function CameraDeniedBanner({ onOpenGallery }: { onOpenGallery: () => void }): ReactNode {
  const { launcher } = useServices()
  return (
    <Banner
      tone="warning"
      glyph={CameraOff}
      message="Camera access is off for Corbel. Turn it on in Settings, or use photos from your gallery."
    >
      <Button label="Choose from gallery" size="compact" onPress={onOpenGallery} />
      <Button
        label="Open Settings"
        size="compact"
        variant="secondary"
        className="bg-background"
        onPress={() => launcher.openSettings()}
      />
    </Banner>
  )
}
