import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { ProblemLayer } from '@/components/wall-canvas/problem-layer'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import type { WallData } from '@/data/client/use-wall'
import type { Problem } from '@/data/shared/problem'
import { resolveHolds } from '@/lib/geometry/wall-layout'
import { t } from '@/lib/i18n'

/** Leaves room to zoom into a very wide photo. A fraction of the window's width. */
const MIN_HEIGHT_RATIO = 0.75

interface ProblemWallProps {
  problem: Problem
  wallData: WallData
}

/** As tall as the photo needs, or as the rest of the screen allows. */
export function ProblemWall({
  problem,
  wallData: { wall, holds, deletedHolds, layout }
}: ProblemWallProps): ReactElement {
  const { width } = useWindowDimensions()
  const height = width * Math.max(wall.imageH / wall.imageW, MIN_HEIGHT_RATIO)
  return (
    <View className="shrink" style={{ height }}>
      <WallCanvas
        photo={wall}
        holds={[...holds, ...deletedHolds]}
        focus={{
          key: problem.id,
          holds: resolveHolds(layout.holdsById, problem.holds)
        }}
        accessibilityLabel={t('problemDetail.wallLabel', {
          name: problem.name
        })}
      >
        <ProblemLayer
          problemHolds={problem.holds}
          holdsById={layout.holdsById}
          deletedHolds={deletedHolds}
        />
      </WallCanvas>
    </View>
  )
}
