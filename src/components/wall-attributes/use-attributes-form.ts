import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

import type { WallAttributes } from '@/data/shared/wall'
import type { AttributesForm } from '@/lib/wall-form/attributes-form'
import { createAttributesParser } from '@/lib/wall-form/attributes-parser'

export type AttributesFormApi = UseFormReturn<
  AttributesForm,
  unknown,
  WallAttributes
>

/** A length that the user leaves as it is keeps its exact value in `storedAttributes`. */
export function useAttributesForm(
  storedAttributes: WallAttributes,
  defaultValues: AttributesForm
): AttributesFormApi {
  return useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(
      createAttributesParser(storedAttributes, defaultValues.units)
    )
  })
}
