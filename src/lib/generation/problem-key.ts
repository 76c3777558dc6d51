import type { ProblemHold } from '@/data/shared/problem'

/** Problems that differ only in feet or in roles have the same key. */
export function getProblemKey(holds: ProblemHold[]): string {
  return holds
    .filter(({ role }) => role !== 'foot')
    .map(({ holdId }) => holdId)
    .sort()
    .join(',')
}
