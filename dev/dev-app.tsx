import type { ReactElement } from 'react'

import { App } from '@/app/app'
import type { Services } from '@/services/services'

import { consoleCrashReporter } from './fakes/console-crash-reporter'
import { DevPromptHost } from './fakes/dev-prompt'
import { createFakeEntitlements } from './fakes/fake-entitlements'
import { addCodeBanner, SignInCodeBanner } from './fakes/sign-in-code-banner'

/** Completes `platformServices` with the fakes that a phone and the browser share. */
export function renderDevApp(
  apiUrl: string,
  platformServices: Omit<Services, 'entitlements' | 'crashReporter'>
): ReactElement {
  const { api, settingsStorage, networkStatus } = platformServices
  const services: Services = {
    ...platformServices,
    api: addCodeBanner(api, apiUrl),
    entitlements: createFakeEntitlements(settingsStorage, networkStatus),
    crashReporter: consoleCrashReporter
  }
  return (
    <>
      <App services={services} />
      <SignInCodeBanner />
      <DevPromptHost />
    </>
  )
}
