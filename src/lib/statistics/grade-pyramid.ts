export interface GradeCount {
  grade: number
  problemCount: number
}

/** Returns one row for each grade from the hardest to the easiest in `gradeCounts`, gaps included. */
export function createGradePyramid(gradeCounts: GradeCount[]): GradeCount[] {
  const countsByGrade = new Map(
    gradeCounts.map(row => [row.grade, row.problemCount])
  )
  const easiestGrade = Math.min(...countsByGrade.keys())
  const hardestGrade = Math.max(...countsByGrade.keys())
  const rows: GradeCount[] = []
  for (let grade = hardestGrade; grade >= easiestGrade; grade -= 1) {
    rows.push({ grade, problemCount: countsByGrade.get(grade) ?? 0 })
  }
  return rows
}
