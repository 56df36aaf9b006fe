import type { PhotoDestination } from "@/features/photos/draft-photos"
import type { RouteDefinition } from "@/lib/routes"

import { CameraScreen } from "./camera-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Opened by `usePhotoField`, which compresses the photos as they reach its draft. */
      Camera: PhotoDestination
    }
  }
}

export const cameraRoutes: RouteDefinition[] = [
  { name: "Camera", component: CameraScreen, presentation: "fullScreenModal" },
]
