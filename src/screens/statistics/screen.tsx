import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { ChoiceChip } from '@/components/choice-chip'
import { DeletedItemView } from '@/components/deleted-item-view'
import { SegmentedControl } from '@/components/form/segmented-control'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useProGate } from '@/components/pro/pro-gate'
import { StatusView } from '@/components/status-view'
import { useToday } from '@/components/use-today'
import { useSetting } from '@/data/client/settings/settings-context'
import { statisticsRangeSetting } from '@/data/client/settings/statistics-settings'
import { useWall, type WallData } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'
import {
  getRangeStartDate,
  STATISTICS_RANGES
} from '@/lib/statistics/statistics-range'

import { HeatMapView } from './components/heat-map-view'
import { ProgressView } from './components/progress-view'

/** The heat map has its own view, because panning it would compete with scrolling. */
const VIEWS = ['heatMap', 'progress'] as const

function WallStatistics({ wallData }: { wallData: WallData }): ReactElement {
  const today = useToday()
  const [range, setRange] = useSetting(statisticsRangeSetting)
  const [view, setView] = useState<(typeof VIEWS)[number]>('heatMap')
  const startDate = getRangeStartDate(range, today)
  const scope = { wallId: wallData.wall.id, range, startDate, today }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('statistics.rangeLabel')}
        className="flex-row flex-wrap justify-center gap-x-2 px-2"
      >
        {STATISTICS_RANGES.map(value => (
          <ChoiceChip
            key={value}
            role="radio"
            label={t(`statistics.ranges.${value}`)}
            isSelected={value === range}
            onPress={() => setRange(value)}
          />
        ))}
      </View>
      {view === 'heatMap' ? (
        <HeatMapView wallData={wallData} scope={scope} />
      ) : (
        <ProgressView scope={scope} />
      )}
      <ActionBar>
        <SegmentedControl
          accessibilityLabel={t('statistics.viewLabel')}
          options={VIEWS.map(value => ({
            value,
            label: t(`statistics.views.${value}`)
          }))}
          value={view}
          onChange={setView}
        />
      </ActionBar>
    </>
  )
}

export function StatisticsScreen({
  route
}: ScreenProps<'Statistics'>): ReactElement {
  const wallData = useWall(route.params.wallId)
  const { isPro, requirePro } = useProGate()
  if (!wallData) return <DeletedItemView />

  return (
    <>
      <ScreenHeader title={t('statistics.title')} helpTopic="statistics" />
      {isPro ? (
        <WallStatistics wallData={wallData} />
      ) : (
        <StatusView
          illustration="statistics"
          title={t('statistics.locked.title')}
          hint={t('statistics.locked.hint')}
        >
          <ActionButton
            label={t('statistics.locked.action')}
            onPress={requirePro}
          />
        </StatusView>
      )}
    </>
  )
}
