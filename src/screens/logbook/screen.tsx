import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { StatusView } from '@/components/status-view'
import { useToday } from '@/components/use-today'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listLogbookDates } from '@/data/client/queries/ascents'
import { listWallSummaries } from '@/data/client/queries/walls'
import { t } from '@/lib/i18n'

import { LogbookDay } from './components/logbook-day'

export function LogbookScreen(): ReactElement {
  const navigation = useStackNavigation()
  const dates = useDatabaseQuery(listLogbookDates)
  const walls = useDatabaseQuery(listWallSummaries)
  const hasSeveralWalls = walls.filter(wall => wall.problemCount > 0).length > 1
  const today = useToday()

  return (
    <>
      <ScreenHeader title={t('common.tabs.logbook')} helpTopic="logging" />
      {dates.length === 0 ? (
        <StatusView
          illustration="logbook"
          title={t('logbook.emptyTitle')}
          hint={t('logbook.emptyHint')}
        >
          <ActionButton
            label={t('logbook.openWalls')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Walls' })}
          />
        </StatusView>
      ) : (
        <FlashList
          testID="logbook-list"
          data={dates}
          keyExtractor={date => date}
          // Anchoring would hide a new day above the top edge.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <LogbookDay
              date={item}
              today={today}
              isWallNameVisible={hasSeveralWalls}
            />
          )}
        />
      )}
    </>
  )
}
