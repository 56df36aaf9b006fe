import { setStringAsync } from "expo-clipboard"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

/** A share also resolves when the user cancels it, so it never proves delivery. */
export interface Sharing {
  shareText(message: string): Promise<void>
  shareFile(uri: string, mimeType: string): Promise<void>
  copyText(text: string): Promise<void>
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    // Android discards Share's `url`, so a link is part of `message`.
    await Share.share({ message })
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async copyText(text) {
    await setStringAsync(text)
  },
}
