import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** Calls `onBack` for Android's back button. If it returns false, the next handler runs. */
export function useAndroidBack(onBack: () => boolean): void {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack())
    return () => subscription.remove()
  }, [])
}
