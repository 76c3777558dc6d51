import { createRandom, pickInteger } from '@/lib/random/seeded-random'

import { NAME_ADJECTIVES, NAME_NOUNS } from './name-words'

const COMBINATION_COUNT = NAME_ADJECTIVES.length * NAME_NOUNS.length

/**
 * Returns a name such as "Sneaky Walrus" that is not in `existingNames`,
 * ignoring letter case and spacing. Once every combination is in use, names
 * get a number.
 */
export function createRandomName(
  existingNames: string[],
  seed: number
): string {
  const usedNames = new Set(existingNames.map(normalizeName))
  const firstIndex = pickInteger(createRandom(seed), 0, COMBINATION_COUNT - 1)
  for (let offset = 0; ; offset++) {
    const words = getCombination((firstIndex + offset) % COMBINATION_COUNT)
    const suffix = Math.floor(offset / COMBINATION_COUNT) + 1
    const name = suffix === 1 ? words : `${words} ${suffix}`
    if (!usedNames.has(normalizeName(name))) return name
  }
}

function getCombination(index: number): string {
  const adjective = NAME_ADJECTIVES[index % NAME_ADJECTIVES.length]
  const noun = NAME_NOUNS[Math.floor(index / NAME_ADJECTIVES.length)]
  return `${adjective} ${noun}`
}

function normalizeName(name: string): string {
  return name.replace(/\s+/g, '').toLowerCase()
}
