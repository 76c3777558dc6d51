import { Asset } from 'expo-asset'

import wallImage from '@/assets/example-wall/wall.jpg'
import wallJson from '@/assets/example-wall/wall.json'
import type { DataStore } from '@/data/client/data-store'
import { insertWall } from '@/data/client/mutations/insert-wall'
import { portableWallSchema } from '@/data/shared/portable-wall'
import type { ImageStorage } from '@/services/image-storage'

/** Adds the bundled example as an ordinary wall, and returns its id. */
export async function addExampleWall(
  store: DataStore,
  imageStorage: ImageStorage
): Promise<string> {
  const asset = await Asset.fromModule(wallImage).downloadAsync()
  const photo = await imageStorage.storePhoto(asset.localUri ?? asset.uri)
  return store.runMutation(
    insertWall,
    portableWallSchema.parse(wallJson),
    photo
  )
}
