import type { Scheduler } from '@/lib/scheduling/sliced-task'
import { timerScheduler } from '@/services/scheduler'

import { isDevFlagSet } from './dev-flags'

const POLL_INTERVAL_MS = 50

/** The production scheduler, except that dev.pauseScheduler holds a task after its next step. */
export const pausableScheduler: Scheduler = {
  get sliceDurationMs() {
    return isDevFlagSet('dev.pauseScheduler')
      ? 0
      : timerScheduler.sliceDurationMs
  },
  async waitForNextSlice() {
    await timerScheduler.waitForNextSlice()
    while (isDevFlagSet('dev.pauseScheduler')) {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS))
    }
  }
}
