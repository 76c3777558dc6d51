import type { PortableWall } from '@/data/shared/portable-wall'

export const WALL: Omit<PortableWall, 'holds'> = {
  name: 'Example wall',
  type: 'spray',
  heightM: 3.2,
  widthM: 2.4,
  angleDeg: 30,
  imageW: 1536,
  imageH: 2048,
  // The top of an overhang is nearer to the camera, so it appears wider.
  corners: {
    topLeft: { x: 0.004, y: 0.006 },
    topRight: { x: 0.996, y: 0.009 },
    bottomRight: { x: 0.958, y: 0.968 },
    bottomLeft: { x: 0.04, y: 0.967 }
  }
}

/** Part of `WALL.heightM`. */
export const KICKBOARD_HEIGHT_M = 0.3
