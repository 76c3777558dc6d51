import { randomUUID } from 'expo-crypto'
import { type ReactElement, useEffect } from 'react'
import { useSharedValue } from 'react-native-reanimated'

import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import type { Circle, Hold, Point, Rect, WallPhoto } from '@/data/shared/wall'
import { fitHoldRadius } from '@/lib/detection/fit-hold-radius'
import type { PixelImage } from '@/lib/detection/pixel-image'
import { isPointInsideRect } from '@/lib/geometry/framing'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import {
  FALLBACK_HOLD_RADIUS,
  findTouchedHold
} from '@/lib/hold-editor/hold-geometry'
import { t } from '@/lib/i18n'

import type { HoldEditorModel } from './use-hold-editor'
import { showHoldLimitToast } from './use-hold-suggestion'
import { useReshapeGestures } from './use-reshape-gestures'
import { useSweepGesture } from './use-sweep-gesture'
import { playSelectionHaptic } from '../haptics'
import { RatingLayer } from '../wall-canvas/rating-layer'
import type { CanvasTouch } from '../wall-canvas/use-canvas-gesture'
import { WallCanvas } from '../wall-canvas/wall-canvas'

interface HoldCanvasProps {
  editor: HoldEditorModel
  photo: WallPhoto
  pixels: PixelImage | null
  bounds: Rect
  /** Leaves only panning and zooming. */
  isReadOnly: boolean
}

/** The canvas fits these instead of the holds, so that no edit moves the wall. */
function listBoundsCorners({ x, y, width, height }: Rect): Circle[] {
  return [
    { x, y, radius: 0 },
    { x: x + width, y: y + height, radius: 0 }
  ]
}

export function HoldCanvas({
  editor,
  photo,
  pixels,
  bounds,
  isReadOnly
}: HoldCanvasProps): ReactElement {
  const { state, holds, selectedHold, dispatch } = editor
  const highlightedHolds = useSharedValue<Hold[]>([])
  const reshapeGestures = useReshapeGestures(editor, highlightedHolds, bounds)
  const sweepGesture = useSweepGesture(editor, highlightedHolds)

  useEffect(
    () => highlightedHolds.set(selectedHold ? [selectedHold] : []),
    [highlightedHolds, selectedHold]
  )

  function addHold(point: Point): void {
    if (holds.length >= MAX_HOLD_COUNT) return showHoldLimitToast()
    const radius = pixels ? fitHoldRadius(pixels, point) : FALLBACK_HOLD_RADIUS
    dispatch({
      type: 'addHold',
      hold: { id: randomUUID(), ...point, radius }
    })
  }

  function selectOrAddHold({ imagePoint, imageSize }: CanvasTouch): void {
    playSelectionHaptic()
    const hold = findTouchedHold(holds, imagePoint, imageSize)
    if (!hold && isPointInsideRect(imagePoint, bounds))
      return addHold(imagePoint)
    const holdId = hold && hold !== selectedHold ? hold.id : null
    dispatch({ type: 'selectHold', holdId })
  }

  function applyTool({ imagePoint, imageSize }: CanvasTouch): void {
    // With the usual tolerance, a second tap would erase a neighbour.
    const findHold = state.tool === 'erase' ? findTouchedHold : findHoldAtPoint
    const hold = findHold(holds, imagePoint, imageSize)
    if (!hold) return
    playSelectionHaptic()
    dispatch({ type: 'applyTool', holdIds: [hold.id] })
  }

  const gestures =
    state.tool === 'mark'
      ? { ...reshapeGestures, onTap: selectOrAddHold }
      : { ...sweepGesture, onTap: applyTool }

  return (
    <WallCanvas
      photo={photo}
      holds={listBoundsCorners(bounds)}
      accessibilityLabel={t('holdEditor.canvas')}
      {...(!isReadOnly && gestures)}
    >
      <RatingLayer
        holds={holds}
        highlightedHolds={highlightedHolds}
        hiddenHoldId={state.selectedHoldId}
      />
    </WallCanvas>
  )
}
