import type { Units } from '@/data/shared/preferences'
import { t } from '@/lib/i18n'

const METRES_PER_UNIT: Record<Units, number> = { metric: 1, imperial: 0.3048 }
const DECIMAL_COUNTS: Record<Units, number> = { metric: 2, imperial: 1 }

/** Returns `lengthM` in metres or feet, rounded for display. */
export function convertFromMetres(lengthM: number, units: Units): number {
  const length = lengthM / METRES_PER_UNIT[units]
  return Number(length.toFixed(DECIMAL_COUNTS[units]))
}

export function convertToMetres(length: number, units: Units): number {
  return length * METRES_PER_UNIT[units]
}

export function formatLength(lengthM: number, units: Units): string {
  return `${convertFromMetres(lengthM, units)} ${t(`common.lengthUnits.${units}`)}`
}
