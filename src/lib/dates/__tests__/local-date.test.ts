import { execFileSync } from 'node:child_process'

const LOS_ANGELES = 'America/Los_Angeles'
const AUCKLAND = 'Pacific/Auckland'

/** Uses a child process, because Jest cannot change its own time zone. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { getLocalDate, parseLocalDate } = require('./src/lib/dates/local-date')
    ${expression}`
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' }
  ).trim()
}

it.each([
  ['2026-06-15T23:30-07:00', LOS_ANGELES, '2026-06-15'],
  ['2026-06-16T00:30-07:00', LOS_ANGELES, '2026-06-16'],
  ['2026-06-15T23:30+12:00', AUCKLAND, '2026-06-15'],
  ['2026-06-16T00:30+12:00', AUCKLAND, '2026-06-16']
])('puts %s in %s on %s', (time, timeZone, expectedDate) => {
  const expression = `getLocalDate(${Date.parse(time)})`

  expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedDate)
})

it.each([LOS_ANGELES, AUCKLAND])(
  'reads a stored date as the same day in %s',
  timeZone => {
    const expression = `parseLocalDate('2026-06-15').toDateString()`

    expect(evaluateInTimeZone(timeZone, expression)).toBe('Mon Jun 15 2026')
  }
)
