import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia
} from '@shopify/react-native-skia'
import { useEffect, useState } from 'react'

import type { WallPhoto } from '@/data/shared/wall'
import { getDetectionSize, type PixelImage } from '@/lib/detection/pixel-image'
import { useServices } from '@/services/services-context'

import { usePhotoUri } from '../wall-photo/use-photo-uri'

async function readPhotoPixels(uri: string): Promise<PixelImage> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri))
  if (!image) throw new Error('uri does not refer to a decodable image')

  const source = Skia.XYWHRect(0, 0, image.width(), image.height())
  const { width, height } = getDetectionSize(source)
  // A raster surface, because the JavaScript thread has no GPU context.
  const surface = Skia.Surface.Make(width, height)
  if (!surface)
    throw new Error(`Cannot allocate a ${width} × ${height} surface`)

  const target = Skia.XYWHRect(0, 0, width, height)
  surface
    .getCanvas()
    .drawImageRectOptions(
      image,
      source,
      target,
      FilterMode.Linear,
      MipmapMode.Linear
    )
  const snapshot = surface.makeImageSnapshot()
  const pixels = snapshot.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul
  })
  for (const resource of [snapshot, surface, image]) resource.dispose()

  if (!(pixels instanceof Uint8Array))
    throw new Error('readPixels returned no bytes')
  return { width, height, pixels }
}

/** Returns the pixels for hold detection, or null while they load or the photo is missing. */
export function usePhotoPixels(photo: WallPhoto): PixelImage | null {
  const { crashReporter } = useServices()
  const uri = usePhotoUri(photo)
  const [pixels, setPixels] = useState<PixelImage | null>(null)

  useEffect(() => {
    if (uri) readPhotoPixels(uri).then(setPixels, crashReporter.reportError)
  }, [uri, crashReporter])

  return pixels
}
