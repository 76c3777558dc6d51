import { addDays } from 'date-fns'
import fc from 'fast-check'

import { getLocalDate } from '@/lib/dates/local-date'

import { groupSendsByWeek } from '../weekly-sends'

const MONDAY = '2026-06-15'

function createDays(...dates: string[]) {
  return dates.map(date => ({ date, sendCount: 1 }))
}

it('includes the weeks without a send', () => {
  const days = createDays('2026-06-02', '2026-06-04')

  expect(groupSendsByWeek(days, '2026-05-30', MONDAY)).toEqual([
    { startDate: '2026-05-25', sendCount: 0 },
    { startDate: '2026-06-01', sendCount: 2 },
    { startDate: '2026-06-08', sendCount: 0 },
    { startDate: '2026-06-15', sendCount: 0 }
  ])
})

it('ends a week on Sunday', () => {
  const days = createDays('2026-06-14', MONDAY)

  expect(groupSendsByWeek(days, '2026-06-14', MONDAY)).toEqual([
    { startDate: '2026-06-08', sendCount: 1 },
    { startDate: MONDAY, sendCount: 1 }
  ])
})

it('keeps a week that spans two years together', () => {
  const days = createDays('2025-12-31', '2026-01-01')

  expect(groupSendsByWeek(days, '2025-12-30', '2026-01-02')).toEqual([
    { startDate: '2025-12-29', sendCount: 2 }
  ])
})

it('starts all time at the week of the first send', () => {
  const [firstWeek] = groupSendsByWeek(createDays('2024-02-29'), null, MONDAY)

  expect(firstWeek).toEqual({ startDate: '2024-02-26', sendCount: 1 })
})

it('shows eight weeks for a shorter history', () => {
  expect(groupSendsByWeek(createDays(MONDAY), null, MONDAY)).toHaveLength(8)
})

it('counts every send once, including those dated after today', () => {
  const dayOffsets = fc.uniqueArray(fc.integer({ min: -800, max: 10 }))
  fc.assert(
    fc.property(dayOffsets, offsets => {
      const dates = offsets.map(offset =>
        getLocalDate(addDays(new Date(2026, 5, 15), offset))
      )

      const weeks = groupSendsByWeek(createDays(...dates.sort()), null, MONDAY)

      const sendCount = weeks.reduce((sum, week) => sum + week.sendCount, 0)
      expect(sendCount).toBe(dates.length)
    }),
    { seed: 1, numRuns: 30 }
  )
})
