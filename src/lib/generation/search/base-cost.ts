import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  GRADES_PER_DIFFICULTY,
  GRADES_PER_MAX_MOVE_M,
  GRADES_PER_MEAN_MOVE_M
} from '@/lib/grading/grade-formula'

import type { Draft, PassContext } from './draft'

/** In grades: a cost of 1 weighs as much as missing the request by one grade. */
const COST_WEIGHTS = {
  squaredPositionErrorM: 0.3,
  squaredDifficultyError: 0.03,
  /** Finite, so that a later pass can repair a move beyond reach. */
  unreachableMoveM: 1.5
}
/** A smaller grade error costs nothing, which leaves room for variety. */
const FREE_GRADE_ERROR = 0.35

/**
 * Returns the cost of each of `holds` at step `index` in terms of plan, reach
 * and grade. This is the hot loop of the search, so its distances are inlined.
 */
export function listBaseCosts(
  context: PassContext,
  draft: Draft,
  index: number,
  holds: SurfaceHold[]
): number[] {
  const { steps, positionsM } = draft
  const { reachM } = context.space
  const step = steps[index]
  const previousM = positionsM[index - 1]
  const nextM = positionsM[index + 1]
  const isNextMove = steps[index + 1]?.isMove
  const positionWeight = context.planWeight * COST_WEIGHTS.squaredPositionErrorM
  const difficultyWeight =
    context.planWeight * COST_WEIGHTS.squaredDifficultyError
  const terms = getGradeTerms(context, draft, index)

  const costs: number[] = []
  for (let holdIndex = 0; holdIndex < holds.length; holdIndex++) {
    const { positionM, difficulty } = holds[holdIndex]
    const { x, y } = positionM
    const errorX = x - step.positionM.x
    const errorY = y - step.positionM.y
    const difficultyError = difficulty - step.difficulty
    const planCost =
      positionWeight * (errorX * errorX + errorY * errorY) +
      difficultyWeight * difficultyError * difficultyError

    const fromM = previousM ?? positionM
    const toM = nextM ?? positionM
    const inX = x - fromM.x
    const inY = y - fromM.y
    const outX = toM.x - x
    const outY = toM.y - y
    const inM = Math.sqrt(inX * inX + inY * inY)
    const outM = Math.sqrt(outX * outX + outY * outY)
    const unreachableM = (inM > reachM ? inM : 0) + (outM > reachM ? outM : 0)

    const moveInM = step.isMove ? inM : 0
    const moveOutM = isNextMove ? outM : 0
    const gradeError = Math.abs(
      terms.otherError +
        terms.perDifficulty * difficulty +
        terms.perMoveM * (moveInM + moveOutM) +
        terms.perMaxMoveM * Math.max(terms.otherMaxM, moveInM, moveOutM)
    )
    const gradeCost =
      gradeError > FREE_GRADE_ERROR ? gradeError - FREE_GRADE_ERROR : 0
    costs.push(
      planCost + COST_WEIGHTS.unreachableMoveM * unreachableM + gradeCost
    )
  }
  return costs
}

/** The grade formula as a function of the hold at one step. */
interface GradeTerms {
  /** The signed grade error without that hold, its two moves and the longest move's term. */
  otherError: number
  /** The longest of the other moves. */
  otherMaxM: number
  perDifficulty: number
  perMoveM: number
  perMaxMoveM: number
}

function getGradeTerms(
  { space, targetGrade }: PassContext,
  { steps, holds, moveDistancesM }: Draft,
  index: number
): GradeTerms {
  let moveCount = 0
  let difficultySum = 0
  let distanceSumM = 0
  let otherMaxM = 0
  for (let otherIndex = 0; otherIndex < steps.length; otherIndex++) {
    if (steps[otherIndex].isMove) moveCount += 1
    if (otherIndex === index) continue
    difficultySum += (holds[otherIndex] ?? steps[otherIndex]).difficulty
    if (otherIndex === index + 1) continue
    const distanceM = moveDistancesM[otherIndex]
    distanceSumM += distanceM
    if (distanceM > otherMaxM) otherMaxM = distanceM
  }
  const perDifficulty = GRADES_PER_DIFFICULTY / steps.length
  const perMoveM = GRADES_PER_MEAN_MOVE_M / moveCount
  const otherGrade =
    space.baseGrade + perDifficulty * difficultySum + perMoveM * distanceSumM
  return {
    otherError: otherGrade - targetGrade,
    otherMaxM,
    perDifficulty,
    perMoveM,
    perMaxMoveM: GRADES_PER_MAX_MOVE_M
  }
}
