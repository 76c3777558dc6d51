import { runToCompletion } from '@/lib/scheduling/sliced-task'

import { mapPages, mapTasks } from '../map-tasks'

it('processes a last page that is not full', () => {
  expect(runToCompletion(mapPages(25, 10, offset => offset))).toEqual([
    0, 10, 20
  ])
})

it('gives each task an equal part of the progress', () => {
  const task = mapTasks([2, 0], itemCount => mapPages(itemCount, 1, () => null))

  expect([...task]).toEqual([0.25, 0.5, 0.5, 1])
})
