import type { CrashReporter } from '@/services/crash-reporter'

export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.warn('[crash report]', error),
  addBreadcrumb: breadcrumb => console.info('[breadcrumb]', breadcrumb)
}
