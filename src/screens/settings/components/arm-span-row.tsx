import type { ReactElement } from 'react'
import { View } from 'react-native'

import { FieldHeading } from '@/components/form/field-heading'
import { ValueSlider } from '@/components/form/value-slider'
import {
  armSpanSetting,
  unitsSetting
} from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { MAX_ARM_SPAN_M, MIN_ARM_SPAN_M } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

import {
  convertFromStepCount,
  convertToStepCount,
  formatStepCount
} from '../lib/arm-span-scale'

export function ArmSpanRow(): ReactElement {
  const [units] = useSetting(unitsSetting)
  const [armSpanM, setArmSpanM] = useSetting(armSpanSetting)
  const stepCount = convertToStepCount(armSpanM, units)
  return (
    <View className="gap-1 px-4 py-3">
      <FieldHeading
        label={t('settings.armSpan')}
        value={formatStepCount(stepCount, units)}
      />
      <ValueSlider
        accessibilityLabel={t('settings.armSpan')}
        values={[stepCount]}
        min={convertToStepCount(MIN_ARM_SPAN_M, units)}
        max={convertToStepCount(MAX_ARM_SPAN_M, units)}
        formatValue={value => formatStepCount(value, units)}
        onChange={([value]) => setArmSpanM(convertFromStepCount(value, units))}
      />
    </View>
  )
}
