import { z } from 'zod'

import { normalizeCode } from './normalize-code'

const MAX_EMAIL_LENGTH = 254

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5

export const TOKEN_ISSUER = 'spraysmith-api'
export const TOKEN_AUDIENCE = 'spraysmith-app'

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email())

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`))
