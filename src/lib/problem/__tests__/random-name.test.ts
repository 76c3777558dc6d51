import { NAME_ADJECTIVES, NAME_NOUNS } from '../name-words'
import { createRandomName } from '../random-name'

const ALL_NAMES = NAME_ADJECTIVES.flatMap(adjective =>
  NAME_NOUNS.map(noun => `${adjective} ${noun}`)
)

it('has at least 10,000 distinct combinations', () => {
  expect(new Set(ALL_NAMES).size).toBeGreaterThanOrEqual(10_000)
})

it('varies with the seed', () => {
  const names = Array.from({ length: 100 }, (_, seed) =>
    createRandomName([], seed)
  )

  expect(new Set(names).size).toBeGreaterThan(95)
})

it('avoids an existing name typed with other letter case and spacing', () => {
  const name = createRandomName([], 1)
  const typedName = ` ${name.toUpperCase().replace(' ', '  ')}`

  expect(createRandomName([typedName], 1)).not.toBe(name)
})

it('finds the last unused combination', () => {
  expect(createRandomName(ALL_NAMES.slice(1), 1)).toBe(ALL_NAMES[0])
})

it('adds a number once every combination is in use', () => {
  expect(createRandomName(ALL_NAMES, 1)).toBe(`${createRandomName([], 1)} 2`)
})
