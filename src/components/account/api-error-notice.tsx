import type { ReactElement } from 'react'

import { hasErrorKind } from '@/services/api/error-kind'

import { describeApiError } from './api-error-message'
import { Notice } from '../notice'

export function ApiErrorNotice({
  error
}: {
  error: Error | null
}): ReactElement | null {
  if (!error) return null
  return (
    <Notice
      severity={hasErrorKind(error, 'unauthorized') ? 'info' : 'error'}
      {...describeApiError(error)}
    />
  )
}
