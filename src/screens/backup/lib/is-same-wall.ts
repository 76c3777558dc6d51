import type { Wall } from '@/data/shared/wall'

type WallIdentity = Pick<Wall, 'id' | 'name' | 'createdAt'>

/** A restored wall has a new id, but keeps its name and creation time. */
export function isSameWall(first: WallIdentity, second: WallIdentity): boolean {
  return (
    first.id === second.id ||
    (first.createdAt === second.createdAt && first.name === second.name)
  )
}
