import type { Locator, Page } from '@playwright/test'
import { setTimeout } from 'node:timers/promises'
import sharp from 'sharp'

import type { Point, Rect } from '@/data/shared/wall'

const STEPS_PER_SEGMENT = 8
const PINCH_START_RADIUS_PX = 20
/** Chromium turns a release in motion into a fling, which consumes the next tap. */
const RELEASE_DELAY_MS = 100
const COLOR_TOLERANCE = 24

/** Touches the visible wall canvas. Points are fractions of the photo, at the current zoom. */
export class CanvasDriver {
  readonly locator: Locator

  constructor(private readonly page: Page) {
    this.locator = page
      .getByTestId('wall-canvas')
      .filter({ visible: true })
      .last()
  }

  /** Returns the zoomed photo's position on the page. */
  async getPhotoRect(): Promise<Rect> {
    return (await this.locator.getByTestId('wall-photo').boundingBox())!
  }

  async tapPoint(imagePoint: Point, tapCount = 1): Promise<void> {
    const [{ x, y }] = await this.convertToPagePoints([imagePoint])
    for (let index = 0; index < tapCount; index += 1) {
      await this.page.touchscreen.tap(x, y)
    }
  }

  async dragThroughPoints(imagePoints: Point[]): Promise<void> {
    const pagePoints = await this.convertToPagePoints(imagePoints)
    await this.moveFingers(pagePoints.map(point => [point]))
  }

  async pinchAtPoint(imagePoint: Point, scale: number): Promise<void> {
    const [{ x, y }] = await this.convertToPagePoints([imagePoint])
    await this.moveFingers(
      [PINCH_START_RADIUS_PX, PINCH_START_RADIUS_PX * scale].map(radius => [
        { x: x - radius, y },
        { x: x + radius, y }
      ])
    )
  }

  /** Counts the drawn pixels that match a #rrggbb colour. */
  async countPixels(hexColor: string): Promise<number> {
    const channels = Buffer.from(hexColor.slice(1), 'hex')
    const pixels = await sharp(await this.locator.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer()
    let pixelCount = 0
    for (let offset = 0; offset < pixels.length; offset += 3) {
      const isMatch = channels.every(
        (value, index) =>
          Math.abs(pixels[offset + index] - value) <= COLOR_TOLERANCE
      )
      if (isMatch) pixelCount += 1
    }
    return pixelCount
  }

  private async convertToPagePoints(imagePoints: Point[]): Promise<Point[]> {
    // Waits until no closing sheet or menu covers the canvas.
    await this.locator.hover({ trial: true })
    const { x, y, width, height } = await this.getPhotoRect()
    return imagePoints.map(point => ({
      x: x + point.x * width,
      y: y + point.y * height
    }))
  }

  /** Each keyframe has one page point per finger. */
  private async moveFingers(keyframes: Point[][]): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page)
    const dispatchTouch = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      points: Point[]
    ): Promise<unknown> =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id }))
      })

    await dispatchTouch('touchStart', keyframes[0])
    for (const [index, targets] of keyframes.slice(1).entries()) {
      for (let step = 1; step <= STEPS_PER_SEGMENT; step += 1) {
        const fraction = step / STEPS_PER_SEGMENT
        await dispatchTouch(
          'touchMove',
          keyframes[index].map(({ x, y }, fingerIndex) => ({
            x: x + (targets[fingerIndex].x - x) * fraction,
            y: y + (targets[fingerIndex].y - y) * fraction
          }))
        )
      }
    }
    await setTimeout(RELEASE_DELAY_MS)
    await dispatchTouch('touchEnd', [])
    await session.detach()
  }
}
