import type { HoldRole } from '@/data/shared/problem'

export const PHOTO_CORNER_RADIUS_PT = 12

/** Colours drawn over the photo. They are the same in the light and dark themes. */
export const WALL_COLORS = {
  dimming: 'rgba(0, 0, 0, 0.52)',
  outline: 'rgba(10, 10, 12, 0.9)',
  neutral: '#ffffff'
} as const

export interface MarkerStyle {
  color: string
  /** SVG path data around a unit circle at the origin. */
  path: string
  strokeWidth: number
}

function createRingPath(radius: number): string {
  const halfCircle = `A ${radius} ${radius} 0 0 1`
  return `M ${radius} 0 ${halfCircle} ${-radius} 0 ${halfCircle} ${radius} 0 Z`
}

function createDashedRingPath(dashCount: number): string {
  const formatPoint = (dashPosition: number): string => {
    const angle = (2 * Math.PI * dashPosition) / dashCount
    return `${Math.cos(angle).toFixed(4)} ${Math.sin(angle).toFixed(4)}`
  }
  return Array.from(
    { length: dashCount },
    (_, index) =>
      `M ${formatPoint(index)} A 1 1 0 0 1 ${formatPoint(index + 0.66)}`
  ).join(' ')
}

const RING_PATH = createRingPath(1)
const TAPE_MARKS_PATH = 'M -0.5 0.87 L -0.85 1.47 M 0.5 0.87 L 0.85 1.47'
const CROSS_PATH = 'M -0.7 -0.7 L 0.7 0.7 M -0.7 0.7 L 0.7 -0.7'

export type MarkerKind = HoldRole | 'selected' | 'highlighted' | 'crossedOut'

/** Each role differs in shape as well as colour, for colour-blind climbers. */
export const MARKER_STYLES: Record<MarkerKind, MarkerStyle> = {
  start: {
    color: '#22e06b',
    path: `${RING_PATH} ${TAPE_MARKS_PATH}`,
    strokeWidth: 3
  },
  hand: { color: '#38a8ff', path: RING_PATH, strokeWidth: 3 },
  foot: { color: '#ffe01a', path: createDashedRingPath(6), strokeWidth: 3 },
  end: {
    color: '#ff4545',
    path: `${RING_PATH} ${createRingPath(1.42)}`,
    strokeWidth: 2.4
  },
  selected: { color: WALL_COLORS.neutral, path: RING_PATH, strokeWidth: 3 },
  highlighted: {
    color: WALL_COLORS.neutral,
    path: createRingPath(1.65),
    strokeWidth: 1.6
  },
  crossedOut: {
    color: WALL_COLORS.neutral,
    path: `${RING_PATH} ${CROSS_PATH}`,
    strokeWidth: 1.6
  }
}
