import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import Smartphone from "lucide-react-native/icons/smartphone"
import { type ReactNode, useRef, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Screen } from "@/components/layout/screen"
import { Badge } from "@/components/ui/badge"
import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { PillTabs } from "@/components/ui/pill-tabs"
import { CameraDeniedBanner } from "@/features/photos/camera-denied-banner"
import { ProjectSheet } from "@/features/projects/project-sheet"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"
import type { CameraHandle, FlashMode } from "@/services/camera"
import { Theme } from "@/theme/theme"

import { CameraHeader } from "./camera-header"
import { useUnsavedSnagProjectId } from "./camera-snag"
import { ReviewSheet } from "./review-sheet"
import { ShutterBar } from "./shutter-bar"
import { SnagSheet } from "./snag-sheet"
import { type CameraMode, useCamera } from "./use-camera"
import { SENSOR_ASPECT_RATIO, Viewfinder } from "./viewfinder"

const MODE_TABS: { value: CameraMode; label: string }[] = [
  { value: "visit", label: "Visit" },
  { value: "snag", label: "Snag" },
]

export function CameraScreen({ route: { params }, navigation }: ScreenProps<"Camera">): ReactNode {
  const insets = useSafeAreaInsets()
  const maxPreviewHeight = useWindowDimensions().width / SENSOR_ASPECT_RATIO
  const isFocused = useIsFocused()
  const cameraRef = useRef<CameraHandle>(null)
  const camera = useCamera(params, cameraRef)
  const { access, isQuickVisit, project, photoIds, isCapturing, picker } = camera
  const snagProjectId = useUnsavedSnagProjectId()
  const [isReady, setIsReady] = useState(false)
  const [flashMode, setFlashMode] = useState<FlashMode>("off")
  const [savedSnagCount, setSavedSnagCount] = useState(0)
  const [sheet, setSheet] = useState<"project" | "review" | null>(null)
  const isSnagMode = camera.mode === "snag"
  // Unmounting releases the camera, but would also abort a queued capture.
  const isCameraNeeded = isCapturing || (isFocused && !picker.isPending)
  const countLabel = `${params.savedPhotoCount + photoIds.length} of ${params.maxPhotoCount} photos`

  return (
    <Theme name="dark">
      <Screen>
        <StatusBar style="light" />
        <CameraHeader
          title={isQuickVisit ? (project?.name ?? "Choose a project") : countLabel}
          flashMode={flashMode}
          onChangeProject={isQuickVisit ? () => setSheet("project") : undefined}
          onChangeFlashMode={setFlashMode}
          onClose={() => navigation.goBack()}
        />
        <View
          className="flex-1 justify-center overflow-hidden"
          style={{ maxHeight: maxPreviewHeight }}
        >
          {access === "granted" && isCameraNeeded && (
            <Viewfinder cameraRef={cameraRef} flashMode={flashMode} onReadyChange={setIsReady} />
          )}
          {access === "denied" && (
            <View className="px-4">
              <CameraDeniedBanner onOpenGallery={() => picker.run("gallery")} />
            </View>
          )}
          <View className="absolute inset-x-4 top-3 gap-2">
            {savedSnagCount > 0 && (
              <View className="flex-row justify-center">
                <Badge tone="success" label={`${formatCount(savedSnagCount, "snag")} saved`} />
              </View>
            )}
            <ErrorBanner message={camera.errorMessage} />
          </View>
          {access === "granted" && (
            <Button
              label="Phone camera"
              accessibilityHint="Opens your phone's own camera, with its lenses and night mode"
              glyph={Smartphone}
              size="compact"
              variant="secondary"
              className="absolute bottom-4 self-center border border-border bg-black/70"
              disabled={isCapturing}
              isBusy={picker.isPending}
              onPress={() => picker.run("camera")}
            />
          )}
        </View>
        <View className="my-auto gap-4 pt-4" style={{ paddingBottom: insets.bottom + 16 }}>
          {project && (
            <View className="w-48 self-center">
              <PillTabs tabs={MODE_TABS} value={camera.mode} onChange={camera.selectMode} />
            </View>
          )}
          <ShutterBar
            photoIds={photoIds}
            isSnagMode={isSnagMode}
            canTakePhoto={isReady && !(isSnagMode && isCapturing)}
            onReview={() => {
              camera.clearError()
              setSheet("review")
            }}
            onTakePhoto={camera.takePhoto}
            onDone={() => navigation.goBack()}
          />
        </View>
        {sheet === "project" && (
          <ProjectSheet
            title="Which project is this visit for?"
            selectedProjectId={project?.id ?? null}
            onSelect={camera.selectProject}
            onClose={() => setSheet(null)}
          />
        )}
        {sheet === "review" && isFocused && (
          <ReviewSheet owner={params} photoIds={photoIds} onClose={() => setSheet(null)} />
        )}
        {isQuickVisit && snagProjectId !== undefined && (
          <SnagSheet
            key={snagProjectId}
            projectId={snagProjectId}
            isInOtherProject={snagProjectId !== project?.id}
            onSaved={() => setSavedSnagCount((count) => count + 1)}
          />
        )}
      </Screen>
    </Theme>
  )
}
