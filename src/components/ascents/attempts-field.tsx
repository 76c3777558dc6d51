import { FieldError, Input, Label, TextField } from 'heroui-native'
import type { ReactElement } from 'react'
import { type Control, useController } from 'react-hook-form'
import { View } from 'react-native'

import type { AscentValues } from '@/data/shared/ascent'
import { MAX_ATTEMPT_COUNT } from '@/data/shared/limits'
import type { AscentFormValues } from '@/lib/ascents/ascent-form'
import { clampToRange } from '@/lib/geometry/clamp'
import { t } from '@/lib/i18n'

import { playSelectionHaptic } from '../haptics'
import { IconButton } from '../icon-button'
import { MAX_CONTROL_FONT_SCALE } from '../text-scale'

interface AttemptsFieldProps {
  control: Control<AscentFormValues, unknown, AscentValues>
}

/** A stepper whose number can also be typed. */
export function AttemptsField({ control }: AttemptsFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name: 'attempts' })
  const label = t('ascents.attempts')
  const attemptCount = Number.parseInt(value, 10) || 0

  function setAttemptCount(count: number): void {
    playSelectionHaptic()
    onChange(String(clampToRange(count, 1, MAX_ATTEMPT_COUNT)))
  }

  return (
    <TextField isInvalid={error !== undefined}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Label>{label}</Label>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="remove"
            variant="tertiary"
            label={t('common.decrease', { label })}
            isDisabled={attemptCount <= 1}
            onPress={() => setAttemptCount(attemptCount - 1)}
          />
          <Input
            ref={ref}
            aria-label={label}
            variant="secondary"
            keyboardType="number-pad"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="w-16 px-0 text-center font-semibold"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
          />
          <IconButton
            icon="add"
            variant="tertiary"
            label={t('common.increase', { label })}
            isDisabled={attemptCount >= MAX_ATTEMPT_COUNT}
            onPress={() => setAttemptCount(attemptCount + 1)}
          />
        </View>
      </View>
      <FieldError>{error?.message}</FieldError>
    </TextField>
  )
}
