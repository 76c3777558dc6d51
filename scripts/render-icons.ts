// Draws the app icons and splash images. Run: npm run render:icons
import sharp from 'sharp'

const SIZE_PX = 1024
const ACCENT_LIGHT = '#C2410C'
const ACCENT_DARK = '#FB923C'
const MARK_ON_ACCENT = '#FFF7ED'

/** Inside Android's safe zone, a circle of 66 dp on a layer of 108 dp. */
const ADAPTIVE_MARK_RATIO = 0.5
const ICON_MARK_RATIO = 0.78
const SPLASH_MARK_RATIO = 0.9

/** The upper half of the mark, in a circle of radius 100 around the origin. */
const HOLD_PATH =
  'M 56 -70 C 24 -102 -62 -94 -64 -38 C -65 -12 -46 4 -24 11 C -16 13.5 -10.5 11 -8 4 L -4 -9 C -1 -19 -8 -21 -8 -31 C -8 -50 22 -52 44 -47 C 58 -44 66 -60 56 -70 Z'
const BOLT_HOLE_PATH = 'M -34 -53 l 10.4 6 v 12 l -10.4 6 l -10.4 -6 v -12 Z'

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
    markRatio: ICON_MARK_RATIO,
    backgroundColor: ACCENT_LIGHT
  },
  {
    fileName: 'adaptive-icon.png',
    markColor: MARK_ON_ACCENT,
    markRatio: ADAPTIVE_MARK_RATIO
  },
  {
    fileName: 'monochrome-icon.png',
    markColor: '#FFFFFF',
    markRatio: ADAPTIVE_MARK_RATIO
  },
  {
    fileName: 'splash-light.png',
    markColor: ACCENT_LIGHT,
    markRatio: SPLASH_MARK_RATIO
  },
  {
    fileName: 'splash-dark.png',
    markColor: ACCENT_DARK,
    markRatio: SPLASH_MARK_RATIO
  }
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
