import { formatShareCode, shareCodeSchema } from '../share'

it.each([
  '7KQMX4TD',
  '7kqm-x4td',
  ' 7KQM X4TD\n',
  '7KQM–X4TD',
  '7KQM\u00A0X4TD\u200B'
])('reads the share code %j', code => {
  expect(shareCodeSchema.parse(code)).toBe('7KQMX4TD')
})

it.each(['', '7KQMX4T', '7KQMX4TDD', '7KQMX4T0', '7KQMX4T\0', '../../..'])(
  'rejects the share code %j',
  code => {
    expect(shareCodeSchema.safeParse(code).success).toBe(false)
  }
)

it('formats a share code in two groups', () => {
  expect(formatShareCode('7KQMX4TD')).toBe('7KQM-X4TD')
})
