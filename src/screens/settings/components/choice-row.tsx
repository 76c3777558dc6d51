import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { SegmentedControl } from '@/components/form/segmented-control'
import { useSetting } from '@/data/client/settings/settings-context'
import type { Setting } from '@/data/client/settings/settings-store'

interface ChoiceRowProps<Value> {
  label: string
  setting: Setting<Value>
  options: { value: Value; label: string }[]
}

/** A setting with two values. The control moves below its label at large text sizes. */
export function ChoiceRow<Value extends string>({
  label,
  setting,
  options
}: ChoiceRowProps<Value>): ReactElement {
  const [value, setValue] = useSetting(setting)
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-2 pr-3 pl-4">
      <Text className="text-base font-medium text-foreground">{label}</Text>
      <View className="w-3/5 max-w-56">
        <SegmentedControl
          accessibilityLabel={label}
          options={options}
          value={value}
          onChange={setValue}
        />
      </View>
    </View>
  )
}
