import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { useSaveAndClose } from '@/components/navigation/use-save-and-close'
import { PhotoReplacement } from '@/components/wall-photo/photo-replacement'
import { useImageCleanup } from '@/components/wall-photo/use-image-cleanup'
import { useDataStore } from '@/data/client/data-store-context'
import {
  type FramedPhoto,
  replaceWallPhoto
} from '@/data/client/mutations/walls'
import { alignRememberedRules } from '@/data/client/settings/align-remembered-rules'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

export function ReplaceImageScreen({
  route
}: ScreenProps<'ReplaceImage'>): ReactElement {
  const { wallId } = route.params
  const store = useDataStore()
  const settings = useSettingsStore()
  const wallData = useWall(wallId)
  const closeScreen = useCloseScreen()
  const { saveAndClose } = useSaveAndClose(t('wallManagement.saved'))
  useImageCleanup()
  if (!wallData) return <DeletedItemView />

  const { wall, holds } = wallData

  function savePhoto(photo: FramedPhoto): void {
    saveAndClose(() => {
      store.runMutation(replaceWallPhoto, wallId, photo)
      alignRememberedRules(settings, wall, photo)
    })
  }

  return (
    <PhotoReplacement
      previousPhoto={wall}
      holds={holds}
      submitLabel={t('common.save')}
      onSubmit={savePhoto}
      onCancel={closeScreen}
    />
  )
}
