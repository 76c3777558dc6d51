import type { ProblemSummary } from '@/data/shared/problem-list'

import { createListedProblem, type ListedProblem } from '../listed-problem'

/** Each problem is newer than the one before it. */
export function createProblems(...overridesList: Partial<ProblemSummary>[]) {
  return overridesList.map((overrides, index) =>
    createListedProblem({
      id: `problem-${index}`,
      name: `Problem ${index}`,
      grade: 4,
      source: 'manual',
      createdAt: index,
      ascentCount: 0,
      sendCount: 0,
      ...overrides
    })
  )
}

export function createNamedProblems(...names: string[]) {
  return createProblems(...names.map(name => ({ name })))
}

export function listNames(problems: ListedProblem[]) {
  return problems.map(problem => problem.name)
}
