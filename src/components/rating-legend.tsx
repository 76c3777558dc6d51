import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { DIFFICULTIES, getRatingText } from '@/lib/format/rating'
import { t } from '@/lib/i18n'

import { ListRow } from './list-row'
import { ListSection } from './list-section'
import { RATING_COLORS } from './wall-canvas/rating-style'
import { WALL_COLORS } from './wall-canvas/wall-style'

const DIGIT_SIZE_RATIO = 0.6

interface RatingBadgeProps {
  difficulty: number
  size?: number
}

/** The numbered badge that the hold editor draws on each marker. */
export function RatingBadge({
  difficulty,
  size = 28
}: RatingBadgeProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border"
      style={{
        width: size,
        height: size,
        borderColor: WALL_COLORS.outline,
        backgroundColor: RATING_COLORS[difficulty - 1]
      }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold"
        style={{
          color: WALL_COLORS.outline,
          fontSize: size * DIGIT_SIZE_RATIO
        }}
      >
        {difficulty}
      </Text>
    </View>
  )
}

/** The five hold ratings, each with its badge and description. */
export function RatingLegend(): ReactElement {
  return (
    <ListSection title={t('holdEditor.rating')}>
      {DIFFICULTIES.map(difficulty => (
        <ListRow
          key={difficulty}
          prefix={<RatingBadge difficulty={difficulty} />}
          title={getRatingText(difficulty).name}
          description={getRatingText(difficulty).description}
        />
      ))}
    </ListSection>
  )
}
