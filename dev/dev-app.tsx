import type { ReactElement } from 'react'

import { App } from '@/app/app'
import type { Services } from '@/services/services'

import { consoleCrashReporter } from './fakes/console-crash-reporter'
import { DevPromptHost } from './fakes/dev-prompt'
import { createFakeEntitlements } from './fakes/fake-entitlements'

/** Completes `platformServices` with the fakes that a phone and the browser share. */
export function renderDevApp(
  platformServices: Omit<Services, 'entitlements' | 'crashReporter'>
): ReactElement {
  const { settingsStorage, networkStatus } = platformServices
  const services: Services = {
    ...platformServices,
    entitlements: createFakeEntitlements(settingsStorage, networkStatus),
    crashReporter: consoleCrashReporter
  }
  return (
    <>
      <App services={services} />
      <DevPromptHost />
    </>
  )
}
