import {
  FULL_IMAGE_CORNERS,
  FULL_IMAGE_RECT,
  type Point
} from '@/data/shared/wall'

import {
  createFraming,
  type Framing,
  getCroppedCorners,
  recropHolds
} from '../framing'
import { type FramingHandle, listHandles, moveHandle } from '../framing-handles'

const FULL_FRAMING = { crop: FULL_IMAGE_RECT, corners: FULL_IMAGE_CORNERS }
const RIGHT_HALF = { x: 0.5, y: 0, width: 0.5, height: 1 }

function dragHandle(
  framing: Framing,
  name: FramingHandle['name'],
  point: Point
) {
  const handle = listHandles(framing).find(item => item.name === name)!
  return moveHandle(framing, handle, point)
}

describe('moveHandle', () => {
  it('keeps untouched corners at the corners of the crop', () => {
    const framing = dragHandle(FULL_FRAMING, 'left', { x: 0.5, y: 0.4 })

    expect(framing.crop).toEqual(RIGHT_HALF)
    expect(getCroppedCorners(framing)).toEqual(FULL_IMAGE_CORNERS)
  })

  it('moves the corners on an edge back out with it', () => {
    const cropped = createFraming(RIGHT_HALF, FULL_IMAGE_CORNERS)

    expect(dragHandle(cropped, 'left', { x: 0, y: 0.5 })).toEqual(FULL_FRAMING)
  })

  it('leaves a marked corner on its pixel when the crop changes', () => {
    const marked = dragHandle(FULL_FRAMING, 'topLeft', { x: 0.3, y: 0.1 })

    const { corners } = dragHandle(marked, 'left', { x: 0.2, y: 0.5 })

    expect(corners.topLeft).toEqual({ x: 0.3, y: 0.1 })
  })

  it('grows the crop around a corner that is dragged out of it', () => {
    const cropped = createFraming(RIGHT_HALF, FULL_IMAGE_CORNERS)

    const { crop } = dragHandle(cropped, 'topLeft', { x: 0.25, y: 0 })

    expect(crop).toEqual({ x: 0.25, y: 0, width: 0.75, height: 1 })
  })

  it('stops a handle at the edge of the photo', () => {
    expect(dragHandle(FULL_FRAMING, 'topLeft', { x: -1, y: -1 })).toEqual(
      FULL_FRAMING
    )
  })

  it('stops an edge before it meets the opposite edge', () => {
    const { crop } = dragHandle(FULL_FRAMING, 'bottom', { x: 0.5, y: 0 })

    expect(crop.height).toBe(0.1)
  })
})

describe('recropHolds', () => {
  it('keeps a hold on the same pixels, at the same size', () => {
    const holds = [{ x: 0.75, y: 0.5, radius: 0.02 }]

    expect(recropHolds(holds, FULL_IMAGE_RECT, RIGHT_HALF)).toEqual([
      { x: 0.5, y: 0.5, radius: 0.04 }
    ])
  })

  it('drops a hold outside the new crop', () => {
    const holds = [{ x: 0.25, y: 0.5, radius: 0.02 }]

    expect(recropHolds(holds, FULL_IMAGE_RECT, RIGHT_HALF)).toEqual([])
  })

  it('keeps a hold on the edge of an unchanged crop', () => {
    const crop = { x: 0.1, y: 0.1, width: 0.2, height: 0.2 }

    expect(
      recropHolds([{ x: 1, y: 1, radius: 0.02 }], crop, crop)
    ).toHaveLength(1)
  })
})
