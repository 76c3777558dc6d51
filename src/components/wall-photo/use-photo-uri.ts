import type { WallPhoto } from '@/data/shared/wall'
import { useServices } from '@/services/services-context'

/** Returns the absolute URI of `photo`, or null when its file is missing. */
export function usePhotoUri(
  photo: WallPhoto | null | undefined
): string | null {
  const { imageStorage } = useServices()
  return photo?.imageUri ? imageStorage.resolveUri(photo.imageUri) : null
}
