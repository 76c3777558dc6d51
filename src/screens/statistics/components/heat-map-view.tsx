import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { playSelectionHaptic } from '@/components/haptics'
import { Notice } from '@/components/notice'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { HeatMapLayer } from '@/components/wall-canvas/heat-map-layer'
import { HoldMarker } from '@/components/wall-canvas/hold-marker'
import type { CanvasTouch } from '@/components/wall-canvas/use-canvas-gesture'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { countProblemsByHold } from '@/data/client/queries/statistics'
import type { WallData } from '@/data/client/use-wall'
import type { Hold } from '@/data/shared/wall'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { t } from '@/lib/i18n'
import { createHeatMap } from '@/lib/statistics/heat-map'

import { HeatLegend } from './heat-legend'
import { HoldProblemsSheet } from './hold-problems-sheet'
import { summarizeHeatMap } from '../lib/chart-summaries'
import type { StatisticsScope } from '../lib/statistics-scope'

interface HeatMapViewProps {
  wallData: WallData
  scope: StatisticsScope
}

export function HeatMapView({
  wallData: { wall, holds },
  scope
}: HeatMapViewProps): ReactElement {
  const { range, startDate } = scope
  const usage = useDatabaseQuery(countProblemsByHold, wall.id, startDate)
  const heatMap = createHeatMap(holds, usage)
  const [isUnusedOnly, setIsUnusedOnly] = useState(false)
  const [selectedHold, setSelectedHold] = useState<Hold | null>(null)

  function selectHold({ imagePoint, imageSize }: CanvasTouch): void {
    const hold = findHoldAtPoint(holds, imagePoint, imageSize)
    if (!hold) return
    playSelectionHaptic()
    setSelectedHold(hold)
  }

  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="px-4 text-center text-[13px] text-muted"
      >
        {t(`statistics.heatMap.scope.${range}`)}
      </Text>
      <WallCanvas
        photo={wall}
        holds={holds}
        accessibilityLabel={summarizeHeatMap(heatMap)}
        onTap={selectHold}
      >
        <HeatMapLayer heatMap={heatMap} isUnusedOnly={isUnusedOnly} />
        {selectedHold && <HoldMarker hold={selectedHold} kind="selected" />}
      </WallCanvas>
      <View className="w-full max-w-2xl self-center px-4">
        {heatMap.levels.length > 0 ? (
          <HeatLegend
            heatMap={heatMap}
            isUnusedOnly={isUnusedOnly}
            onToggleUnused={() => setIsUnusedOnly(!isUnusedOnly)}
          />
        ) : (
          <Notice
            severity="info"
            title={t('statistics.heatMap.emptyTitle')}
            hint={t(
              `statistics.heatMap.emptyHint.${startDate ? 'limited' : 'allTime'}`
            )}
          />
        )}
      </View>
      {selectedHold && (
        <HoldProblemsSheet
          holdId={selectedHold.id}
          scope={scope}
          onDidClose={() => setSelectedHold(null)}
        />
      )}
    </>
  )
}
