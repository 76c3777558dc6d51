/* global jest */
import '@shopify/flash-list/jestSetup'
import '@shopify/react-native-skia/jestSetup'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
)
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children
}))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock')
)
jest.mock('@lodev09/react-native-true-sheet/reanimated', () =>
  require('@lodev09/react-native-true-sheet/reanimated/mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)

// MMKV detects Jest and keeps its values in memory, so it never calls this module.
jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('expo-crypto', () => {
  const nodeCrypto = require('node:crypto')
  return {
    ...nodeCrypto,
    CryptoDigestAlgorithm: { SHA1: 'sha1' },
    digestStringAsync: async (algorithm, text) =>
      nodeCrypto.hash(algorithm, text)
  }
})
// On Android, importing the picker throws unless its native modules are registered.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}))
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn()
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
// expo-sqlite has no mock of its own. test/expo-sqlite-client.ts supplies a client.
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }))
// On Android, each symbol would load its font and then render outside act().
jest.mock('expo-symbols', () => ({ SymbolView: 'SymbolView' }))
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: names =>
    Array.isArray(names) ? names.map(() => '#808080') : '#808080'
}))

// FlashList's setup mocks its measurements, and also replaces it with an export that does not exist.
jest.dontMock('@shopify/flash-list')

// Animations end at once, instead of rendering frames outside act().
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true
})
