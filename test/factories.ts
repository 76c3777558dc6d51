import type { AscentValues } from '@/data/shared/ascent'
import {
  HOLD_ROLES,
  type HoldRole,
  type ProblemHold,
  type ProblemValues
} from '@/data/shared/problem'
import { FULL_IMAGE_CORNERS, type Hold, type Wall } from '@/data/shared/wall'
import { createWallLayout, type WallLayout } from '@/lib/geometry/wall-layout'

export function createTestWall(overrides: Partial<Wall> = {}): Wall {
  return {
    id: 'wall-1',
    name: 'Garage',
    type: 'spray',
    imageUri: 'photos/wall-1.jpg',
    thumbnailUri: 'photos/wall-1-thumbnail.jpg',
    imageW: 1000,
    imageH: 1000,
    corners: FULL_IMAGE_CORNERS,
    heightM: 3,
    widthM: 3,
    angleDeg: 30,
    status: 'ready',
    wizardStep: 'holds',
    sourcePhoto: null,
    shareCode: null,
    createdAt: 0,
    ...overrides
  }
}

export function createTestHold(overrides: Partial<Hold> = {}): Hold {
  return {
    id: 'hold-1',
    x: 0.5,
    y: 0.5,
    radius: 0.02,
    difficulty: 2,
    defaultType: null,
    ...overrides
  }
}

/**
 * Returns 9 × 9 holds, a tenth of the image apart (0.3 m on the test wall).
 * Ids name the column and the row: a1 is bottom left, i9 is top right.
 */
export function createHoldGrid(): Hold[] {
  return [...'abcdefghi'].flatMap((column, columnIndex) =>
    Array.from({ length: 9 }, (_, rowIndex) =>
      createTestHold({
        id: `${column}${rowIndex + 1}`,
        x: (columnIndex + 1) / 10,
        y: (9 - rowIndex) / 10
      })
    )
  )
}

export function createTestLayout(
  wallOverrides: Partial<Wall> = {},
  holds: Hold[] = createHoldGrid()
): WallLayout {
  return createWallLayout(createTestWall(wallOverrides), holds)
}

export function createProblemHolds(
  holdIdsByRole: Partial<Record<HoldRole, string[]>>
): ProblemHold[] {
  return HOLD_ROLES.flatMap(role =>
    (holdIdsByRole[role] ?? []).map(holdId => ({ holdId, role }))
  )
}

/** Returns a problem that is valid on the hold grid. */
export function createTestProblemValues(
  overrides: Partial<ProblemValues> = {}
): ProblemValues {
  return {
    name: 'Crimp Line',
    grade: 4,
    isGradeManual: false,
    source: 'manual',
    genParams: null,
    holds: createProblemHolds({
      start: ['e3'],
      hand: ['d5', 'e7'],
      foot: ['e1'],
      end: ['e9']
    }),
    rules: [],
    tagIds: [],
    ...overrides
  }
}

export function createTestAscentValues(
  overrides: Partial<AscentValues> = {}
): AscentValues {
  return {
    date: '2026-06-15',
    attempts: 1,
    result: 'sent',
    note: '',
    ...overrides
  }
}
