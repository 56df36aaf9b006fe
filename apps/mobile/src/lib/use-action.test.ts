import { act, renderHook } from "@testing-library/react-native"

import { useAction } from "./use-action"

function startEndlessAction() {
  const action = jest.fn(() => new Promise(() => {}))
  const hook = renderHook(() => useAction(action))
  act(() => hook.result.current.run())
  return { ...hook, action }
}

afterEach(() => jest.useRealTimers())

test("a second press is ignored while the action runs", () => {
  const { result, action } = startEndlessAction()

  act(() => result.current.run())

  expect(action).toHaveBeenCalledTimes(1)
})

test("an action that outlives its screen keeps no timer running", async () => {
  jest.useFakeTimers()
  startEndlessAction().unmount()

  await jest.runOnlyPendingTimersAsync()

  expect(jest.getTimerCount()).toBe(0)
})
