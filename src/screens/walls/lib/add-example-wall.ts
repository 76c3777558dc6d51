import { Asset } from 'expo-asset'

import wallImage from '@/assets/example-wall/wall.jpg'
import wallJson from '@/assets/example-wall/wall.json'
import type { DataStore } from '@/data/client/data-store'
import { insertWall } from '@/data/client/mutations/insert-wall'
import { portableWallSchema } from '@/data/shared/portable-wall'
import type { ImageStorage } from '@/services/image-storage'

/**
 * In an Android release, fromModule returns an image as already downloaded,
 * with a drawable name as its localUri. A new Asset is copied to a real file.
 */
async function loadExampleImageUri(): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(wallImage)
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync()
  return asset.localUri ?? uri
}

/** Adds the bundled example as an ordinary wall, and returns its id. */
export async function addExampleWall(
  store: DataStore,
  imageStorage: ImageStorage
): Promise<string> {
  const photo = await imageStorage.storePhoto(await loadExampleImageUri())
  return store.runMutation(
    insertWall,
    portableWallSchema.parse(wallJson),
    photo
  )
}
