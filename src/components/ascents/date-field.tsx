import { FieldError, Label, TextField, useThemeColor } from 'heroui-native'
import { type ReactElement, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { Keyboard, View } from 'react-native'

import type { AscentValues } from '@/data/shared/ascent'
import type { AscentFormValues } from '@/lib/ascents/ascent-form'
import { getLocalDate, parseLocalDate } from '@/lib/dates/local-date'
import { formatDay } from '@/lib/format/day'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { ActionButton } from '../action-button'
import { useToday } from '../use-today'

interface DateFieldProps {
  control: Control<AscentFormValues, unknown, AscentValues>
  latestDate: string
}

export function DateField({
  control,
  latestDate
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices()
  const accentColor = useThemeColor('accent')
  const today = useToday()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const {
    field: { value, onChange },
    fieldState: { error }
  } = useController({ control, name: 'date' })
  const day = formatDay(value, today)

  function togglePicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(!isPickerOpen)
  }

  function selectDate(date: Date): void {
    setIsPickerOpen(false)
    onChange(getLocalDate(date))
  }

  return (
    <TextField isInvalid={error !== undefined}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Label>{t('ascents.date')}</Label>
        <ActionButton
          variant="tertiary"
          icon="calendar"
          label={day}
          accessibilityLabel={t('ascents.dateButton', { day })}
          className="min-h-11 min-w-42"
          onPress={togglePicker}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          value={parseLocalDate(value)}
          maximumDate={parseLocalDate(latestDate)}
          accentColor={accentColor}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError>{error?.message}</FieldError>
    </TextField>
  )
}
