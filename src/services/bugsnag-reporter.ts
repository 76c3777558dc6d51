import Bugsnag from '@bugsnag/expo'

import type { CrashReporter } from './crash-reporter'

export function createBugsnagReporter(apiKey?: string): CrashReporter {
  const client = apiKey
    ? Bugsnag.start({
        apiKey,
        enabledBreadcrumbTypes: [],
        autoTrackSessions: false
      })
    : null
  return {
    reportError: error => client?.notify(error as Error),
    addBreadcrumb: breadcrumb => client?.leaveBreadcrumb(breadcrumb)
  }
}
