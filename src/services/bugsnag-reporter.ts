import Bugsnag, { type Event } from '@bugsnag/expo'
import NetInfo from '@react-native-community/netinfo'

import type { CrashReporter } from './crash-reporter'
import { deviceNetworkStatus, type NetworkStatus } from './network-status'

/** SQLite's fixed descriptions of a failure, which contain no values. */
const SQLITE_FAILURE_PATTERN = new RegExp(
  [
    '(CHECK|FOREIGN KEY|NOT NULL|UNIQUE) constraint failed',
    'database disk image is malformed',
    'database is locked',
    'database or disk is full',
    'disk I/O error',
    'file is not a database',
    'no such (column|table)',
    'unable to open database file'
  ].join('|')
)
const SOURCE_FILE_PATTERN = /\.(bundle|jsbundle|[jt]sx?)\b/
const EVERY_KEY_PATTERN = /.*/

/**
 * Any library may quote user data in a message: Drizzle lists a query's
 * parameters. No pattern recognises a name or a note, so only known text stays.
 */
function redactErrors(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage =
      SQLITE_FAILURE_PATTERN.exec(error.errorMessage)?.[0] ?? '[REDACTED]'
    // The stack parser reads a message line such as "at the gym 18:30" as a frame.
    error.stacktrace = error.stacktrace.filter(frame =>
      SOURCE_FILE_PATTERN.test(frame.file)
    )
  }
}

/** Also installs Bugsnag's handlers for unhandled errors. Without `apiKey`, it does nothing. */
export function createBugsnagReporter(
  apiKey: string | undefined,
  networkStatus: NetworkStatus = deviceNetworkStatus
): CrashReporter {
  if (!apiKey) return { reportError: () => {}, addBreadcrumb: () => {} }

  // Bugsnag subscribes to NetInfo, which would otherwise poll a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    // Automatic breadcrumbs record console arguments, and URLs with share codes.
    enabledBreadcrumbTypes: [],
    // A thrown value that is not an Error is attached as metadata.
    redactedKeys: [EVERY_KEY_PATTERN],
    logger: null,
    // Bugsnag discards an event when a callback resolves to false.
    onError: [redactErrors, () => networkStatus.isOnline()]
  })
  return {
    reportError: error => client.notify(error as Error),
    addBreadcrumb: breadcrumb => client.leaveBreadcrumb(breadcrumb)
  }
}
