import { parseNumberInput } from '../parse-number-input'

it.each([
  ['3.2', 3.2],
  ['3,2', 3.2],
  [' 3.2 ', 3.2],
  ['3,', 3],
  [',5', 0.5]
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected)
})

it.each(['', ' ', '.', '3,2,1', '3 2', '-3', '1e1', '0x3', 'tall'])(
  'rejects "%s"',
  text => {
    expect(parseNumberInput(text)).toBeNull()
  }
)
