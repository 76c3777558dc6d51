import { formatDay } from '../day'

it.each([
  ['2026-06-15', 'Today'],
  ['2026-06-14', 'Yesterday'],
  ['2026-06-13', 'Sat 13 June'],
  ['2026-06-16', 'Tue 16 June'],
  ['2025-12-31', 'Wed 31 Dec 2025']
])('formats %s as "%s" on 2026-06-15', (localDate, expectedText) => {
  expect(formatDay(localDate, '2026-06-15')).toBe(expectedText)
})
