import { assert, nat, property } from 'fast-check'

import { compareStrings, createSortKey, foldText } from '../collation'

it.each([
  ['  Café   CRÈME ', 'cafe creme'],
  ['Cafe\u0301', 'cafe'],
  ['Ørnen Straße Łódź', 'ornen strasse lodz'],
  ['İstanbul', 'istanbul'],
  ['Bob’s “Roof”', `bob's "roof"`],
  ['СКАЛА 岩 🧗', 'скала 岩 🧗']
])('folds "%s" to "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText)
})

it('orders the numbers in sort keys by value', () => {
  assert(
    property(nat(), nat(), (first, second) => {
      const order = compareStrings(
        createSortKey(`crimp ${first} left`),
        createSortKey(`crimp ${second} left`)
      )
      expect(order).toBe(Math.sign(first - second))
    }),
    { seed: 1 }
  )
})

it('ignores leading zeros in sort keys', () => {
  expect(createSortKey('crimp 007')).toBe(createSortKey('crimp 7'))
})
