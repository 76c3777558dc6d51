// Draws the example wall and lists its holds. Run: npm run render:wall
import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'

import { portableWallSchema } from '@/data/shared/portable-wall'
import type { Hold } from '@/data/shared/wall'
import { createRandom } from '@/lib/random/seeded-random'

import { getBackgroundTexel } from './background'
import { paintPanelScrews, paintTNuts } from './fasteners'
import { createLayout, type PlacedHold } from './layout'
import { shadeSurface } from './lighting'
import { paintHold } from './paint-hold'
import {
  COLUMN_COUNT,
  createSurface,
  projectToImage,
  ROW_COUNT
} from './surface'
import { WALL } from './wall'
import { paintChalk, paintScuffs } from './wear'

const OUTPUT_DIRECTORY = 'assets/example-wall'
/** Separate seeds, so that a change of appearance leaves wall.json unchanged. */
const LAYOUT_SEED = 2
const APPEARANCE_SEED = 3
const JPEG_QUALITY = 90
const DECIMAL_COUNT = 4
const MARKER_PADDING_M = 0.004

function roundCoordinate(value: number): number {
  return Number(value.toFixed(DECIMAL_COUNT))
}

function createMarker(
  { kind, centerM, radiusM }: PlacedHold,
  index: number
): Hold {
  const center = projectToImage(centerM)
  const edge = projectToImage({
    x: centerM.x + radiusM + MARKER_PADDING_M,
    y: centerM.y
  })
  return {
    id: String(index + 1),
    x: roundCoordinate(center.x),
    y: roundCoordinate(center.y),
    radius: roundCoordinate(edge.x - center.x),
    difficulty: kind.difficulty,
    defaultType: kind.isFoot ? 'foot' : null
  }
}

async function writeWall(holds: PlacedHold[]): Promise<void> {
  const wall = portableWallSchema.parse({
    ...WALL,
    holds: holds.map(createMarker)
  })
  await writeFile(
    `${OUTPUT_DIRECTORY}/wall.json`,
    `${JSON.stringify(wall, null, 2)}\n`
  )
}

async function writePhoto(holds: PlacedHold[]): Promise<void> {
  const random = createRandom(APPEARANCE_SEED)
  const surface = createSurface(getBackgroundTexel)
  for (const hold of holds) paintChalk(surface, hold, random)
  for (const hold of holds) paintScuffs(surface, hold, random)
  paintTNuts(surface)
  paintPanelScrews(surface, random)
  for (const hold of holds) paintHold(surface, hold, random)

  await sharp(shadeSurface(surface), {
    raw: { width: COLUMN_COUNT, height: ROW_COUNT, channels: 3 }
  })
    .resize(WALL.imageW, WALL.imageH, { kernel: 'mitchell' })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toFile(`${OUTPUT_DIRECTORY}/wall.jpg`)
}

const layout = createLayout(createRandom(LAYOUT_SEED))
void Promise.all([writeWall(layout), writePhoto(layout)])
