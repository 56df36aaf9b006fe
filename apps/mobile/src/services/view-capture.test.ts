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

test("a large view is rendered in context, and is not rescaled", async () => {
  captureRef.mockResolvedValue("/cache/view.jpg")

  await deviceViewCapture.captureLargeView(VIEW_REF)

  expect(captureRef).toHaveBeenLastCalledWith(VIEW_REF, {
    format: "jpg",
    quality: 1,
    useRenderInContext: true,
  })
})
