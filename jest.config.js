const ESM_PACKAGES = ['@formatjs', '@orpc', 'jose', 'rou3']
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@bugsnag',
  '@expo',
  '@lodev09',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'heroui-native',
  'standard-navigation',
  'uniwind'
]

const moduleNameMapper = {
  '^@/(assets|test)/(.*)$': '<rootDir>/$1/$2',
  '^@/(.*)$': '<rootDir>/src/$1'
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${[...ESM_PACKAGES, 'expo/virtual'].join('|')}))`
    ]
  }
}

function createPhoneProject(platform) {
  // Components rely on React Compiler's memoization, so the tests compile them as Metro does.
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform,
    supportsReactCompiler: true
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx'],
    testEnvironment: '<rootDir>/test/phone-environment.js',
    setupFiles: ['<rootDir>/test/native-mocks.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-stylesheet.js',
      ...moduleNameMapper
    },
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller }],
      '\\.mjs$': 'babel-jest'
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')}))`
    ]
  }
}

const projectsByLevel = {
  unit: [
    createNodeProject('node', [
      '**/__tests__/*.test.ts',
      '!**/*.integration.test.ts'
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android')
  ],
  integration: [
    createNodeProject('integration', ['**/__tests__/*.integration.test.ts'])
  ]
}

module.exports = {
  projects: projectsByLevel[process.env.TEST_LEVEL ?? 'unit'],
  testTimeout: 60_000
}
