import { createRandom, pickInteger, shuffleItems } from '../seeded-random'

function createNumbers(seed: number) {
  return Array.from({ length: 1000 }, createRandom(seed))
}

it('repeats its numbers for the same seed', () => {
  expect(createNumbers(7)).toEqual(createNumbers(7))
})

it('gives different numbers for adjacent seeds', () => {
  expect(new Set([...createNumbers(7), ...createNumbers(8)]).size).toBe(2000)
})

it('picks every integer of a range, both limits included', () => {
  const random = createRandom(1)

  const integers = Array.from({ length: 100 }, () => pickInteger(random, 4, 6))

  expect(new Set(integers)).toEqual(new Set([4, 5, 6]))
})

it('shuffles items into a permutation', () => {
  const items = [...'abcdefgh']

  const shuffledItems = shuffleItems(createRandom(1), items)

  expect(shuffledItems).not.toEqual(items)
  expect([...shuffledItems].sort()).toEqual(items)
})
