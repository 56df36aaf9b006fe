import { ImageManipulator } from "expo-image-manipulator"

/** Imitates the native manipulator for images of `size`, and records its handles and calls. */
export function mockManipulator(size) {
  const usage = { openHandles: new Set(), maxOpenContextCount: 0, resizes: [], saves: [] }
  const openHandle = (members) => {
    const handle = { ...members, release: () => usage.openHandles.delete(handle) }
    usage.openHandles.add(handle)
    const contextCount = [...usage.openHandles].filter(({ resize }) => resize).length
    usage.maxOpenContextCount = Math.max(usage.maxOpenContextCount, contextCount)
    return handle
  }
  ImageManipulator.manipulate.mockImplementation((uri) =>
    openHandle({
      resize: (target) => usage.resizes.push(target),
      async renderAsync() {
        if (uri === "corrupt") throw new Error("Cannot decode the image")
        return openHandle({
          ...size,
          async saveAsync(options) {
            usage.saves.push(options)
            return { uri }
          },
        })
      },
    }),
  )
  return usage
}
