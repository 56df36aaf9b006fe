import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"

import { deviceNetwork } from "./network"

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }))

const CELLULAR_STATE = { type: "CELLULAR", isConnected: true, isInternetReachable: true }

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

test("a repeated network state does not count as a reconnect", () => {
  const { listener, emitNetworkState } = subscribeToConnectivity()

  emitNetworkState({ ...CELLULAR_STATE })
  emitNetworkState({ ...CELLULAR_STATE })

  expect(listener).toHaveBeenCalledTimes(1)
})

test.each([
  ["another network type", { type: "WIFI" }],
  ["restored internet access", { isInternetReachable: false }],
])("%s counts as a reconnect", (_name, difference) => {
  const { listener, emitNetworkState } = subscribeToConnectivity()

  emitNetworkState({ ...CELLULAR_STATE, ...difference })
  emitNetworkState(CELLULAR_STATE)

  expect(listener.mock.calls).toEqual([[true], [true]])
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
