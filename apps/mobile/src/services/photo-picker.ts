import * as ImagePicker from "expo-image-picker"

export interface PickedPhoto {
  uri: string
  filename: string | null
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

function readPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    filename: asset.fileName ?? null,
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
