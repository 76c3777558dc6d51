import { Picture } from '@shopify/react-native-skia'
import { type ReactElement, useState } from 'react'
import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Hold } from '@/data/shared/wall'

import { adjustLengthForZoom, useCanvas } from './canvas-context'
import { createRatingPicture, type RatingPictureStyle } from './rating-picture'
import { useLabelFont } from './use-label-font'

const BADGE_RADIUS_PT = 6
/** Keeps badges from hiding a crowded wall. A fraction of the mean hold spacing. */
const MAX_BADGE_RADIUS_RATIO = 0.17
const FONT_SIZE_RATIO = 1.55
/** The markers are recorded again each time the zoom changes by this factor. */
const ZOOM_STEP = 1.6

function useSteppedZoomScale(): number {
  const { zoomScale } = useCanvas()
  const [stepIndex, setStepIndex] = useState(0)
  useAnimatedReaction(
    () => Math.round(Math.log(zoomScale.get()) / Math.log(ZOOM_STEP)),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setStepIndex, index)
    }
  )
  return ZOOM_STEP ** stepIndex
}

function usePictureStyle(holdCount: number): RatingPictureStyle {
  const { imageSize } = useCanvas()
  const zoomScale = useSteppedZoomScale()
  const spacing = Math.sqrt((imageSize.width * imageSize.height) / holdCount)
  const badgeRadius = Math.min(
    adjustLengthForZoom(BADGE_RADIUS_PT, zoomScale),
    MAX_BADGE_RADIUS_RATIO * spacing
  )
  const font = useLabelFont(FONT_SIZE_RATIO * badgeRadius)
  return { imageSize, badgeRadius, font }
}

interface RatingLayerProps {
  holds: Hold[]
  /** Drawn on top. A gesture updates them on the UI thread, without a React render. */
  highlightedHolds?: SharedValue<Hold[]>
  /** One of `holds` that `highlightedHolds` draws instead. */
  hiddenHoldId?: string | null
}

/** Hold markers that show their rating as a colour and a number. */
export function RatingLayer({
  holds,
  highlightedHolds,
  hiddenHoldId
}: RatingLayerProps): ReactElement {
  const style = usePictureStyle(holds.length)
  const visibleHolds = holds.filter(hold => hold.id !== hiddenHoldId)
  const highlightPicture = useDerivedValue(() =>
    createRatingPicture(highlightedHolds?.get() ?? [], style, true)
  )
  return (
    <>
      <Picture picture={createRatingPicture(visibleHolds, style, false)} />
      <Picture picture={highlightPicture} />
    </>
  )
}
