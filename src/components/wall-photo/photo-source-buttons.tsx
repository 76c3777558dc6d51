import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { t } from '@/lib/i18n'
import type { StoredPhoto } from '@/services/image-storage'
import type { PhotoSource } from '@/services/photo-picker'
import { useServices } from '@/services/services-context'

import { ActionButton } from '../action-button'
import { Notice } from '../notice'
import { useAsyncAction } from '../use-async-action'

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'photo' }
] as const

type PickFailure = 'denied' | 'unavailable' | 'unreadable'

interface PhotoSourceButtonsProps {
  /** Emphasises one source, on a screen whose main action is picking a photo. */
  isPrimary: boolean
  /** Receives a stored photo that no wall refers to yet. */
  onPicked: (photo: StoredPhoto) => void
}

/** Takes or chooses a photo, and explains a failure. */
export function PhotoSourceButtons({
  isPrimary,
  onPicked
}: PhotoSourceButtonsProps): ReactElement {
  const { photoPicker, imageStorage } = useServices()
  const { isPending, runAction } = useAsyncAction(t('wizard.photo.failed'))
  const [lastSource, setLastSource] = useState<PhotoSource>('camera')
  const [failure, setFailure] = useState<PickFailure | null>(null)
  const primarySource =
    failure && lastSource === 'camera' ? 'library' : 'camera'

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setLastSource(source)
    setFailure(null)
    const result = await photoPicker.pickPhoto(source)
    if (result.status === 'cancelled') return
    if (result.status !== 'picked') return setFailure(result.status)

    await imageStorage
      .storePhoto(result.uri)
      .then(onPicked, () => setFailure('unreadable'))
  }

  return (
    <>
      {failure && (
        <Notice
          severity={failure === 'denied' ? 'warning' : 'error'}
          title={t(`wizard.photo.${failure}.${lastSource}.title`)}
          hint={t(`wizard.photo.${failure}.${lastSource}.hint`)}
        />
      )}
      {failure === 'denied' && (
        <ActionButton
          variant="tertiary"
          icon="settings"
          label={t('wizard.photo.openSettings')}
          onPress={() => runAction(photoPicker.openSettings)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, icon }) => (
          <ActionButton
            key={source}
            variant={
              isPrimary && source === primarySource ? 'primary' : 'secondary'
            }
            className="grow"
            icon={icon}
            label={t(`wizard.photo.${source}`)}
            isPending={isPending && source === lastSource}
            isDisabled={isPending}
            onPress={() => runAction(() => pickPhoto(source))}
          />
        ))}
      </View>
    </>
  )
}
