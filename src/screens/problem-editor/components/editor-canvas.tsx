import { Fragment, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { HoldMarker } from '@/components/wall-canvas/hold-marker'
import { PolylineLayer } from '@/components/wall-canvas/polyline-layer'
import { ProblemLayer } from '@/components/wall-canvas/problem-layer'
import type { CanvasTouch } from '@/components/wall-canvas/use-canvas-gesture'
import { useLabelFont } from '@/components/wall-canvas/use-label-font'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { moveNumbersSetting } from '@/data/client/settings/generation-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { resolveHolds } from '@/lib/geometry/wall-layout'
import { t } from '@/lib/i18n'

import { BADGE_FONT_SIZE_PT, LabelBadge } from './label-badge'
import { getMoveNumbers } from '../lib/move-numbers'
import type { EditorProps } from '../lib/use-editor'

function MoveNumbersLayer({ editor }: EditorProps): ReactElement[] | null {
  const font = useLabelFont(BADGE_FONT_SIZE_PT)
  const { moves } = editor.measurements
  const moveNumbers = getMoveNumbers(moves, editor.values.holds)
  return (
    font &&
    moves.map(({ to }, index) => (
      <LabelBadge
        key={to.id}
        anchor={to}
        text={String(moveNumbers[index])}
        font={font}
      />
    ))
  )
}

function ReachHintsLayer({ editor }: EditorProps): ReactElement[] {
  return editor.movesBeyondReach.map(({ from, to }) => (
    <PolylineLayer key={to.id} isDashed points={[from, to]} width={2.5} />
  ))
}

/** Crosses out each hold that Easier or Harder replaced, and links it to its replacement. */
function ReplacementsLayer({ editor }: EditorProps): ReactElement[] {
  const { holdsById } = editor.wallData.layout
  return editor.replacements.flatMap(({ oldHoldId, newHoldId }) => {
    const oldHold = holdsById.get(oldHoldId)
    const newHold = holdsById.get(newHoldId)
    if (!oldHold || !newHold) return []
    return (
      <Fragment key={oldHoldId}>
        <PolylineLayer points={[oldHold, newHold]} width={1.5} />
        <HoldMarker hold={oldHold} kind="crossedOut" />
        <HoldMarker hold={newHold} kind="highlighted" />
      </Fragment>
    )
  })
}

export interface HoldPickerProps extends EditorProps {
  onTapHold: (holdId: string) => void
}

export function EditorCanvas({
  editor,
  onTapHold
}: HoldPickerProps): ReactElement {
  const { wall, holds, deletedHolds, layout } = editor.wallData
  const [areMoveNumbersVisible] = useSetting(moveNumbersSetting)

  function handleTap({ imagePoint, imageSize }: CanvasTouch): void {
    // A tap that only closes the keyboard must not change a hold.
    if (Keyboard.isVisible()) return Keyboard.dismiss()
    const tappableHolds = [...holds, ...editor.missingHolds]
    const hold = findHoldAtPoint(tappableHolds, imagePoint, imageSize)
    if (hold) onTapHold(hold.id)
  }

  return (
    <WallCanvas
      photo={wall}
      holds={[...holds, ...deletedHolds]}
      accessibilityLabel={t('editor.canvasLabel')}
      focus={{
        key: editor.problemId,
        holds: resolveHolds(layout.holdsById, editor.values.holds)
      }}
      onTap={handleTap}
    >
      <ProblemLayer
        problemHolds={editor.values.holds}
        holdsById={layout.holdsById}
        deletedHolds={deletedHolds}
        outlinedHolds={holds}
      />
      <ReachHintsLayer editor={editor} />
      <ReplacementsLayer editor={editor} />
      {areMoveNumbersVisible && <MoveNumbersLayer editor={editor} />}
    </WallCanvas>
  )
}
