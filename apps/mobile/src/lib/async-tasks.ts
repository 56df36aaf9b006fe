export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = Promise.allSettled([result])
    return result
  }
}

/**
 * Returns a function that runs `task` without overlap. Calls made during a run share one further
 * run, so each call settles with a run that started after it.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createSerialQueue()
  let nextRun: Promise<void> | null = null
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null
      return task()
    })
    return nextRun
  }
}
