import { NotificationFeedbackType, notificationAsync } from "expo-haptics"

export interface Haptics {
  confirmSave(): void
}

export const deviceHaptics: Haptics = {
  confirmSave: () => void notificationAsync(NotificationFeedbackType.Success),
}
