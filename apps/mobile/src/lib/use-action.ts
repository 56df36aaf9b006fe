import { useRef, useState } from "react"

import { describeError } from "./errors"

export interface Action<Input = void> {
  run: (input: Input) => void
  clearError: () => void
  isPending: boolean
  errorMessage: string | null
}

/** Runs a user's action, ignoring a second press while it runs, and words its error for them. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>): Action<Input> {
  // Two presses can arrive before a render, so the guard is a ref.
  const isRunning = useRef(false)
  const [isPending, setIsPending] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  async function runAction(input: Input): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    setErrorMessage(null)
    try {
      await action(input)
    } catch (error) {
      setErrorMessage(describeError(error))
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return {
    run: (input) => void runAction(input),
    clearError: () => setErrorMessage(null),
    isPending,
    errorMessage,
  }
}
