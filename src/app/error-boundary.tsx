import { Component, type ReactNode } from 'react'

import type { CrashReporter } from '@/services/crash-reporter'

import { ErrorScreen } from './error-screen'

interface ErrorBoundaryProps {
  crashReporter: CrashReporter
  children: ReactNode
}

interface ErrorBoundaryState {
  hasError: boolean
}

/** Reports an error thrown during rendering, and offers to mount `children` again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error)
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <ErrorScreen
        cause="render"
        onRetry={() => this.setState({ hasError: false })}
      />
    )
  }
}
