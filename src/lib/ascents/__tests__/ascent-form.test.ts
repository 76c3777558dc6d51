import { type AscentFormValues, createAscentFormSchema } from '../ascent-form'

function parseForm(overrides: Partial<AscentFormValues>) {
  return createAscentFormSchema('2026-06-15').safeParse({
    date: '2026-06-15',
    attempts: '1',
    result: 'sent',
    note: '',
    ...overrides
  })
}

it('reads attempts with outer spaces and a leading zero', () => {
  expect(parseForm({ attempts: ' 012 ' }).data?.attempts).toBe(12)
})

it.each(['', '0', '-1', '2.5', '2,5', 'many', '1000'])(
  'rejects attempts "%s" with the valid range',
  attempts => {
    expect(parseForm({ attempts }).error?.issues).toMatchObject([
      { path: ['attempts'], message: 'Enter a whole number from 1 to 999' }
    ])
  }
)

it('rejects a date after latestDate', () => {
  expect(parseForm({ date: '2026-06-16' }).error?.issues).toMatchObject([
    { path: ['date'], message: "The date can't be in the future" }
  ])
})

it('accepts a note of 500 characters', () => {
  expect(parseForm({ note: 'a'.repeat(500) }).success).toBe(true)
})

it('rejects a longer note with the limit', () => {
  expect(parseForm({ note: 'a'.repeat(501) }).error?.issues).toMatchObject([
    { path: ['note'], message: 'Use at most 500 characters' }
  ])
})
