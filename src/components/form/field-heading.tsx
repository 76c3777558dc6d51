import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

interface FieldHeadingProps {
  label: string
  value?: string
}

/** The label of a slider or a group of chips, with its current value. */
export function FieldHeading({
  label,
  value
}: FieldHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="text-base font-medium text-foreground">{label}</Text>
      {value ? <Text className="text-base text-muted">{value}</Text> : null}
    </View>
  )
}
