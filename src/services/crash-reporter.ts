export type Breadcrumb =
  'generation started' | 'generation cancelled' | 'generation failed'

export interface CrashReporter {
  reportError(error: unknown): void
  addBreadcrumb(breadcrumb: Breadcrumb): void
}
