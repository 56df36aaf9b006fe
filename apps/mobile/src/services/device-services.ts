import { deviceCamera } from "./camera"
import { systemClock } from "./clock"
import { deviceDatePicker } from "./date-picker"
import { deviceDocumentPicker } from "./document-picker"
import { deviceFileStore } from "./file-store"
import { deviceHaptics } from "./haptics"
import { deviceIdGenerator } from "./id-generator"
import { deviceImageCache } from "./image-cache"
import { createDeviceImageCompressor } from "./image-compressor"
import { deviceStorage } from "./key-value-storage"
import { deviceLauncher } from "./launcher"
import { deviceLocale } from "./locale"
import { deviceNetwork } from "./network"
import { devicePhotoPicker } from "./photo-picker"
import type { Services } from "./services"
import { deviceSharing } from "./sharing"
import { deviceTokenStore } from "./token-store"
import { deviceViewCapture } from "./view-capture"

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: null,
    camera: deviceCamera,
    clock: systemClock,
    datePicker: deviceDatePicker,
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    haptics: deviceHaptics,
    idGenerator: deviceIdGenerator,
    imageCache: deviceImageCache,
    imageCompressor: createDeviceImageCompressor(),
    launcher: deviceLauncher,
    locale: deviceLocale,
    network: deviceNetwork,
    photoPicker: devicePhotoPicker,
    sharing: deviceSharing,
    storage: deviceStorage,
    tokenStore: deviceTokenStore,
    viewCapture: deviceViewCapture,
  }
}
