import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { Text, View } from 'react-native'

import { t } from '@/lib/i18n'
import { estimateWidth } from '@/lib/wall-form/attributes-form'

import type { AttributesFormApi } from './use-attributes-form'
import { LabeledInput } from '../form/labeled-input'

interface LengthInputProps {
  control: AttributesFormApi['control']
  name: 'height' | 'width'
  onEdit: (text: string) => void
}

function LengthInput({
  control,
  name,
  onEdit
}: LengthInputProps): ReactElement {
  const units = useWatch({ control, name: 'units' })
  const unit = t(`common.lengthUnits.${units}`)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name })

  return (
    <View className="flex-1">
      <LabeledInput
        ref={ref}
        label={t(`wizard.attributes.${name}`, { unit })}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        errorMessage={error?.message}
        onBlur={onBlur}
        onChangeText={text => {
          onChange(text)
          onEdit(text)
        }}
      />
    </View>
  )
}

interface SizeFieldsProps {
  form: AttributesFormApi
  /** The wall's width over its height in the photo. */
  aspectRatio: number
}

export function SizeFields({
  form: { control, setValue },
  aspectRatio
}: SizeFieldsProps): ReactElement {
  const [units, isWidthEstimated] = useWatch({
    control,
    name: ['units', 'isWidthEstimated']
  })

  function updateEstimatedWidth(height: string): void {
    if (!isWidthEstimated) return
    const width = estimateWidth({ height, units }, aspectRatio)
    setValue('width', width, { shouldValidate: width !== '' })
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <LengthInput
          control={control}
          name="height"
          onEdit={updateEstimatedWidth}
        />
        <LengthInput
          control={control}
          name="width"
          onEdit={() => setValue('isWidthEstimated', false)}
        />
      </View>
      <Text className="text-sm text-muted">
        {t('wizard.attributes.sizeHint')}
        {isWidthEstimated && ` ${t('wizard.attributes.estimatedWidthHint')}`}
      </Text>
    </View>
  )
}
