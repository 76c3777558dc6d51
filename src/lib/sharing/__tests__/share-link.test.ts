import { createShareLink, extractShareCode } from '../share-link'

it('creates a link to Import', () => {
  expect(createShareLink('7KQMX4TD')).toBe('spraysmith://import/7KQM-X4TD')
})

it.each([
  '7KQMX4TD',
  ' 7kqm - x4td\n',
  'SPRAYSMITH://IMPORT/7KQM-X4TD',
  'Climb on "Back-Yard". Open spraysmith://import/7KQM-X4TD. Have fun'
])('extracts the code from %j', text => {
  expect(extractShareCode(text)).toBe('7KQMX4TD')
})
