import * as Linking from "expo-linking"

export interface Launcher {
  openUrl(url: string): Promise<void>
  openSettings(): Promise<void>
}

export const deviceLauncher: Launcher = {
  async openUrl(url) {
    await Linking.openURL(url)
  },
  openSettings: () => Linking.openSettings(),
}
