import type { WallPanelProps } from './wall-panel'

/** The faces of each wall shape, back to front, in a 64 × 64 view box. */
export const WALL_SHAPES = {
  vertical: [
    {
      vertices: [
        [13, 4],
        [51, 8],
        [51, 57],
        [13, 61]
      ]
    }
  ],
  overhang: [
    {
      vertices: [
        [22, 4],
        [61, 9],
        [41, 57],
        [4, 61]
      ]
    }
  ],
  kickboard: [
    {
      vertices: [
        [5, 49],
        [41, 46],
        [41, 58],
        [5, 61]
      ],
      holdCount: 2,
      isShaded: true
    },
    {
      vertices: [
        [23, 4],
        [61, 9],
        [41, 46],
        [5, 49]
      ],
      holdCount: 7
    }
  ],
  corner: [
    {
      vertices: [
        [5, 4],
        [32, 11],
        [32, 53],
        [5, 61]
      ],
      holdCount: 5,
      isShaded: true
    },
    {
      vertices: [
        [32, 11],
        [59, 4],
        [59, 61],
        [32, 53]
      ],
      holdCount: 5
    }
  ],
  roof: [
    {
      vertices: [
        [4, 22],
        [38, 24],
        [38, 58],
        [4, 61]
      ],
      holdCount: 5
    },
    {
      vertices: [
        [26, 5],
        [62, 9],
        [38, 24],
        [4, 22]
      ],
      holdCount: 2,
      isShaded: true
    }
  ],
  manyAngles: [
    {
      vertices: [
        [12, 42],
        [44, 41],
        [49, 58],
        [16, 61]
      ],
      holdCount: 2
    },
    {
      vertices: [
        [25, 22],
        [58, 24],
        [44, 41],
        [12, 42]
      ],
      holdCount: 2,
      isShaded: true
    },
    {
      vertices: [
        [14, 4],
        [47, 7],
        [58, 24],
        [25, 22]
      ],
      holdCount: 2
    }
  ]
} satisfies Record<string, WallPanelProps[]>

export type WallShape = keyof typeof WALL_SHAPES
