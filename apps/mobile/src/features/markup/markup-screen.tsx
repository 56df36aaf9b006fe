import { StatusBar } from "expo-status-bar"
import Undo from "lucide-react-native/icons/undo-2"
import { type ReactNode, useRef, useState } from "react"
import { PixelRatio, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { LeaveDialog } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { MediaImage } from "@/features/photos/media-image"
import { type PhotoStatus, PhotoStatusOverlay } from "@/features/photos/photo-status-overlay"
import { useDraft } from "@/features/workspace/use-draft-form"
import type { ScreenProps } from "@/lib/routes"
import { Theme } from "@/theme/theme"

import { MarkLayer } from "./mark-layer"
import { MarkupCanvas } from "./markup-canvas"
import { MarkupToolbar } from "./markup-toolbar"
import { useMarkup } from "./use-markup"

export function MarkupScreen(props: ScreenProps<"Markup">): ReactNode {
  const { draftName, photoId } = props.route.params
  const insets = useSafeAreaInsets()
  const exportViewRef = useRef<View>(null)
  const { state, dispatch, guard, save } = useMarkup(props, exportViewRef)
  const [status, setStatus] = useState<PhotoStatus>("loading")
  const [reloadCount, setReloadCount] = useState(0)
  const draftFile = useDraft(draftName)?.files.find(({ mediaId }) => mediaId === photoId)
  const { photoSize } = state.layout
  const hasMarks = state.marks.length > 0

  function reloadPhoto(): void {
    setStatus("loading")
    setReloadCount(reloadCount + 1)
  }

  return (
    <Theme name="dark">
      <Screen>
        <StatusBar style="light" />
        <ScreenHeader leading="close" title="Mark up" subtitle="Drag to draw, pinch to zoom">
          <IconButton
            glyph={Undo}
            label="Undo"
            disabled={!hasMarks || save.isPending}
            onPress={() => dispatch({ type: "undoMark" })}
          />
        </ScreenHeader>
        <View className="flex-1 overflow-hidden">
          {/* A capture has its view's pixel size, so this covered view is as large as the photo. */}
          <View
            ref={exportViewRef}
            testID="markup-export"
            aria-hidden
            collapsable={false}
            style={{
              position: "absolute",
              width: photoSize.width / PixelRatio.get(),
              height: photoSize.height / PixelRatio.get(),
            }}
          >
            {!draftFile?.isUncompressed && (
              <MediaImage
                key={reloadCount}
                mediaId={photoId}
                isFullSizeRequired
                allowDownscaling={false}
                contentFit="fill"
                className="flex-1"
                onLoad={({ source }) =>
                  dispatch({ type: "setLayout", changes: { photoSize: source } })
                }
                onDisplay={() => setStatus("loaded")}
                onUnavailable={() => setStatus("failed")}
              />
            )}
            <MarkLayer marks={state.marks} photoSize={photoSize} />
          </View>
          <View className="flex-1 bg-background">
            {status === "loading" && (
              <MediaImage
                mediaId={photoId}
                width={400}
                contentFit="contain"
                className="flex-1 bg-background opacity-40"
              />
            )}
            {status === "loaded" ? (
              <MarkupCanvas photoId={photoId} state={state} dispatch={dispatch} />
            ) : (
              <PhotoStatusOverlay
                status={status}
                subject="The full-size photo"
                onRetry={reloadPhoto}
              />
            )}
          </View>
        </View>
        <View className="gap-3 px-4 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
          <ErrorBanner message={save.errorMessage} />
          <MarkupToolbar
            selectedTool={state.tool}
            onSelect={(tool) => dispatch({ type: "selectTool", tool })}
          />
          <Button
            label="Save marks"
            disabled={!hasMarks || status !== "loaded"}
            isBusy={save.isPending}
            onPress={() => save.run()}
          />
        </View>
        <LeaveDialog
          guard={guard}
          title="Discard your marks?"
          message="The photo stays as it was."
        />
      </Screen>
    </Theme>
  )
}
