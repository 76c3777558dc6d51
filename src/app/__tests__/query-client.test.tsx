import { onlineManager } from '@tanstack/react-query'

import { ApiError } from '@/services/api/api-error'

import { createQueryClient } from '../query-client'

function fetchQuery(queryFn: () => Promise<unknown>) {
  return createQueryClient().fetchQuery({ queryKey: ['test'], queryFn })
}

afterEach(() => onlineManager.setOnline(true))

it('sends a request while react-query considers the device offline', async () => {
  onlineManager.setOnline(false)

  expect(await fetchQuery(async () => 'response')).toBe('response')
})

it.each([
  ['server', 2],
  ['unreachable', 2],
  ['timeout', 1],
  ['offline', 1],
  ['rateLimited', 1]
] as const)('gives kind %s %i attempts', async (kind, expectedCount) => {
  const queryFn = jest.fn().mockRejectedValue(new ApiError(kind))

  await expect(fetchQuery(queryFn)).rejects.toMatchObject({ kind })

  expect(queryFn).toHaveBeenCalledTimes(expectedCount)
})
