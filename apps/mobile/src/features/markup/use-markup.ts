import { type Dispatch, type RefObject, useReducer } from "react"
import type { View } from "react-native"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { appendDraftPhoto, replaceDraftPhoto } from "@/features/photos/draft-photos"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import type { ScreenProps } from "@/lib/routes"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import {
  INITIAL_MARKUP_STATE,
  type MarkupAction,
  type MarkupState,
  reduceMarkup,
} from "./markup-state"

interface Markup {
  state: MarkupState
  dispatch: Dispatch<MarkupAction>
  guard: LeaveGuard
  save: Action
}

/** `exportViewRef` is the view that shows the photo and its marks at the photo's pixel size. */
export function useMarkup(
  { route, navigation }: ScreenProps<"Markup">,
  exportViewRef: RefObject<View | null>,
): Markup {
  const { draftName, photoId } = route.params
  const { haptics, imageCompressor, viewCapture } = useServices()
  const workspace = useWorkspace()
  const [state, dispatch] = useReducer(reduceMarkup, INITIAL_MARKUP_STATE)
  const guard = useLeaveGuard(state.marks.length > 0)

  async function flattenMarks(): Promise<string> {
    try {
      const captureUri = await viewCapture.captureLargeView(exportViewRef)
      return await imageCompressor.compressToSize(captureUri, state.layout.photoSize)
    } catch (cause) {
      throw new UserFacingError("The marks couldn't be added to the photo. Try again.", { cause })
    }
  }

  const save = useAction(async () => {
    const uri = await flattenMarks()
    const draftFile = workspace.drafts
      .getDraft(draftName)
      .files.find((file) => file.mediaId === photoId || file.replacedPhotoId === photoId)
    if (draftFile) await replaceDraftPhoto(workspace, draftName, draftFile, uri)
    else await appendDraftPhoto(workspace, route.params, uri, { replacedPhotoId: photoId })
    haptics.confirmSave()
    guard.allowLeaving()
    navigation.goBack()
  })

  return { state, dispatch, guard, save }
}
