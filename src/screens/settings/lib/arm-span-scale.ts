import { MAX_ARM_SPAN_M, MIN_ARM_SPAN_M } from '@/data/shared/limits'
import type { Units } from '@/data/shared/preferences'
import { formatLength } from '@/lib/format/length'
import { clampToRange } from '@/lib/geometry/clamp'
import { t } from '@/lib/i18n'

/** The slider moves in whole centimetres or whole inches. */
const STEP_LENGTHS_M: Record<Units, number> = { metric: 0.01, imperial: 0.0254 }
const STORED_DECIMAL_COUNT = 4
const INCHES_PER_FOOT = 12

export function convertToStepCount(armSpanM: number, units: Units): number {
  return Math.round(armSpanM / STEP_LENGTHS_M[units])
}

/** Returns metres. The result is clamped, because the outermost inches lie beyond the limits. */
export function convertFromStepCount(stepCount: number, units: Units): number {
  const lengthM = stepCount * STEP_LENGTHS_M[units]
  return clampToRange(
    Number(lengthM.toFixed(STORED_DECIMAL_COUNT)),
    MIN_ARM_SPAN_M,
    MAX_ARM_SPAN_M
  )
}

/** Uses feet and inches for imperial `units`, unlike formatLength's decimal feet. */
export function formatStepCount(stepCount: number, units: Units): string {
  if (units === 'metric')
    return formatLength(convertFromStepCount(stepCount, units), units)
  return t('settings.feetAndInches', {
    feet: Math.floor(stepCount / INCHES_PER_FOOT),
    inches: stepCount % INCHES_PER_FOOT
  })
}
