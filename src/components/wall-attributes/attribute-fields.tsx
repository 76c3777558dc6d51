import { Label } from 'heroui-native'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { MAX_ANGLE_DEG, MIN_ANGLE_DEG } from '@/data/shared/limits'
import { WALL_TYPES } from '@/data/shared/wall'
import { parseNumberInput } from '@/lib/format/parse-number-input'
import { clampToRange } from '@/lib/geometry/clamp'
import {
  getWallAspectRatio,
  type PhotoGeometry
} from '@/lib/geometry/photo-alignment'
import { t } from '@/lib/i18n'

import { SizeFields } from './size-fields'
import type { AttributesFormApi } from './use-attributes-form'
import { ControlledInput } from '../form/controlled-input'
import { SegmentedControl } from '../form/segmented-control'
import { ValueSlider } from '../form/value-slider'
import { AngleSideView } from '../illustrations/angle-side-view'
import { ScrollScreen } from '../scroll-screen'

type FieldProps = Pick<AttributesFormApi, 'control'>

function TypeField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'type' })
  return (
    <View className="gap-1.5">
      <Label>{t('wizard.attributes.type')}</Label>
      <SegmentedControl
        accessibilityLabel={t('wizard.attributes.type')}
        options={WALL_TYPES.map(type => ({
          value: type,
          label: t(`wizard.attributes.types.${type}`),
          accessibilityLabel: t(`common.wallTypes.${type}`)
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  )
}

function AngleField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'angle' })
  const angleDeg = clampToRange(
    Math.round(parseNumberInput(field.value) ?? MIN_ANGLE_DEG),
    MIN_ANGLE_DEG,
    MAX_ANGLE_DEG
  )
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <ControlledInput
            control={control}
            name="angle"
            label={t('wizard.attributes.angle')}
            hint={t('wizard.attributes.angleHint')}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
        <View className="flex-1">
          <AngleSideView angleDeg={angleDeg} />
        </View>
      </View>
      <ValueSlider
        accessibilityLabel={t('wizard.attributes.angleSlider')}
        values={[angleDeg]}
        min={MIN_ANGLE_DEG}
        max={MAX_ANGLE_DEG}
        formatValue={value => t('common.angle', { angleDeg: value })}
        onChange={([value]) => field.onChange(String(value))}
      />
    </View>
  )
}

interface AttributeFieldsProps {
  form: AttributesFormApi
  photo: PhotoGeometry
}

/** A scrolling form for a wall's name, type, size and angle. */
export function AttributeFields({
  form,
  photo
}: AttributeFieldsProps): ReactElement {
  const { control } = form
  return (
    <ScrollScreen>
      <ControlledInput
        control={control}
        name="name"
        label={t('wizard.attributes.name')}
        placeholder={t('wizard.attributes.namePlaceholder')}
        returnKeyType="done"
      />
      <TypeField control={control} />
      <SizeFields form={form} aspectRatio={getWallAspectRatio(photo)} />
      <AngleField control={control} />
    </ScrollScreen>
  )
}
