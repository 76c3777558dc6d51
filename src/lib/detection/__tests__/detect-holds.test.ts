import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import { type Circle, FULL_IMAGE_CORNERS } from '@/data/shared/wall'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import { decodePhoto, drawWallPhoto } from '@/test/wall-photo'

import { detectHolds } from '../detect-holds'
import type { PixelImage } from '../pixel-image'
import type { DetectionOptions } from '../select-circles'

const DEFAULT_OPTIONS = { corners: FULL_IMAGE_CORNERS, existingCircles: [] }

const smallHold = { x: 0.2, y: 0.8, radius: 0.01, color: 'green' }
const mediumHold = { x: 0.5, y: 0.2, radius: 0.03, color: 'red' }
const largeHold = { x: 0.8, y: 0.5, radius: 0.07, color: 'blue' }
const holds = [smallHold, mediumHold, largeHold]

function detectLeftToRight(
  image: PixelImage,
  options?: Partial<DetectionOptions>
) {
  const task = detectHolds(image, { ...DEFAULT_OPTIONS, ...options })
  return runToCompletion(task).sort((first, second) => first.x - second.x)
}

function matchCircles(circles: Circle[]) {
  return circles.map(({ x, y, radius }) => ({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    radius: expect.closeTo(radius)
  }))
}

describe('detectHolds', () => {
  let image: PixelImage

  beforeAll(async () => {
    image = await decodePhoto(drawWallPhoto(holds))
  })

  it('finds the centre and radius of small and large holds', () => {
    expect(detectLeftToRight(image)).toEqual(matchCircles(holds))
  })

  it('ignores wood grain and bolt holes', async () => {
    const bareWall = await decodePhoto(drawWallPhoto([]))

    expect(detectLeftToRight(bareWall)).toEqual([])
  })

  it('finds nothing in a black image', () => {
    const pixels = new Uint8Array(image.pixels.length)

    expect(detectLeftToRight({ ...image, pixels })).toEqual([])
  })

  it.each([
    ['different colours', 'blue'],
    ['the same colour', 'red']
  ])('separates touching holds of %s', async (_, color) => {
    const pair = [mediumHold, { ...mediumHold, x: 0.56, color }]
    const photo = await decodePhoto(drawWallPhoto(pair))

    expect(detectLeftToRight(photo)).toEqual(matchCircles(pair))
  })

  it.each([
    ['a pale wooden hold on plywood', '#ecd9b4', undefined],
    ['a dark wooden hold on plywood', '#8a5a33', undefined],
    ['a grey hold on a black wall', 'grey', '#222'],
    ['a grey hold on a white wall', 'grey', 'white']
  ])('finds %s', async (_, color, wallColor) => {
    const photo = await decodePhoto(
      drawWallPhoto([{ ...mediumHold, color }], wallColor)
    )

    expect(detectLeftToRight(photo)).toEqual(matchCircles([mediumHold]))
  })

  it('finds a low-contrast hold in an underexposed photo', async () => {
    const photo = await decodePhoto(
      drawWallPhoto([{ ...mediumHold, color: '#ecd9b4' }])
    )
    const pixels = photo.pixels.map(byte => byte * 0.4)

    expect(detectLeftToRight({ ...photo, pixels })).toEqual(
      matchCircles([mediumHold])
    )
  })

  it('omits a hold outside the corners', () => {
    const corners = { ...FULL_IMAGE_CORNERS, bottomLeft: { x: 0.4, y: 1 } }

    expect(detectLeftToRight(image, { corners })).toEqual(
      matchCircles([mediumHold, largeHold])
    )
  })

  it('omits a hold with a small marker off its centre', () => {
    const existingCircles = [{ x: 0.8, y: 0.58, radius: 0.01 }]

    expect(detectLeftToRight(image, { existingCircles })).toEqual(
      matchCircles([smallHold, mediumHold])
    )
  })

  it('stops at the hold limit of a wall', () => {
    const existingCircles = Array(MAX_HOLD_COUNT - 1).fill(smallHold)

    expect(detectLeftToRight(image, { existingCircles })).toHaveLength(1)
  })

  describe('progress', () => {
    let values: number[]

    beforeAll(() => {
      values = [...detectHolds(image, DEFAULT_OPTIONS)]
    })

    it('never decreases', () => {
      expect(
        values.filter((value, index) => value < values[index - 1])
      ).toEqual([])
    })

    it('runs from 0 to about 1', () => {
      expect([values[0], values.at(-1)]).toEqual([0, expect.closeTo(1, 1)])
    })
  })
})
