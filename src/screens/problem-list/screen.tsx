import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { StatusView } from '@/components/status-view'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { countProblems } from '@/data/client/queries/problems'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { ProblemBrowser } from './components/problem-browser'

export function ProblemListScreen({
  navigation,
  route
}: ScreenProps<'ProblemList'>): ReactElement {
  const { wallId } = route.params
  const wallData = useWall(wallId)
  const problemCount = useDatabaseQuery(countProblems, wallId)
  if (!wallData) return <DeletedItemView />

  return (
    <>
      <ScreenHeader title={t('problemList.title')} helpTopic="sorting" />
      {problemCount > 0 ? (
        <ProblemBrowser wallData={wallData} />
      ) : (
        <StatusView
          illustration="list"
          title={t('problemList.emptyTitle')}
          hint={t('problemList.emptyHint')}
        >
          <ActionButton
            icon="generate"
            label={t('problemList.generate')}
            onPress={() => navigation.navigate('Generate', { wallId })}
          />
          <ActionButton
            variant="secondary"
            label={t('problemList.newProblem')}
            onPress={() => navigation.navigate('ProblemEditor', { wallId })}
          />
        </StatusView>
      )}
    </>
  )
}
