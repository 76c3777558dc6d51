import type { GradeScale } from '@/data/shared/preferences'

/** The Fontainebleau equivalent of each V grade, indexed by grade. */
const FONT_GRADES = '4 5 5+ 6A 6B 6C 7A 7A+ 7B 7C 7C+ 8A 8A+'.split(' ')

/** Rounds `grade` (0–12) and returns its name on `scale`. */
export function formatGrade(grade: number, scale: GradeScale): string {
  const roundedGrade = Math.round(grade)
  return scale === 'font' ? FONT_GRADES[roundedGrade] : `V${roundedGrade}`
}
