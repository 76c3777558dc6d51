import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { useImageCleanup } from '@/components/wall-photo/use-image-cleanup'
import { useWall } from '@/data/client/use-wall'

import { WallEditor } from './components/wall-editor'

export function WallEditorScreen({
  route
}: ScreenProps<'WallEditor'>): ReactElement {
  const wallData = useWall(route.params.wallId)
  useImageCleanup()
  if (!wallData) return <DeletedItemView />
  return <WallEditor savedWall={wallData.wall} savedHolds={wallData.holds} />
}
