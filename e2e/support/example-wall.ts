import wallJson from '@/assets/example-wall/wall.json'
import type { DataStore } from '@/data/client/data-store'
import { portableWallSchema } from '@/data/shared/portable-wall'
import type { ProblemHold } from '@/data/shared/problem'
import type { Hold } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import { createProblemHolds } from '@/test/factories'
import { insertTestWall } from '@/test/store'

export const EXAMPLE_PHOTO_PATH = 'assets/example-wall/wall.jpg'

const { holds, ...attributes } = portableWallSchema.parse(wallJson)

/** Inserts the example wall as wall-1. */
export function insertExampleWall(store: DataStore): void {
  insertTestWall(store, attributes, holds)
}

/** Returns the example wall's hand hold nearest to a point of its photo. */
export function findExampleHold(x: number, y: number): Hold {
  const [nearestHold] = holds
    .filter(hold => hold.defaultType !== 'foot')
    .sort(
      (first, second) =>
        getDistance(first, { x, y }) - getDistance(second, { x, y })
    )
  return nearestHold
}

/** Returns a valid line up the example wall, near the image fraction `x`. */
export function createExampleLine(x = 0.5): ProblemHold[] {
  const findIds = (...rows: number[]): string[] =>
    rows.map((y, index) => findExampleHold(x + (index % 2) * 0.1, y).id)
  return createProblemHolds({
    foot: findIds(0.82),
    start: findIds(0.68),
    hand: findIds(0.53, 0.38, 0.23),
    end: findIds(0.08)
  })
}
