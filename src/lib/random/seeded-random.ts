/** Returns the next number in [0, 1). */
export type Random = () => number

/** Returns a Mulberry32 generator. Only the low 32 bits of `seed` count. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0
  return () => {
    state = (state + 0x6d2b79f5) | 0
    let bits = Math.imul(state ^ (state >>> 15), state | 1)
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61)
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32
  }
}

/** Returns a number in [min, max). */
export function pickNumber(random: Random, min: number, max: number): number {
  return min + random() * (max - min)
}

/** Returns an integer in [min, max]. */
export function pickInteger(random: Random, min: number, max: number): number {
  return Math.floor(pickNumber(random, min, max + 1))
}

/** `items` must not be empty. */
export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[pickInteger(random, 0, items.length - 1)]
}

export function shuffleItems<Item>(random: Random, items: Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item)
}
