import type { Color, ColorImage } from './color-space'
import type { Gradient } from './gradient'

/** The statistics of a set of pixels. Two regions unite in constant time. */
export interface Region {
  area: number
  sumX: number
  sumY: number
  sumXX: number
  sumXY: number
  sumYY: number
  gradientSum: number
  meanColor: Color
  /** The two regions that formed this one, or null for a basin. */
  parts: { larger: Region; smaller: Region; boundaryLength: number } | null
}

export function measureRegion(
  pixelIndices: number[],
  { lightness, redGreen, yellowBlue }: ColorImage,
  { width, magnitudes }: Gradient
): Region {
  const area = pixelIndices.length
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0]
  let [gradientSum, lightnessSum, redGreenSum, yellowBlueSum] = [0, 0, 0, 0]
  for (const index of pixelIndices) {
    const x = index % width
    const y = (index - x) / width
    sumX += x
    sumY += y
    sumXX += x * x
    sumXY += x * y
    sumYY += y * y
    gradientSum += magnitudes[index]
    lightnessSum += lightness[index]
    redGreenSum += redGreen[index]
    yellowBlueSum += yellowBlue[index]
  }
  const meanColor = {
    lightness: lightnessSum / area,
    redGreen: redGreenSum / area,
    yellowBlue: yellowBlueSum / area
  }
  return {
    area,
    sumX,
    sumY,
    sumXX,
    sumXY,
    sumYY,
    gradientSum,
    meanColor,
    parts: null
  }
}

export function uniteRegions(
  first: Region,
  second: Region,
  boundaryLength: number
): Region {
  const area = first.area + second.area
  const [larger, smaller] =
    first.area > second.area ? [first, second] : [second, first]

  function getChannelMean(channel: keyof Color): number {
    return (
      (first.meanColor[channel] * first.area +
        second.meanColor[channel] * second.area) /
      area
    )
  }

  return {
    area,
    sumX: first.sumX + second.sumX,
    sumY: first.sumY + second.sumY,
    sumXX: first.sumXX + second.sumXX,
    sumXY: first.sumXY + second.sumXY,
    sumYY: first.sumYY + second.sumYY,
    gradientSum: first.gradientSum + second.gradientSum,
    meanColor: {
      lightness: getChannelMean('lightness'),
      redGreen: getChannelMean('redGreen'),
      yellowBlue: getChannelMean('yellowBlue')
    },
    parts: { larger, smaller, boundaryLength }
  }
}
