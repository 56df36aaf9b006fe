import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"

export interface Network {
  fetch(input: Request, init: RequestInit): Promise<Response>
  openSocket(url: string): WebSocket
  /** `isConnected=true` is only a hint to retry: a captive portal also counts as connected. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void
}

export const deviceNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToConnectivity(listener) {
    const subscriptions = [
      addNetworkStateListener((state) => listener(state.isConnected !== false)),
      // Android does not report a network that was only blocked while the app was in the background.
      AppState.addEventListener("change", (state) => {
        if (state === "active") listener(true)
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
