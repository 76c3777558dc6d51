import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { ShareView } from './components/share-view'

export function ShareWallScreen({
  route
}: ScreenProps<'ShareWall'>): ReactElement {
  const wallData = useWall(route.params.wallId)
  return (
    <>
      <ScreenHeader title={t('sharing.share.title')} helpTopic="sharing" />
      {wallData ? <ShareView wallData={wallData} /> : <DeletedItemView />}
    </>
  )
}
