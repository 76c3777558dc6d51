import sharp from 'sharp'

import type { Circle, Size } from '@/data/shared/wall'
import { getDetectionSize, type PixelImage } from '@/lib/detection/pixel-image'

export const PHOTO_SIZE: Size = { width: 1200, height: 900 }

export interface DrawnHold extends Circle {
  color: string
  /** The major axis is `1 + elongation` radii, the minor `1 − elongation`. */
  elongation?: number
  rotationDeg?: number
}

const PLYWOOD_COLOR = '#cfae7f'

const SVG_DEFINITIONS = `
  <filter id="grain" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency="0.004 0.07" numOctaves="3"/>
    <feColorMatrix values="0 0 0 0 0.15  0 0 0 0 0.06  0 0 0 0 0.01  0.9 0 0 0 -0.33"/>
  </filter>
  <filter id="blur" x="-0.5" y="-0.5" width="2" height="2"><feGaussianBlur stdDeviation="3"/></filter>
  <pattern id="bolt-holes" width="60" height="60" patternUnits="userSpaceOnUse">
    <circle cx="30" cy="30" r="2.5" fill="#332a20"/>
  </pattern>
  <linearGradient id="lighting" x2="0.3" y2="1">
    <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/>
  </linearGradient>
  <radialGradient id="chalk" cy="0.35" r="0.35">
    <stop stop-color="white" stop-opacity="0.4"/><stop offset="1" stop-color="white" stop-opacity="0"/>
  </radialGradient>`

function drawHold(hold: DrawnHold): string {
  const { color, elongation = 0, rotationDeg = 0 } = hold
  const radius = hold.radius * PHOTO_SIZE.width
  const shape = `rx="${radius * (1 + elongation)}" ry="${radius * (1 - elongation)}" transform="rotate(${rotationDeg})"`
  return `
    <g transform="translate(${hold.x * PHOTO_SIZE.width} ${hold.y * PHOTO_SIZE.height})">
      <g transform="translate(2 ${radius / 5})"><ellipse ${shape} opacity="0.4" filter="url(#blur)"/></g>
      <ellipse ${shape} fill="${color}"/>
      <ellipse ${shape} fill="url(#lighting)"/>
      <ellipse ${shape} fill="url(#chalk)"/>
      <circle r="3" fill="#333"/>
    </g>`
}

/** Returns an SVG of a wall with grain, bolt holes, shadows and uneven light. */
export function drawWallPhoto(
  holds: DrawnHold[],
  wallColor = PLYWOOD_COLOR
): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}">
      <defs>${SVG_DEFINITIONS}</defs>
      <rect width="100%" height="100%" fill="${wallColor}"/>
      <rect width="100%" height="100%" filter="url(#grain)"/>
      <rect width="100%" height="100%" fill="url(#bolt-holes)"/>
      ${holds.map(drawHold).join('')}
      <rect width="100%" height="100%" fill="url(#lighting)"/>
    </svg>`)
}

/** Decodes an image file or buffer, upright and at the detection size. */
export async function decodePhoto(
  source: string | Buffer
): Promise<PixelImage> {
  const photo = sharp(source, { autoOrient: true })
  const size = getDetectionSize((await photo.metadata()).autoOrient)
  const pixels = await photo
    .resize({ ...size, fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
  return { ...size, pixels }
}
