import DateTimePicker from '@react-native-community/datetimepicker'
import type { ComponentType, ReactElement } from 'react'
import { Platform } from 'react-native'

export interface DatePickerProps {
  value: Date
  maximumDate: Date
  accentColor: string
  onSelect: (date: Date) => void
  onCancel: () => void
}

/** Mounted while the user chooses a day, and unmounted after either callback. */
export type DatePicker = ComponentType<DatePickerProps>

/** An inline calendar on iOS, and a dialog on Android. */
export function DeviceDatePicker({
  onSelect,
  onCancel,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onCancel}
    />
  )
}
