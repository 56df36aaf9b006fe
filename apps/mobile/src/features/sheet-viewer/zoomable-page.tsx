import { Image } from "expo-image"
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  ResumableZoom,
  type ResumableZoomRefType,
  useTransformationState,
} from "react-native-zoom-toolkit"

import { Theme } from "@/theme/theme"

import { DraftMarker, SnagMarker } from "./pin-marker"
import type { PinnedSnag } from "./pin-rules"
import {
  findTouchedPoint,
  fitPage,
  getCenterPoint,
  getFocusTransform,
  IDENTITY_TRANSFORM,
  PAGE_MARGIN,
  type PagePoint,
  type Size,
  type Vector,
  type ZoomTransform,
} from "./sheet-geometry"

const MAX_SCALE = 10

export interface ZoomHandle {
  getScale: () => number
  getCenterPoint: () => PagePoint
  focusPoint: (point: PagePoint) => void
}

export interface PageContentProps {
  zoomRef: Ref<ZoomHandle>
  label: string
  snags: PinnedSnag[]
  /** The point to zoom in on once the page has loaded. */
  initialPoint: PagePoint | null
  draftPoint: PagePoint | null
  onTap: (point: PagePoint) => void
  onLongPress: (point: PagePoint) => void
  onPressPin: (snagId: string) => void
}

interface Props extends PageContentProps {
  uri: string
  viewport: Size
  onError: () => void
}

export function ZoomablePage({ zoomRef, uri, viewport, draftPoint, ...props }: Props): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null)
  const hasFocused = useRef(false)
  const { onUpdate, state } = useTransformationState("common")
  const [aspectRatio, setAspectRatio] = useState<number | null>(null)
  const pageSize = fitPage(aspectRatio ?? viewport.width / viewport.height, viewport)

  function focusPoint(point: PagePoint): void {
    zoom.current?.setTransformState(getFocusTransform(point, pageSize))
  }

  // The zoom clamps a transform to its measured size, so this waits for the pins' layout.
  function focusInitialPoint(): void {
    if (props.initialPoint && !hasFocused.current) focusPoint(props.initialPoint)
    hasFocused.current = true
  }

  function handleTouch(touch: Vector, onPoint: (point: PagePoint) => void): void {
    const point = aspectRatio !== null && findTouchedPoint(touch, pageSize, viewport)
    if (point) onPoint(point)
  }

  useImperativeHandle(zoomRef, () => {
    const getTransform = (): ZoomTransform => zoom.current?.getState() ?? IDENTITY_TRANSFORM
    return {
      getScale: () => getTransform().scale,
      getCenterPoint: () => getCenterPoint(getTransform(), pageSize),
      focusPoint,
    }
  })

  return (
    <ResumableZoom
      ref={zoom}
      extendGestures
      maxScale={MAX_SCALE}
      onUpdate={onUpdate}
      onTap={(touch) => handleTouch(touch, props.onTap)}
      onLongPress={(touch) => handleTouch(touch, props.onLongPress)}
    >
      <View style={[styles.page, pageSize, aspectRatio === null && styles.hidden]}>
        {/* A sheet is white in either theme. */}
        <Theme name="light">
          <Image
            accessible
            accessibilityLabel={props.label}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={props.onError}
          />
          {aspectRatio !== null && (
            <View style={[styles.pins, draftPoint && styles.inert]} onLayout={focusInitialPoint}>
              {props.snags.map((snag) => (
                <SnagMarker
                  key={snag.id}
                  snag={snag}
                  scale={state.scale}
                  onPress={props.onPressPin}
                />
              ))}
              {draftPoint && <DraftMarker point={draftPoint} scale={state.scale} />}
            </View>
          )}
        </Theme>
      </View>
    </ResumableZoom>
  )
}

const styles = StyleSheet.create({
  page: { margin: PAGE_MARGIN },
  hidden: { opacity: 0 },
  pins: { flex: 1 },
  inert: { pointerEvents: "none" },
})
