import { getWeekLabels } from '../week-labels'

it.each([
  ['2026-09-07', { day: '7', month: 'Sep' }],
  ['2026-06-08', { day: '8', month: '' }],
  ['2026-01-05', { day: '5', month: '2026' }]
])('labels the week of %s as %j', (startDate, expected) => {
  expect(getWeekLabels(startDate)).toEqual(expected)
})
