import {
  gradeScaleSetting,
  unitsSetting
} from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { WallAttributes } from '@/data/shared/wall'
import { formatGrade } from '@/lib/format/grade'
import { formatLength } from '@/lib/format/length'
import { t } from '@/lib/i18n'

export interface Formatters {
  formatGrade(grade: number): string
  formatLength(lengthM: number): string
  formatWallAttributes(wall: WallAttributes): string
}

/** Returns formatters for the user's grade scale and units. */
export function useFormatters(): Formatters {
  const [gradeScale] = useSetting(gradeScaleSetting)
  const [units] = useSetting(unitsSetting)
  return {
    formatGrade: grade => formatGrade(grade, gradeScale),
    formatLength: lengthM => formatLength(lengthM, units),
    formatWallAttributes: wall =>
      [
        t(`common.wallTypes.${wall.type}`),
        `${formatLength(wall.widthM, units)} × ${formatLength(wall.heightM, units)}`,
        t('common.angle', { angleDeg: wall.angleDeg })
      ].join(' · ')
  }
}
