import { cn } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const BOTTOM_PADDING_PT = 12

interface ActionBarProps {
  className?: string
  children: ReactNode
}

/** The controls at the bottom of a stack screen, inside the safe area. */
export function ActionBar({
  className,
  children
}: ActionBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className={cn(
        'w-full max-w-2xl gap-2.5 self-center px-4 pt-2',
        className
      )}
      style={{ paddingBottom: bottom + BOTTOM_PADDING_PT }}
    >
      {children}
    </View>
  )
}
