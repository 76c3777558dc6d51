import { loadBillingModule } from './billing/billing-module'
import { createStoreEntitlements } from './billing/store-entitlements'
import { createBugsnagReporter } from './bugsnag-reporter'
import { createDeviceServices } from './device-services'
import { readEnvironment } from './environment'
import type { Services } from './services'

export function createProductionServices(): Services {
  const { apiUrl, bugsnagApiKey } = readEnvironment()
  const deviceServices = createDeviceServices(apiUrl)
  const { api, networkStatus } = deviceServices
  return {
    ...deviceServices,
    entitlements: createStoreEntitlements({
      billingModule: loadBillingModule(),
      api,
      networkStatus
    }),
    crashReporter: createBugsnagReporter(bugsnagApiKey)
  }
}
