import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

interface FormHeadingProps {
  title: string
  hint: string
}

/** Short enough to leave a one-field form above the keyboard on a small phone. */
export function FormHeading({ title, hint }: FormHeadingProps): ReactElement {
  return (
    <View className="gap-1.5 px-1.5">
      <Text role="heading" className="text-2xl font-bold text-foreground">
        {title}
      </Text>
      <Text className="text-base text-muted">{hint}</Text>
    </View>
  )
}
