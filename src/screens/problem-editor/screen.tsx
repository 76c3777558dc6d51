import { useKeepAwake } from 'expo-keep-awake'
import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { useWall } from '@/data/client/use-wall'

import { ProblemEditor } from './components/problem-editor'

export function ProblemEditorScreen({
  route
}: ScreenProps<'ProblemEditor'>): ReactElement {
  // A generated problem is usually climbed from this screen.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const wallData = useWall(route.params.wallId)
  if (!wallData) return <DeletedItemView />
  return <ProblemEditor wallData={wallData} params={route.params} />
}
