import type { Wall } from '@/data/shared/wall'

type WallIdentity = Pick<Wall, 'id' | 'name' | 'createdAt'>

/** A restore changes `id` and a rename changes `name`. Only a reset changes `createdAt`. */
export function isSameWall(first: WallIdentity, second: WallIdentity): boolean {
  return (
    first.createdAt === second.createdAt &&
    (first.id === second.id || first.name === second.name)
  )
}
