import { useMutation } from "@tanstack/react-query"
import { useRef } from "react"

import { describeError } from "./errors"

export interface Action<Input = void> {
  run: (input: Input) => void
  clearError: () => void
  isPending: boolean
  errorMessage: string | null
}

/** Runs a user's action, ignoring a second press while it runs, and words its error for them. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>): Action<Input> {
  const isRunning = useRef(false)
  const mutation = useMutation({
    async mutationFn(input: Input) {
      try {
        await action(input)
      } catch (cause) {
        throw new Error(describeError(cause), { cause })
      } finally {
        isRunning.current = false
      }
    },
  })
  return {
    run(input) {
      if (isRunning.current) return
      isRunning.current = true
      mutation.mutate(input)
    },
    clearError: mutation.reset,
    isPending: mutation.isPending,
    errorMessage: mutation.error?.message ?? null,
  }
}
