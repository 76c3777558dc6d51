import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const isDevelopment = process.env.APP_VARIANT === 'development'
const applicationId = isDevelopment ? 'app.spraysmith.dev' : 'app.spraysmith'

const config: ExpoConfig = {
  name: isDevelopment ? 'Spraysmith Dev' : 'Spraysmith',
  slug: 'spraysmith',
  scheme: 'spraysmith',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: { package: applicationId },
  experiments: { reactCompiler: true }
}

export default config
