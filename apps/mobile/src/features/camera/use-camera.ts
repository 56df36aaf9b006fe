import { type RefObject, useEffect, useEffectEvent, useState } from "react"

import type { PhotoDestination } from "@/features/photos/draft-photos"
import { useCameraAccess } from "@/features/photos/use-camera-access"
import { type PhotoSource, usePhotoPicker } from "@/features/photos/use-photo-picker"
import { QUICK_VISIT_DRAFT } from "@/features/visits/visit-rules"
import { useDraft } from "@/features/workspace/use-draft-form"
import { useRecords } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { Action } from "@/lib/use-action"
import type { CameraHandle } from "@/services/camera"
import { ignoreStorageError } from "@/sync/member-storage"
import type { LocalRecord } from "@/sync/record-view"

import { buildSnagDestination } from "./camera-snag"
import { useShutter } from "./use-shutter"

export type CameraMode = "visit" | "snag"

interface CameraState {
  access: "requesting" | "granted" | "denied"
  /** Only Quick visit offers the project and the modes. */
  isQuickVisit: boolean
  /** Undefined outside Quick visit, and if no existing project is chosen. */
  project: LocalRecord<"project"> | undefined
  mode: CameraMode
  /** The photos in the form's draft. */
  photoIds: string[]
  isCapturing: boolean
  errorMessage: string | null
  picker: Action<PhotoSource>
  selectProject: (projectId: string) => void
  selectMode: (mode: CameraMode) => void
  takePhoto: () => void
  clearError: () => void
}

export function useCamera(
  formDestination: PhotoDestination,
  cameraRef: RefObject<CameraHandle | null>,
): CameraState {
  const { draftName } = formDestination
  const { drafts } = useWorkspace()
  const draft = useDraft(draftName)
  const isQuickVisit = draftName === QUICK_VISIT_DRAFT
  const projectId = isQuickVisit ? draft?.values.projectId : undefined
  const project = useRecords("project").find(({ id }) => id === projectId)
  const [selectedMode, setSelectedMode] = useState<CameraMode>("visit")
  const isSnagMode = project !== undefined && selectedMode === "snag"
  const destination = isSnagMode ? buildSnagDestination(project.id) : formDestination
  const shutter = useShutter(cameraRef)
  const picker = usePhotoPicker(destination)

  function clearError(): void {
    shutter.clearError()
    if (picker.errorMessage) picker.clearError()
  }

  return {
    access: useRequestedAccess(),
    isQuickVisit,
    project,
    mode: isSnagMode ? "snag" : "visit",
    photoIds: draft?.files.map(({ mediaId }) => mediaId) ?? [],
    isCapturing: shutter.isCapturing,
    errorMessage: picker.errorMessage ?? shutter.errorMessage,
    picker,
    selectProject(nextProjectId) {
      const values = { ...draft?.values, projectId: nextProjectId }
      void drafts.updateDraft(draftName, { values }).catch(ignoreStorageError)
    },
    selectMode(mode) {
      clearError()
      setSelectedMode(mode)
    },
    takePhoto() {
      clearError()
      shutter.takePhoto(destination)
    },
    clearError,
  }
}

function useRequestedAccess(): CameraState["access"] {
  const { isDenied, requestAccess } = useCameraAccess()
  const [isRequesting, setIsRequesting] = useState(true)
  const requestOnMount = useEffectEvent(requestAccess)
  useEffect(() => {
    void requestOnMount().finally(() => setIsRequesting(false))
  }, [])
  if (isRequesting) return "requesting"
  return isDenied ? "denied" : "granted"
}
