import { useKeepAwake } from 'expo-keep-awake'
import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { findProblem } from '@/data/client/queries/problems'

import { ProblemView } from './components/problem-view'

export function ProblemDetailScreen({
  navigation,
  route
}: ScreenProps<'ProblemDetail'>): ReactElement {
  const problem = useDatabaseQuery(findProblem, route.params.problemId)
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  if (!problem) return <DeletedItemView />

  return (
    <ProblemView
      problem={problem}
      siblingIds={route.params.siblingIds ?? []}
      onShowProblem={problemId => navigation.setParams({ problemId })}
    />
  )
}
