import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { useWall } from '@/data/client/use-wall'

import { ProblemEditor } from './components/problem-editor'

export function ProblemEditorScreen({
  route
}: ScreenProps<'ProblemEditor'>): ReactElement {
  const wallData = useWall(route.params.wallId)
  if (!wallData) return <DeletedItemView />
  return <ProblemEditor wallData={wallData} params={route.params} />
}
