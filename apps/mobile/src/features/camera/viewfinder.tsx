import CameraOff from "lucide-react-native/icons/camera-off"
import { type ReactNode, type Ref, useEffect, useMemo, useState } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { fitContainer } from "react-native-zoom-toolkit"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import type { CameraHandle, FlashMode } from "@/services/camera"
import { useServices } from "@/services/services-context"

const ZOOM_PER_SCALE_DOUBLING = 0.25
// iOS crops each photo to the preview, and Android crops the preview, unless their shapes match.
export const SENSOR_ASPECT_RATIO = 3 / 4
const NO_ZOOM = { pinchStart: 0, current: 0 }

interface Props {
  cameraRef: Ref<CameraHandle>
  flashMode: FlashMode
  /** Must be stable. It is called with false on unmount. */
  onReadyChange: (isReady: boolean) => void
}

export function Viewfinder({ cameraRef, flashMode, onReadyChange }: Props): ReactNode {
  const { camera } = useServices()
  const [zoom, setZoom] = useState(NO_ZOOM)
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const [hasFailed, setHasFailed] = useState(false)
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId("camera-pinch")
        .runOnJS(true)
        .onStart(() => setZoom(({ current }) => ({ pinchStart: current, current })))
        .onUpdate(({ scale }) =>
          setZoom(({ pinchStart }) => {
            const nextZoom = pinchStart + Math.log2(scale) * ZOOM_PER_SCALE_DOUBLING
            return { pinchStart, current: Math.min(Math.max(nextZoom, 0), 1) }
          }),
        ),
    [],
  )

  useEffect(() => () => onReadyChange(false), [onReadyChange])

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        glyph={CameraOff}
        className="mx-4"
        message="The camera didn't start. Another app may be using it."
      >
        <Button label="Try again" size="compact" onPress={() => setHasFailed(false)} />
      </Banner>
    )
  }
  return (
    <GestureDetector gesture={pinch}>
      <View
        collapsable={false}
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <View style={fitContainer(SENSOR_ASPECT_RATIO, viewport)}>
          <camera.Preview
            ref={cameraRef}
            flashMode={flashMode}
            zoom={zoom.current}
            onReady={() => onReadyChange(true)}
            onError={() => {
              onReadyChange(false)
              setHasFailed(true)
            }}
          />
        </View>
      </View>
    </GestureDetector>
  )
}
