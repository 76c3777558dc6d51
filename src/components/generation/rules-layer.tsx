import type { ReactElement } from 'react'

import type { GenRule } from '@/data/shared/gen-rule'
import type { Hold } from '@/data/shared/wall'
import { resolveHolds } from '@/lib/geometry/wall-layout'
import { filterRules, findRule } from '@/lib/problem/rules'

import { HoldMarker } from '../wall-canvas/hold-marker'
import { PolylineLayer } from '../wall-canvas/polyline-layer'
import { ProblemLayer } from '../wall-canvas/problem-layer'

export const PATH_WIDTH_PT = 4

interface RulesLayerProps {
  rules: GenRule[]
  holdsById: ReadonlyMap<string, Hold>
  outlinedHolds?: Hold[]
}

/** Draws the forced holds, the excluded holds and the path. */
export function RulesLayer({
  rules,
  holdsById,
  outlinedHolds
}: RulesLayerProps): ReactElement {
  const pathRule = findRule(rules, 'path')
  const forcedHolds = filterRules(rules, 'forceHold').map(({ payload }) => ({
    holdId: payload.holdId,
    role: payload.role ?? ('hand' as const)
  }))
  const excludedHolds = resolveHolds(
    holdsById,
    filterRules(rules, 'excludeHold').map(rule => rule.payload)
  )

  return (
    <>
      <ProblemLayer
        problemHolds={forcedHolds}
        holdsById={holdsById}
        deletedHolds={[]}
        outlinedHolds={outlinedHolds}
      />
      {excludedHolds.map(hold => (
        <HoldMarker key={hold.id} hold={hold} kind="crossedOut" />
      ))}
      {pathRule && (
        <PolylineLayer points={pathRule.payload.points} width={PATH_WIDTH_PT} />
      )}
    </>
  )
}
