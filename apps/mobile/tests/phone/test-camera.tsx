import { useEffect, useEffectEvent, useImperativeHandle } from "react"
import { View } from "react-native"

/** Returns a camera service. Like iOS, it rejects a capture on overlap and on unmount. */
export function createTestCamera(capturePhoto) {
  const camera = { capturePhoto: jest.fn(capturePhoto), Preview }
  const session = { isOpen: false, isCapturing: false }

  async function takePhoto() {
    if (session.isCapturing) throw new Error("A capture is already in progress")
    session.isCapturing = true
    const uri = await camera.capturePhoto().finally(() => (session.isCapturing = false))
    if (!session.isOpen) throw new Error("The preview unmounted during the capture")
    return uri
  }

  function openSession() {
    session.isOpen = true
    return () => void (session.isOpen = false)
  }

  function Preview({ ref, onReady, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto }))
    const reportReady = useEffectEvent(onReady)
    useEffect(() => {
      reportReady()
      return openSession()
    }, [])
    return <View testID="camera-preview" {...props} />
  }

  return camera
}
