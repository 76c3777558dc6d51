import { formatISO, parseISO } from 'date-fns'

/** Returns the calendar day of `time` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' })
}

/** Returns the local start of `localDate`, which `new Date(localDate)` would read as UTC. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate)
}
