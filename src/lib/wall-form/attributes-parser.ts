import { z } from 'zod'

import * as limits from '@/data/shared/limits'
import type { Units } from '@/data/shared/preferences'
import type { WallAttributes } from '@/data/shared/wall'
import { convertFromMetres, convertToMetres } from '@/lib/format/length'
import { parseNumberInput } from '@/lib/format/parse-number-input'
import { clampToRange } from '@/lib/geometry/clamp'
import { t } from '@/lib/i18n'

import { type AttributesForm, attributesFormSchema } from './attributes-form'

function createNumberParser(schema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().transform(parseNumberInput).pipe(schema)
}

/**
 * Checks the range as the error message shows it, rounded in `units`. The
 * displayed form of `storedM` parses to `storedM` itself, without rounding.
 */
function createLengthParser(
  storedM: number,
  [minM, maxM]: [number, number],
  units: Units
): z.ZodType<number, string> {
  const min = convertFromMetres(minM, units)
  const max = convertFromMetres(maxM, units)
  const unit = t(`common.lengthUnits.${units}`)
  const message = t('wizard.attributes.lengthRange', { min, max, unit })
  return createNumberParser(
    z.number(message).min(min, message).max(max, message)
  ).transform(length =>
    length === convertFromMetres(storedM, units)
      ? storedM
      : clampToRange(convertToMetres(length, units), minM, maxM)
  )
}

function createAngleParser(): z.ZodType<number, string> {
  const [min, max] = [limits.MIN_ANGLE_DEG, limits.MAX_ANGLE_DEG]
  const message = t('wizard.attributes.angleRange', { min, max })
  return createNumberParser(z.int(message).min(min, message).max(max, message))
}

/** Returns the schema that turns the form into attributes, with messages for the user. */
export function createAttributesParser(
  storedAttributes: WallAttributes,
  units: Units
): z.ZodType<WallAttributes, AttributesForm> {
  const {
    MIN_HEIGHT_M,
    MAX_HEIGHT_M,
    MIN_WIDTH_M,
    MAX_WIDTH_M,
    MAX_NAME_LENGTH
  } = limits
  return attributesFormSchema
    .extend({
      name: z
        .string()
        .trim()
        .min(1, t('wizard.attributes.nameRequired'))
        .max(MAX_NAME_LENGTH, t('common.tooLong', { max: MAX_NAME_LENGTH })),
      height: createLengthParser(
        storedAttributes.heightM,
        [MIN_HEIGHT_M, MAX_HEIGHT_M],
        units
      ),
      width: createLengthParser(
        storedAttributes.widthM,
        [MIN_WIDTH_M, MAX_WIDTH_M],
        units
      ),
      angle: createAngleParser()
    })
    .transform(({ name, type, height, width, angle }) => ({
      name,
      type,
      heightM: height,
      widthM: width,
      angleDeg: angle
    }))
}
