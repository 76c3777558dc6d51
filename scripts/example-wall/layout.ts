import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { getDistance } from '@/lib/geometry/distance'
import { type Random, pickNumber } from '@/lib/random/seeded-random'

import {
  type HoldKind,
  KICKBOARD_HOLD_KINDS,
  OVERHANG_HOLD_KINDS
} from './hold-kinds'
import { KICKBOARD_HEIGHT_M, WALL } from './wall'

const CANDIDATE_COUNT = 60
const RELAXATION_STEP_COUNT = 300
const HOLD_GAP_M = 0.012
const EDGE_MARGIN_M = 0.03
/** A higher foot hold would be too close to the end holds to be used. */
const MAX_FOOT_HEIGHT_M = 2.3

export interface PlacedHold {
  kind: HoldKind
  centerM: Point
  /** The radius of the circle that encloses the hold. */
  radiusM: number
}

interface Section {
  kinds: HoldKind[]
  bottomM: number
  topM: number
}

const SECTIONS: Section[] = [
  {
    kinds: OVERHANG_HOLD_KINDS,
    bottomM: KICKBOARD_HEIGHT_M,
    topM: WALL.heightM
  },
  {
    kinds: KICKBOARD_HOLD_KINDS,
    bottomM: EDGE_MARGIN_M,
    topM: KICKBOARD_HEIGHT_M
  }
]

function clampToSection(hold: PlacedHold, section: Section): void {
  const { centerM } = hold
  const marginM = hold.radiusM + EDGE_MARGIN_M
  centerM.x = clampToRange(centerM.x, marginM, WALL.widthM - marginM)
  centerM.y = clampToRange(
    centerM.y,
    section.bottomM + marginM,
    section.topM - marginM
  )
}

function getGapM(first: PlacedHold, second: PlacedHold): number {
  return (
    getDistance(first.centerM, second.centerM) - first.radiusM - second.radiusM
  )
}

/** Rewards distance from equally rated holds, which spreads each rating over the wall. */
function scoreCandidate(candidate: PlacedHold, holds: PlacedHold[]): number {
  const { difficulty, isFoot } = candidate.kind
  const peers = holds.filter(
    ({ kind }) => kind.difficulty === difficulty && kind.isFoot === isFoot
  )
  const getMinimumGapM = (others: PlacedHold[]): number =>
    Math.min(WALL.heightM, ...others.map(other => getGapM(candidate, other)))
  return getMinimumGapM(peers) + 2 * getMinimumGapM(holds)
}

/** Mitchell's best-candidate sampling. */
function placeHold(
  kind: HoldKind,
  section: Section,
  holds: PlacedHold[],
  random: Random
): PlacedHold {
  const radiusM = pickNumber(random, ...kind.radiusM)
  const marginM = radiusM + EDGE_MARGIN_M
  const topM = kind.isFoot
    ? Math.min(section.topM, MAX_FOOT_HEIGHT_M)
    : section.topM
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => ({
    kind,
    radiusM,
    centerM: {
      x: pickNumber(random, marginM, WALL.widthM - marginM),
      y: pickNumber(random, section.bottomM + marginM, topM - marginM)
    }
  }))
  const scores = candidates.map(candidate => scoreCandidate(candidate, holds))
  return candidates[scores.indexOf(Math.max(...scores))]
}

/** Moves `hold` away from `obstacle` by half of their overlap. */
function reduceOverlap(hold: PlacedHold, obstacle: PlacedHold): void {
  const overlapM = HOLD_GAP_M - getGapM(hold, obstacle)
  if (hold === obstacle || overlapM <= 0) return
  const ratio = overlapM / 2 / getDistance(hold.centerM, obstacle.centerM)
  hold.centerM.x += (hold.centerM.x - obstacle.centerM.x) * ratio
  hold.centerM.y += (hold.centerM.y - obstacle.centerM.y) * ratio
}

function fillSection(section: Section, random: Random): PlacedHold[] {
  const holds: PlacedHold[] = []
  for (const kind of section.kinds) {
    for (let index = 0; index < kind.count; index++) {
      holds.push(placeHold(kind, section, holds, random))
    }
  }
  for (let step = 0; step < RELAXATION_STEP_COUNT; step++) {
    for (const hold of holds) {
      for (const obstacle of holds) reduceOverlap(hold, obstacle)
      clampToSection(hold, section)
    }
  }
  return holds
}

/** Returns holds whose circles do not overlap, highest first. */
export function createLayout(random: Random): PlacedHold[] {
  return SECTIONS.flatMap(section => fillSection(section, random)).sort(
    (first, second) => second.centerM.y - first.centerM.y
  )
}
