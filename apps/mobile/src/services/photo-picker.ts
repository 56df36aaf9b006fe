import { isValid } from "date-fns/isValid"
import { parseISO } from "date-fns/parseISO"
import * as ImagePicker from "expo-image-picker"

export interface PickedPhoto {
  uri: string
  filename: string | null
  /** The local date of the EXIF tag `DateTimeOriginal`, as `YYYY-MM-DD`. */
  captureDate?: string
}

/** The methods that return photos return none when the user cancels. */
export interface PhotoPicker {
  isCameraDenied(): Promise<boolean>
  requestCameraAccess(): Promise<boolean>
  takePhoto(): Promise<PickedPhoto[]>
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>
  /** Returns, once, the result of a picker during which Android killed the app. */
  recoverPhotos(): Promise<PickedPhoto[]>
}

// A camera whose clock was never set reports zeros or an epoch, such as 1970 or 2000.
const MIN_CAPTURE_DATE = "2001"

function readCaptureDate({ exif }: ImagePicker.ImagePickerAsset): string | undefined {
  const date = /^\d{4}[:-]\d{2}[:-]\d{2}/
    .exec(String(exif?.DateTimeOriginal))?.[0]
    .replace(/:/g, "-")
  return date && date >= MIN_CAPTURE_DATE && isValid(parseISO(date)) ? date : undefined
}

function readPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    filename: asset.fileName ?? null,
    captureDate: readCaptureDate(asset),
  }))
}

export const devicePhotoPicker: PhotoPicker = {
  async isCameraDenied() {
    const { status } = await ImagePicker.getCameraPermissionsAsync()
    return status === ImagePicker.PermissionStatus.DENIED
  },

  async requestCameraAccess() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted
  },

  async takePhoto() {
    return readPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: "images", quality: 1 }))
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      quality: 1,
      exif: true,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    return readPhotos(result)
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && "assets" in result ? readPhotos(result) : []
  },
}
