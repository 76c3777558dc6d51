import { ApiError } from '@/services/api/api-error'

import { describeApiError } from '../api-error-message'

it.each([
  ['offline', 'Needs connection'],
  ['unreachable', 'Needs connection'],
  ['timeout', 'Needs connection'],
  ['notFound', 'Code not found'],
  ['rateLimited', 'Too many tries'],
  ['server', 'The server is having trouble'],
  ['malformedResponse', "Couldn't read the server's answer"],
  ['quotaExceeded', 'You have 20 shared walls']
] as const)('describes kind %s as "%s"', (kind, expectedTitle) => {
  expect(describeApiError(new ApiError(kind)).title).toBe(expectedTitle)
})

it.each([
  [20, 'Try again in 20 seconds.'],
  [61, 'Try again in 2 minutes.'],
  [82_000, 'Try again in 23 hours.']
])('rounds up a rate limit delay of %i s', (seconds, expectedHint) => {
  const { hint } = describeApiError(new ApiError('rateLimited', seconds))

  expect(hint).toBe(expectedHint)
})

it('names the upload limit', () => {
  expect(describeApiError(new ApiError('tooLarge')).hint).toContain('8 MB')
})

it('hides the message of an unexpected error', () => {
  expect(describeApiError(new Error('ENOENT'))).toMatchObject({
    title: 'Something went wrong',
    hint: 'Try again.'
  })
})
