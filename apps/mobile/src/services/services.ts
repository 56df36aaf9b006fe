import type { Billing } from "./billing"
import type { Camera } from "./camera"
import type { Clock } from "./clock"
import type { DatePicker } from "./date-picker"
import type { DocumentPicker } from "./document-picker"
import type { FileStore } from "./file-store"
import type { Haptics } from "./haptics"
import type { IdGenerator } from "./id-generator"
import type { ImageCache } from "./image-cache"
import type { ImageCompressor } from "./image-compressor"
import type { KeyValueStorage } from "./key-value-storage"
import type { Launcher } from "./launcher"
import type { Locale } from "./locale"
import type { Network } from "./network"
import type { PhotoPicker } from "./photo-picker"
import type { Sharing } from "./sharing"
import type { TokenStore } from "./token-store"
import type { ViewCapture } from "./view-capture"

/** Everything that the app takes from its host. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string
  /** Null in a build without a store adapter. */
  billing: Billing | null
  camera: Camera
  clock: Clock
  datePicker: DatePicker
  documentPicker: DocumentPicker
  fileStore: FileStore
  haptics: Haptics
  idGenerator: IdGenerator
  imageCache: ImageCache
  imageCompressor: ImageCompressor
  launcher: Launcher
  locale: Locale
  network: Network
  photoPicker: PhotoPicker
  sharing: Sharing
  storage: KeyValueStorage
  tokenStore: TokenStore
  viewCapture: ViewCapture
}
