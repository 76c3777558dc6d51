import { registerRootComponent } from 'expo'
import { lazy, type ReactElement, Suspense } from 'react'
import { Platform } from 'react-native'

const PlatformApp = lazy(async () => {
  const { loadApp } =
    Platform.OS === 'web' ? await import('./browser') : await import('./phone')
  const app = await loadApp()
  return { default: () => app }
})

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  )
}

registerRootComponent(DevRoot)
