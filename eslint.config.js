const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const { readdirSync } = require('node:fs')

/** Each layer may import only the layers that follow it. */
const LAYERS = [
  'src/app',
  'src/screens',
  'src/components',
  'src/data/client',
  'src/services',
  'src/lib',
  'src/data/shared'
]

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'src/data/server']
}))

const screenZones = readdirSync('src/screens').map(screenName => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [screenName],
  message: 'Move code that two screens share to src/components or src/lib.'
}))

const HERMES_MESSAGE = 'Hermes does not implement this API.'

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' }
]

const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator methods, such as map.values().filter(...).
  "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]"
]

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/migrations', 'test-results'] },
  expoConfig,
  {
    rules: {
      // tsc reports the same errors without parsing node_modules again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' }
        }
      ],
      'no-nested-ternary': 'error'
    }
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error'
    }
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts', 'server.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: 'src/data/server', from: LAYERS.slice(0, -2) },
            { target: '.', from: ['dev', 'test', 'e2e', 'bench'] }
          ]
        }
      ]
    }
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/data/server/**', '**/__tests__/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'window',
        'Buffer'
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE
        }))
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map(selector => ({
          selector,
          message: HERMES_MESSAGE
        }))
      ]
    }
  },
  {
    files: ['src/lib/**/*.ts', 'src/data/shared/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|drizzle-orm|@shopify)',
              message: 'Domain logic imports neither React nor storage.'
            }
          ]
        }
      ]
    }
  }
])
