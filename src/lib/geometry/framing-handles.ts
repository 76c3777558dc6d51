import {
  type Circle,
  type Corners,
  FULL_IMAGE_RECT,
  type Point,
  type Rect
} from '@/data/shared/wall'

import { clampToRect, type Framing, mapCorners } from './framing'

/** Fractions of the photo's side. */
const MIN_CROP_SIDE = 0.1
const ON_EDGE_TOLERANCE = 1e-6

const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft'
] as const

type EdgeName = 'left' | 'top' | 'right' | 'bottom'
type Edges = Record<EdgeName, number>

/** A wall corner or the midpoint of a crop edge, as a circle for the hit test. */
export type FramingHandle = Circle &
  ({ kind: 'corner'; name: keyof Corners } | { kind: 'edge'; name: EdgeName })

function getEdges({ x, y, width, height }: Rect): Edges {
  'worklet'
  return { left: x, top: y, right: x + width, bottom: y + height }
}

function createRect({ left, top, right, bottom }: Edges): Rect {
  'worklet'
  return { x: left, y: top, width: right - left, height: bottom - top }
}

export function isVerticalEdge(name: EdgeName): boolean {
  'worklet'
  return name === 'left' || name === 'right'
}

export function listHandles({ crop, corners }: Framing): FramingHandle[] {
  'worklet'
  const edges = getEdges(crop)
  const center = { x: crop.x + crop.width / 2, y: crop.y + crop.height / 2 }
  const edgeNames = ['left', 'top', 'right', 'bottom'] as const
  return [
    ...CORNER_NAMES.map((name): FramingHandle => ({
      kind: 'corner',
      name,
      radius: 0,
      ...corners[name]
    })),
    ...edgeNames.map((name): FramingHandle => ({
      kind: 'edge',
      name,
      radius: 0,
      x: isVerticalEdge(name) ? edges[name] : center.x,
      y: isVerticalEdge(name) ? center.y : edges[name]
    }))
  ]
}

/** The crop grows to contain the corner. */
function moveCorner(
  { crop, corners }: Framing,
  name: keyof Corners,
  point: Point
): Framing {
  'worklet'
  const { left, top, right, bottom } = getEdges(crop)
  return {
    corners: { ...corners, [name]: point },
    crop: createRect({
      left: Math.min(left, point.x),
      top: Math.min(top, point.y),
      right: Math.max(right, point.x),
      bottom: Math.max(bottom, point.y)
    })
  }
}

/** Corners on the edge follow it, and the others stay inside the crop. */
function moveEdge(framing: Framing, name: EdgeName, point: Point): Framing {
  'worklet'
  const edges = getEdges(framing.crop)
  const position = {
    left: Math.min(point.x, edges.right - MIN_CROP_SIDE),
    top: Math.min(point.y, edges.bottom - MIN_CROP_SIDE),
    right: Math.max(point.x, edges.left + MIN_CROP_SIDE),
    bottom: Math.max(point.y, edges.top + MIN_CROP_SIDE)
  }[name]
  const axis = isVerticalEdge(name) ? 'x' : 'y'
  const crop = createRect({ ...edges, [name]: position })
  const corners = mapCorners(framing.corners, corner =>
    Math.abs(corner[axis] - edges[name]) < ON_EDGE_TOLERANCE
      ? { ...corner, [axis]: position }
      : clampToRect(corner, crop)
  )
  return { crop, corners }
}

/** Moves `handle` to `point`, or to the nearest point of the photo. */
export function moveHandle(
  framing: Framing,
  handle: FramingHandle,
  point: Point
): Framing {
  'worklet'
  const target = clampToRect(point, FULL_IMAGE_RECT)
  return handle.kind === 'corner'
    ? moveCorner(framing, handle.name, target)
    : moveEdge(framing, handle.name, target)
}
