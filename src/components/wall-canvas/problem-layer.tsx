import type { ReactElement } from 'react'

import type { ProblemHold } from '@/data/shared/problem'
import type { Hold } from '@/data/shared/wall'

import { DimmingLayer } from './dimming-layer'
import { HoldMarker } from './hold-marker'
import { HoldOutlines } from './hold-outlines'

interface ProblemLayerProps {
  problemHolds: ProblemHold[]
  holdsById: ReadonlyMap<string, Hold>
  /** Those that the problem uses are crossed out. */
  deletedHolds: Hold[]
  /** Drawn faintly under the markers. */
  outlinedHolds?: Hold[]
}

export function ProblemLayer({
  problemHolds,
  holdsById,
  deletedHolds,
  outlinedHolds
}: ProblemLayerProps): ReactElement {
  const markers = problemHolds.flatMap(({ holdId, role }) => {
    const hold = holdsById.get(holdId)
    return hold ? [{ hold, role }] : []
  })
  const missingHolds = deletedHolds.filter(hold =>
    problemHolds.some(({ holdId }) => holdId === hold.id)
  )

  return (
    <>
      <DimmingLayer brightHolds={markers.map(marker => marker.hold)} />
      {outlinedHolds && <HoldOutlines holds={outlinedHolds} />}
      {markers.map(({ hold, role }) => (
        <HoldMarker key={hold.id} hold={hold} kind={role} />
      ))}
      {missingHolds.map(hold => (
        <HoldMarker key={hold.id} hold={hold} kind="crossedOut" />
      ))}
    </>
  )
}
