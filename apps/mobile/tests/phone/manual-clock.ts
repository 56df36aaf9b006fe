/** A clock whose timers fire only when a test advances it. */
export class ManualClock {
  elapsedMs = 0
  timers = new Set()

  startTimer = (delayMs, callback) => {
    const timer = { dueMs: this.elapsedMs + delayMs, callback }
    this.timers.add(timer)
    return () => this.timers.delete(timer)
  }

  advanceTime(durationMs) {
    this.elapsedMs += durationMs
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= this.elapsedMs && this.timers.delete(timer)) timer.callback()
    }
  }
}
