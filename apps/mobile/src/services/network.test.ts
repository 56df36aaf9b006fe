import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"

import { deviceNetwork } from "./network"

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }))

function subscribeToConnectivity() {
  const listener = jest.fn()
  const remove = jest.fn()
  addNetworkStateListener.mockReturnValue({ remove })
  AppState.addEventListener.mockReturnValue({ remove })
  return {
    listener,
    remove,
    unsubscribe: deviceNetwork.subscribeToConnectivity(listener),
    emitNetworkState: addNetworkStateListener.mock.lastCall[0],
    emitAppState: AppState.addEventListener.mock.lastCall[1],
  }
}

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("network state %j is reported as %s", (state, expectedValue) => {
  const { listener, emitNetworkState } = subscribeToConnectivity()

  emitNetworkState(state)

  expect(listener).toHaveBeenCalledWith(expectedValue)
})

test("only a return to the foreground counts as a reconnect", () => {
  const { listener, emitAppState } = subscribeToConnectivity()

  emitAppState("background")
  emitAppState("active")

  expect(listener.mock.calls).toEqual([[true]])
})

test("unsubscribing removes both native listeners", () => {
  const { remove, unsubscribe } = subscribeToConnectivity()

  unsubscribe()

  expect(remove).toHaveBeenCalledTimes(2)
})
