import { render, screen } from "@testing-library/react-native"
import { CameraView } from "expo-camera"
import { createRef } from "react"
import { Platform } from "react-native"

import { deviceCamera } from "./camera"

function renderPreview(props) {
  render(<deviceCamera.Preview flashMode="auto" zoom={1} {...props} />)
  return screen.UNSAFE_getByType(CameraView)
}

test("the preview follows the phone's orientation, with the given flash and zoom", () => {
  expect(renderPreview().props).toMatchObject({
    responsiveOrientationWhenOrientationLocked: true,
    flash: "auto",
    zoom: Platform.select({ ios: 0.5, android: 1 }),
  })
})

test("a capture keeps the processing that rotates it upright", async () => {
  const ref = createRef()
  const { instance } = renderPreview({ ref })
  jest.spyOn(instance, "takePictureAsync").mockResolvedValue({ uri: "file:///photo.jpg" })

  expect(await ref.current.takePhoto()).toBe("file:///photo.jpg")
  expect(instance.takePictureAsync).toHaveBeenCalledWith({ quality: 0.92 })
})
