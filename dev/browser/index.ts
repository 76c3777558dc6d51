import './covered-screens.css'
import './preview.css'

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import type { ReactElement } from 'react'

export async function loadApp(): Promise<ReactElement> {
  // Skia's modules read the CanvasKit global when they are imported.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl })
  const { createBrowserApp } = await import('./browser-app')
  return createBrowserApp()
}
