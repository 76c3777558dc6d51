import { MAX_HOLD_RADIUS } from '@/data/shared/limits'

import { getDetectionSize, normalizeRadius } from '../pixel-image'

describe('getDetectionSize', () => {
  it('scales a photo to about 300,000 pixels', () => {
    expect(getDetectionSize({ width: 2560, height: 1920 })).toEqual({
      width: 632,
      height: 474
    })
  })

  it('gives a panorama the same pixel count', () => {
    expect(getDetectionSize({ width: 2000, height: 600 })).toEqual({
      width: 1000,
      height: 300
    })
  })
})

describe('normalizeRadius', () => {
  it('limits the radius on a very narrow image', () => {
    expect(normalizeRadius(60, { width: 100, height: 3000 })).toBe(
      MAX_HOLD_RADIUS
    )
  })
})
