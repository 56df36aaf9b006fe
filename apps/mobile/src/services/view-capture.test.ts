import { captureRef } from "react-native-view-shot"

import { deviceViewCapture } from "./view-capture"

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))

const VIEW_REF = { current: {} }

test.each(["/cache/view.jpg", "file:///cache/view.jpg"])(
  "the result %s becomes a URI",
  async (result) => {
    captureRef.mockResolvedValue(result)

    expect(await deviceViewCapture.captureView(VIEW_REF)).toBe("file:///cache/view.jpg")
  },
)

test.each([
  ["captureView", 0.9],
  ["captureLargeView", 1],
])("%s renders in context at quality %d, without rescaling", async (methodName, quality) => {
  captureRef.mockResolvedValue("/cache/view.jpg")

  await deviceViewCapture[methodName](VIEW_REF)

  expect(captureRef).toHaveBeenLastCalledWith(VIEW_REF, {
    format: "jpg",
    quality,
    useRenderInContext: true,
  })
})
