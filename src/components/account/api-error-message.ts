import { formatDistanceStrict, secondsToMilliseconds } from 'date-fns'

import { MAX_UPLOAD_BYTES, MEGABYTE } from '@/data/shared/limits'
import { MAX_SHARE_COUNT } from '@/data/shared/share'
import { t } from '@/lib/i18n'
import { ApiError, type ApiErrorKind } from '@/services/api/api-error'

import type { IconName } from '../icon-symbols'

interface ErrorMessage {
  icon: IconName
  title: string
  hint: string
}

type MessageKey = Exclude<ApiErrorKind, 'timeout' | 'cancelled'> | 'unexpected'

const LIMITS = {
  maxShareCount: MAX_SHARE_COUNT,
  maxUploadMegabytes: MAX_UPLOAD_BYTES / MEGABYTE
}

function getMessageKey(error: Error): MessageKey {
  if (!(error instanceof ApiError) || error.kind === 'cancelled') {
    return 'unexpected'
  }
  return error.kind === 'timeout' ? 'unreachable' : error.kind
}

function formatDelay(seconds: number): string {
  return formatDistanceStrict(0, secondsToMilliseconds(seconds), {
    roundingMethod: 'ceil'
  })
}

/** Returns what went wrong and what to do next, in the user's words. */
export function describeApiError(error: Error): ErrorMessage {
  const key = getMessageKey(error)
  const delaySeconds = error instanceof ApiError && error.retryAfterSeconds
  return {
    icon: key === 'offline' || key === 'unreachable' ? 'offline' : 'error',
    title: t(`account.errors.${key}.title`, LIMITS),
    hint: delaySeconds
      ? t('account.retryAfter', { delay: formatDelay(delaySeconds) })
      : t(`account.errors.${key}.hint`, LIMITS)
  }
}
