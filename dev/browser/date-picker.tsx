import { formatISO, parseISO } from 'date-fns'
import type { ReactElement } from 'react'

import type { DatePickerProps } from '@/services/date-picker'

export function BrowserDatePicker({
  value,
  maximumDate,
  onSelect,
  onCancel
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={formatISO(value, { representation: 'date' })}
      max={formatISO(maximumDate, { representation: 'date' })}
      style={{
        minHeight: 44,
        color: 'var(--foreground)',
        colorScheme: 'light dark'
      }}
      onChange={({ target }) =>
        target.value ? onSelect(parseISO(target.value)) : onCancel()
      }
    />
  )
}
