import { Spinner } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'
import { ProgressBar } from './progress-bar'
import { MAX_CONTROL_FONT_SCALE } from './text-scale'

interface TaskProgressProps {
  label: string
  /** From 0 to 1. */
  progress: number
  onCancel: () => void
}

/** As tall as a button, so that it can replace the button that started the task. */
export function TaskProgress({
  label,
  progress,
  onCancel
}: TaskProgressProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <Spinner />
      <View className="flex-1 gap-1.5">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-sm font-medium text-foreground"
        >
          {label}
        </Text>
        <ProgressBar progress={progress} accessibilityLabel={label} />
      </View>
      <ActionButton
        variant="tertiary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  )
}
