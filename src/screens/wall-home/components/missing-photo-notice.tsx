import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { Notice } from '@/components/notice'
import { usePhotoUri } from '@/components/wall-photo/use-photo-uri'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

/** Renders nothing while the wall's image file exists. */
export function MissingPhotoNotice({
  wall
}: {
  wall: Wall
}): ReactElement | null {
  const navigation = useStackNavigation()
  const photoUri = usePhotoUri(wall)
  if (photoUri) return null
  return (
    <Notice
      severity="warning"
      icon="photoMissing"
      title={t('common.photoMissing')}
    >
      <ActionButton
        variant="secondary"
        className="-my-1.5 -mr-2"
        label={t('wallManagement.replaceImage.title')}
        onPress={() => navigation.navigate('ReplaceImage', { wallId: wall.id })}
      />
    </Notice>
  )
}
