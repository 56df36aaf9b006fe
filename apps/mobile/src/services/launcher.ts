import * as Linking from "expo-linking"
import { shareAsync } from "expo-sharing"

export interface Launcher {
  openUrl(url: string): Promise<void>
  /** Offers a local file to the apps that can open it. */
  openFile(uri: string, mimeType: string): Promise<void>
  openSettings(): Promise<void>
}

export const deviceLauncher: Launcher = {
  async openUrl(url) {
    await Linking.openURL(url)
  },
  // `Linking` cannot grant another app access to a file, whereas the share sheet can.
  openFile: (uri, mimeType) => shareAsync(uri, { mimeType, dialogTitle: "Open with" }),
  openSettings: () => Linking.openSettings(),
}
