// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'

import { createInstance } from 'i18next'

import { en } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false }
})
void i18n.init()

/** Returns the user-facing text for a key. `t` is i18next's conventional name. */
export const t = i18n.t
