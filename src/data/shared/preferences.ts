export const UNITS = ['metric', 'imperial'] as const
export type Units = (typeof UNITS)[number]

export const GRADE_SCALES = ['v', 'font'] as const
export type GradeScale = (typeof GRADE_SCALES)[number]
