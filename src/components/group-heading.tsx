import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { SectionTitle } from './list-section'

interface GroupHeadingProps {
  title: string
  /** Shown at the end of the line. */
  detail: string
}

export function GroupHeading({
  title,
  detail
}: GroupHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between pb-2">
      <SectionTitle title={title} />
      <Text className="px-4 text-[13px] text-muted">{detail}</Text>
    </View>
  )
}
