import { interpolateValue } from './math'

const GAMMA = 2.2

/** Red, green and blue in linear light. */
export type Color = readonly [number, number, number]

/** Converts a 0xRRGGBB value to linear light. */
export function decodeColor(rgb: number): Color {
  const [red, green, blue] = [16, 8, 0].map(
    shift => (((rgb >> shift) & 0xff) / 0xff) ** GAMMA
  )
  return [red, green, blue]
}

/** Converts linear light to the range 0–255. */
export function encodeChannel(value: number): number {
  return 0xff * value ** (1 / GAMMA)
}

export function mixColors(from: Color, to: Color, ratio: number): Color {
  return [
    interpolateValue(from[0], to[0], ratio),
    interpolateValue(from[1], to[1], ratio),
    interpolateValue(from[2], to[2], ratio)
  ]
}

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor]
}

export const CHALK_COLOR = decodeColor(0xefeeea)
export const RUBBER_COLOR = decodeColor(0x2a2827)
