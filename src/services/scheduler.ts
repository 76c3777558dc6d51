import type { Scheduler } from '@/lib/scheduling/sliced-task'

export const timerScheduler: Scheduler = {
  sliceDurationMs: 8,
  // React Native's setImmediate is a microtask, which would block touch events.
  waitForNextSlice: () => new Promise(resolve => setTimeout(resolve, 0))
}
