import type { AscentValues } from '@/data/shared/ascent'

interface GradedAscent extends Pick<AscentValues, 'result'> {
  grade: number
}

interface DaySummary {
  sendCount: number
  /** Null on a day without a send. */
  hardestGrade: number | null
}

/** Counts sends only: a project is not the day's hardest grade. */
export function summarizeDay(ascents: GradedAscent[]): DaySummary {
  const sentGrades = ascents
    .filter(ascent => ascent.result === 'sent')
    .map(ascent => ascent.grade)
  return {
    sendCount: sentGrades.length,
    hardestGrade: sentGrades.length > 0 ? Math.max(...sentGrades) : null
  }
}
