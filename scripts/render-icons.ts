// Draws the app icons and splash images. Run: npx tsx scripts/render-icons.ts
import sharp from 'sharp'

const SIZE_PX = 1024
const ACCENT_LIGHT = '#C2410C'
const ACCENT_DARK = '#FB923C'
const MARK_ON_ACCENT = '#FFF7ED'

/** Android masks everything outside a circle of 66 dp on a 108 dp layer. */
const ANDROID_SAFE_ZONE_RATIO = 66 / 108

/** The upper half of the mark, in a circle of radius 100 around the origin. */
const HOLD_PATH =
  'M 52 -72 C 20 -98 -62 -92 -64 -38 C -65 -10 -40 4 -16 6 C -2 7 2 -4 -2 -14 C -10 -40 14 -52 44 -50 C 58 -49 62 -64 52 -72 Z'
const BOLT_HOLE_PATH = 'M -32 -54 l 10.4 6 v 12 l -10.4 6 l -10.4 -6 v -12 Z'

interface IconVariant {
  fileName: string
  markColor: string
  /** The diameter of the mark's bounding circle, as a fraction of the image. */
  markRatio: number
  backgroundColor?: string
}

const ICON_VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    markColor: MARK_ON_ACCENT,
    markRatio: 0.76,
    backgroundColor: ACCENT_LIGHT
  },
  {
    fileName: 'adaptive-icon.png',
    markColor: MARK_ON_ACCENT,
    markRatio: 0.84 * ANDROID_SAFE_ZONE_RATIO
  },
  {
    fileName: 'monochrome-icon.png',
    markColor: '#FFFFFF',
    markRatio: 0.84 * ANDROID_SAFE_ZONE_RATIO
  },
  { fileName: 'splash-light.png', markColor: ACCENT_LIGHT, markRatio: 0.9 },
  { fileName: 'splash-dark.png', markColor: ACCENT_DARK, markRatio: 0.9 }
]

/** The mark is an S of two bolted holds, one the other's rotation by 180°. */
function createMarkSvg({ markColor, markRatio }: IconVariant): string {
  const hold = `d="${HOLD_PATH} ${BOLT_HOLE_PATH}"`
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" viewBox="-100 -100 200 200">
      <g fill="${markColor}" fill-rule="evenodd" transform="scale(${markRatio})">
        <path ${hold} />
        <path ${hold} transform="rotate(180)" />
      </g>
    </svg>`
}

async function writeIcon(variant: IconVariant): Promise<void> {
  const image = sharp(Buffer.from(createMarkSvg(variant)))
  // The App Store rejects an icon that has an alpha channel.
  if (variant.backgroundColor) {
    image.flatten({ background: variant.backgroundColor })
  }
  await image.png({ compressionLevel: 9 }).toFile(`assets/${variant.fileName}`)
}

void Promise.all(ICON_VARIANTS.map(writeIcon))
