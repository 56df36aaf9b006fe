import { addNetworkStateListener, type NetworkState } from "expo-network"
import { AppState } from "react-native"
import { shallow } from "zustand/shallow"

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
    let previousState: NetworkState | null = null
    const subscriptions = [
      addNetworkStateListener((state) => {
        // Android repeats the state whenever a capability changes, such as the bandwidth estimate.
        if (shallow(state, previousState)) return
        previousState = state
        listener(state.isConnected !== false)
      }),
      // Android does not report a network that was only blocked while the app was in the background.
      AppState.addEventListener("change", (state) => {
        if (state === "active") listener(true)
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
