import { getRangeStartDate } from '../statistics-range'

it.each([
  ['days30', '2026-03-17'],
  ['days90', '2026-01-16'],
  ['allTime', null]
] as const)('starts %s at %s when today is 2026-04-15', (range, expected) => {
  expect(getRangeStartDate(range, '2026-04-15')).toBe(expected)
})
