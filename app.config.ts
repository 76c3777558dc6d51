import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const isDevelopment = process.env.APP_VARIANT === 'development'
const applicationId = isDevelopment ? 'app.spraysmith.dev' : 'app.spraysmith'

/** Both stores reject an upload whose build number is not higher than the last. */
const BUILD_NUMBER = 1

/** Expo's template and the libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
]

/** Apple's reason codes, collected from the libraries' PrivacyInfo.xcprivacy files. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1']
}

/** Sign-in and sharing collect the linked types. Purchases and crash reports need no account. */
const COLLECTED_DATA_TYPES = [
  { name: 'EmailAddress', isLinkedToUser: true },
  { name: 'UserID', isLinkedToUser: true },
  { name: 'PhotosorVideos', isLinkedToUser: true },
  { name: 'OtherUserContent', isLinkedToUser: true },
  { name: 'PurchaseHistory', isLinkedToUser: false },
  { name: 'CrashData', isLinkedToUser: false },
  { name: 'DeviceID', isLinkedToUser: false }
]

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
    ([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons
    })
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType.name}`,
    NSPrivacyCollectedDataTypeLinked: dataType.isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality'
    ]
  }))
}

const config: ExpoConfig = {
  name: isDevelopment ? 'Spraysmith Dev' : 'Spraysmith',
  slug: 'spraysmith',
  scheme: 'spraysmith',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#C2410C',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    infoPlist: {
      // The fake server speaks plain HTTP. Android's debug manifest already allows that.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment }
    }
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#C2410C'
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Spraysmith uses the camera to photograph your climbing wall.',
        photosPermission:
          'Spraysmith uses the photo that you choose as the picture of your climbing wall.',
        microphonePermission: false
      }
    ],
    [
      'expo-secure-store',
      // The plugin's backup rules would omit the database and photos from a transfer to a new phone.
      { faceIDPermission: false, configureAndroidBackup: false }
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F5F5F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#060607' }
      }
    ]
  ],
  experiments: { reactCompiler: true }
}

export default config
