import { z } from 'zod'

import { MAX_NOTE_LENGTH } from './limits'
import { normalizeCode } from './normalize-code'

/** Omits 0, O, 1, I, L and U, which are misread as other characters. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ'
export const SHARE_CODE_LENGTH = 8

/** The quota of one account. */
export const MAX_SHARE_COUNT = 20

export const shareCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`))

/** Returns `shareCode` in two groups for display, such as 7KQM-X4TD. */
export function formatShareCode(shareCode: string): string {
  const groupLength = SHARE_CODE_LENGTH / 2
  return `${shareCode.slice(0, groupLength)}-${shareCode.slice(groupLength)}`
}

export const shareSummarySchema = z.object({
  shareCode: shareCodeSchema,
  name: z.string(),
  holdCount: z.int(),
  /** Milliseconds since the Unix epoch. */
  createdAt: z.int()
})
export type ShareSummary = z.infer<typeof shareSummarySchema>

export const REPORT_REASONS = ['offensive', 'privacy', 'spam', 'other'] as const

export const wallReportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: z.string().trim().max(MAX_NOTE_LENGTH).optional()
})
export type WallReport = z.infer<typeof wallReportSchema>
