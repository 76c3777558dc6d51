import { z } from 'zod'

import * as limits from '@/data/shared/limits'
import { UNITS, type Units } from '@/data/shared/preferences'
import { WALL_TYPES, type WallAttributes } from '@/data/shared/wall'
import { convertFromMetres, convertToMetres } from '@/lib/format/length'
import { parseNumberInput } from '@/lib/format/parse-number-input'
import { clampToRange } from '@/lib/geometry/clamp'

/** The form's fields as they were typed, valid or not. */
export const attributesFormSchema = z.object({
  name: z.string(),
  type: z.enum(WALL_TYPES),
  height: z.string(),
  width: z.string(),
  angle: z.string(),
  /** The unit of `height` and `width`. */
  units: z.enum(UNITS),
  /** While true, `width` follows `height` in the proportions of the photo. */
  isWidthEstimated: z.boolean()
})
export type AttributesForm = z.infer<typeof attributesFormSchema>

export function createAttributesForm(
  attributes: WallAttributes,
  units: Units
): AttributesForm {
  return {
    name: attributes.name,
    type: attributes.type,
    height: String(convertFromMetres(attributes.heightM, units)),
    width: String(convertFromMetres(attributes.widthM, units)),
    angle: String(attributes.angleDeg),
    units,
    isWidthEstimated: false
  }
}

/** Returns the width for the typed `height`, or an empty string when `height` is not a number. */
export function estimateWidth(
  { height, units }: Pick<AttributesForm, 'height' | 'units'>,
  aspectRatio: number
): string {
  const heightValue = parseNumberInput(height)
  if (heightValue === null) return ''
  const widthM = clampToRange(
    convertToMetres(heightValue, units) * aspectRatio,
    limits.MIN_WIDTH_M,
    limits.MAX_WIDTH_M
  )
  // More decimals would overstate the precision of the estimate.
  return String(Number(convertFromMetres(widthM, units).toFixed(1)))
}

/** Updates a form that was left earlier, in case the units or the corners have changed. */
export function resumeAttributesForm(
  form: AttributesForm,
  units: Units,
  aspectRatio: number
): AttributesForm {
  function convertLength(text: string): string {
    const value = parseNumberInput(text)
    return value === null || form.units === units
      ? text
      : String(convertFromMetres(convertToMetres(value, form.units), units))
  }

  const height = convertLength(form.height)
  const width = form.isWidthEstimated
    ? estimateWidth({ height, units }, aspectRatio)
    : convertLength(form.width)
  return { ...form, height, width, units }
}
