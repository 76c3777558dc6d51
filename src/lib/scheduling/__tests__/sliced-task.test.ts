import { runInSlices } from '../sliced-task'

function* createTwoStepTask() {
  yield 0.25
  yield 0.75
  return 'result'
}

function createScheduler(sliceDurationMs: number) {
  return { sliceDurationMs, waitForNextSlice: async () => {} }
}

it('returns the result of a task that spans several slices', async () => {
  const outcome = await runInSlices(createTwoStepTask(), {
    scheduler: createScheduler(0)
  })

  expect(outcome).toEqual({ status: 'completed', result: 'result' })
})

it('reports progress between slices', async () => {
  const onProgress = jest.fn()

  await runInSlices(createTwoStepTask(), {
    scheduler: createScheduler(0),
    onProgress
  })

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]])
})

it('reports no progress for a task that fits in one slice', async () => {
  const onProgress = jest.fn()

  await runInSlices(createTwoStepTask(), {
    scheduler: createScheduler(Infinity),
    onProgress
  })

  expect(onProgress).not.toHaveBeenCalled()
})

it('stops when the signal aborts between slices', async () => {
  const controller = new AbortController()

  const outcome = await runInSlices(createTwoStepTask(), {
    scheduler: createScheduler(0),
    signal: controller.signal,
    onProgress: () => controller.abort()
  })

  expect(outcome).toEqual({ status: 'cancelled' })
})
