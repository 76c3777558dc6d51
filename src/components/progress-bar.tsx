import type { ReactElement } from 'react'
import { View } from 'react-native'

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number
  accessibilityLabel: string
}

export function ProgressBar({
  progress,
  accessibilityLabel
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-separator"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${percentage}%` }}
      />
    </View>
  )
}
