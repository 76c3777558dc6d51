import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

export const DIFFICULTIES = Array.from(
  { length: MAX_DIFFICULTY - MIN_DIFFICULTY + 1 },
  (_, index) => MIN_DIFFICULTY + index
)

interface RatingText {
  name: string
  description: string
}

/** Returns the user-facing name and description of `difficulty`. */
export function getRatingText(difficulty: number): RatingText {
  const ratings = t('holdEditor.ratings', { returnObjects: true })
  return ratings[difficulty - MIN_DIFFICULTY]
}
