import { formatGrade } from '../grade'
import { convertToMetres, formatLength } from '../length'

it.each([
  [0, 'v', 'V0'],
  [4.6, 'v', 'V5'],
  [6, 'font', '7A'],
  [12, 'font', '8A+']
] as const)('formats grade %d on scale %s as %s', (grade, scale, expected) => {
  expect(formatGrade(grade, scale)).toBe(expected)
})

it.each([
  [3.2, 'metric', '3.2 m'],
  [0.857, 'metric', '0.86 m'],
  [3.2, 'imperial', '10.5 ft']
] as const)('formats %d m in %s units as %s', (lengthM, units, expected) => {
  expect(formatLength(lengthM, units)).toBe(expected)
})

it('converts feet to metres', () => {
  expect(convertToMetres(10, 'imperial')).toBeCloseTo(3.048, 6)
})
