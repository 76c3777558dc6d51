import {
  gradeScaleSetting,
  unitsSetting
} from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { formatGrade } from '@/lib/format/grade'
import { formatLength } from '@/lib/format/length'

export interface Formatters {
  formatGrade(grade: number): string
  formatLength(lengthM: number): string
}

/** Returns formatters for the user's grade scale and units. */
export function useFormatters(): Formatters {
  const [gradeScale] = useSetting(gradeScaleSetting)
  const [units] = useSetting(unitsSetting)
  return {
    formatGrade: grade => formatGrade(grade, gradeScale),
    formatLength: lengthM => formatLength(lengthM, units)
  }
}
