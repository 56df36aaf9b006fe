export type CancelTimer = () => void

export interface Clock {
  startTimer(delayMs: number, callback: () => void): CancelTimer
}

export const systemClock: Clock = {
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  },
}
