import type { ReactElement, ReactNode } from 'react'
import { ScrollView, Text, View } from 'react-native'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'

interface StatusViewProps {
  /** An icon name, or a picture to show instead. */
  illustration: IconName | ReactElement
  title: string
  hint?: string
  /** Buttons that say what to do next. */
  children?: ReactNode
}

/** Fills a screen that is empty, offline or failed. */
export function StatusView({
  illustration,
  title,
  hint,
  children
}: StatusViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-5 p-6 pb-safe-offset-6"
    >
      {typeof illustration === 'string' ? (
        <View className="size-20 items-center justify-center rounded-full bg-accent-soft">
          <Icon name={illustration} size={36} color="accent" />
        </View>
      ) : (
        illustration
      )}
      <View className="w-full max-w-80 gap-2">
        <Text
          role="heading"
          className="text-center text-xl font-semibold text-foreground"
        >
          {title}
        </Text>
        {hint ? (
          <Text className="text-center text-base text-muted">{hint}</Text>
        ) : null}
      </View>
      {children && <View className="w-full max-w-80 gap-2.5">{children}</View>}
    </ScrollView>
  )
}
