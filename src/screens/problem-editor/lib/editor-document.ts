import { MAX_NAME_LENGTH, MIN_GRADE } from '@/data/shared/limits'
import type { ProblemHold, ProblemValues } from '@/data/shared/problem'
import type { GradeAdjustment } from '@/lib/generation/adjust-grade'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import {
  type ProblemError,
  validateProblem
} from '@/lib/problem/validate-problem'

/** One undo step of the editor. */
export interface EditorDocument {
  /** The id that Save writes to. A problem with this id may not exist yet. */
  problemId: string
  values: ProblemValues
  isNameTyped: boolean
  /** False for an untouched result of the generator. */
  hasManualEdits: boolean
  /** What Easier or Harder changed in this step. */
  replacements: GradeAdjustment['replacements']
}

export type SaveStatus = 'new' | 'edited' | 'saved'
export type EditorError = ProblemError | 'NO_NAME' | 'NAME_TOO_LONG'

export function createDocument(
  problemId: string,
  values: ProblemValues
): EditorDocument {
  return {
    problemId,
    values,
    isNameTyped: false,
    hasManualEdits: false,
    replacements: []
  }
}

export function createEmptyValues(name: string): ProblemValues {
  return {
    name,
    grade: MIN_GRADE,
    isGradeManual: false,
    source: 'manual',
    genParams: null,
    holds: [],
    rules: [],
    tagIds: []
  }
}

export function omitRemovedHolds(
  layout: WallLayout,
  holds: ProblemHold[]
): ProblemHold[] {
  return holds.filter(({ holdId }) => layout.holdsById.has(holdId))
}

function serializeHolds(holds: ProblemHold[]): string {
  return holds
    .map(({ holdId, role }) => `${holdId}:${role}`)
    .sort()
    .join()
}

export function hasSameHolds(
  first: ProblemValues,
  second: ProblemValues
): boolean {
  return serializeHolds(first.holds) === serializeHolds(second.holds)
}

/** Covers the values that the editor can change, ignoring the order of each list. */
function serializeValues(values: ProblemValues): string {
  return JSON.stringify([
    values.name.trim(),
    values.grade,
    values.isGradeManual,
    serializeHolds(values.holds),
    values.rules.map(rule => JSON.stringify(rule)).sort(),
    [...values.tagIds].sort()
  ])
}

export function getSaveStatus(
  values: ProblemValues,
  savedValues: ProblemValues | null
): SaveStatus {
  if (!savedValues) return 'new'
  return serializeValues(values) === serializeValues(savedValues)
    ? 'saved'
    : 'edited'
}

export function validateValues(
  layout: WallLayout,
  values: ProblemValues
): EditorError[] {
  const errors: EditorError[] = validateProblem(layout, values.holds)
  const nameLength = values.name.trim().length
  if (nameLength === 0) errors.push('NO_NAME')
  if (nameLength > MAX_NAME_LENGTH) errors.push('NAME_TOO_LONG')
  return errors
}
