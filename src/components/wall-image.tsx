import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { WallPhoto } from '@/data/shared/wall'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { Icon } from './icon'

interface WallImageProps {
  photo: Pick<WallPhoto, 'imageUri' | 'thumbnailUri'>
  resolution: 'thumbnail' | 'full'
  contentFit?: 'fill' | 'cover'
}

/** Fills its parent with the wall's photo, or with a placeholder when the file is missing. */
export function WallImage({
  photo,
  resolution,
  contentFit = 'fill'
}: WallImageProps): ReactElement {
  const { imageStorage } = useServices()
  const storedUri = resolution === 'full' ? photo.imageUri : photo.thumbnailUri
  const uri = storedUri && imageStorage.resolveUri(storedUri)

  if (!uri) {
    return (
      <View
        role="img"
        aria-label={t('common.photoMissing')}
        className="absolute inset-0 items-center justify-center bg-zinc-500"
      >
        <Icon name="photoMissing" size={28} color="surface" />
      </View>
    )
  }
  return (
    <Image
      source={{ uri }}
      alt=""
      contentFit={contentFit}
      // The canvas zooms in beyond the view's own size.
      allowDownscaling={resolution === 'thumbnail'}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  )
}
