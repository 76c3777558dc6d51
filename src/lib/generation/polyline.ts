import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'

export function getPolylineLength(points: Point[]): number {
  let length = 0
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index])
  }
  return length
}

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction
  }
}

/** Returns `segmentCount + 1` points at equal distances along at least two `points`. */
export function resamplePolyline(
  points: Point[],
  segmentCount: number
): Point[] {
  const spacing = getPolylineLength(points) / segmentCount
  const samples = [points[0]]
  let index = 1
  let offset = spacing
  while (samples.length <= segmentCount) {
    const length = getDistance(points[index - 1], points[index])
    if (offset > length && index < points.length - 1) {
      offset -= length
      index += 1
    } else {
      const fraction = offset < length ? offset / length : 1
      samples.push(
        interpolatePoints(points[index - 1], points[index], fraction)
      )
      offset += spacing
    }
  }
  return samples
}

export function findNearestIndex(points: Point[], target: Point): number {
  const distances = points.map(point => getDistance(point, target))
  return distances.indexOf(Math.min(...distances))
}

export function getNearestDistance(points: Point[], target: Point): number {
  return getDistance(points[findNearestIndex(points, target)], target)
}
