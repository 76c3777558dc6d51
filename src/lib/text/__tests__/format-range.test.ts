import { formatRange } from '../format-range'

it('joins different bounds with a dash', () => {
  expect(formatRange('V2', 'V5')).toBe('V2–V5')
})

it('shows equal bounds once', () => {
  expect(formatRange('V4', 'V4')).toBe('V4')
})
