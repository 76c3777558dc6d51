import { execFileSync } from 'node:child_process'

/** Returns the native configuration files as the config plugins write them. */
function introspectConfig(variant: string) {
  const json = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: variant }
    }
  )
  const { ios, android } = JSON.parse(json)._internal.modResults
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest }
}

const release = introspectConfig('release')
const development = introspectConfig('development')

it('explains only the iOS permissions that the app uses', () => {
  const usageKeys = Object.keys(release.infoPlist).filter(key =>
    key.endsWith('UsageDescription')
  )

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // A build phase of expo-dev-launcher removes this key from a release build.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription'
  ])
})

it('declares only the Android permissions that the app uses', () => {
  const permissions: { $: Record<string, string> }[] =
    release.manifest['uses-permission']

  const declaredNames = permissions
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'])

  // Gradle adds CAMERA, ACCESS_NETWORK_STATE and BILLING from the libraries' manifests.
  expect(declaredNames).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE'
  ])
})

it('gives the development variant its own application id', () => {
  expect(release.manifest.$.package).toBe('app.spraysmith')
  expect(development.manifest.$.package).toBe('app.spraysmith.dev')
})

it('allows plain HTTP on iOS in the development variant only', () => {
  expect(release.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false
  })
  expect(development.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: true
  })
})
