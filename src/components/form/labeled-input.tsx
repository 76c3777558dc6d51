import { Description, FieldError, Input, Label, TextField } from 'heroui-native'
import type { ComponentProps, ReactElement } from 'react'

import { useIsInsideSheet } from '../form-sheet'

export interface LabeledInputProps extends ComponentProps<typeof Input> {
  label: string
  hint?: string
  /** Replaces `hint`. */
  errorMessage?: string
}

export function LabeledInput({
  label,
  hint,
  errorMessage,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const isInsideSheet = useIsInsideSheet()
  return (
    <TextField isInvalid={errorMessage !== undefined}>
      <Label>{label}</Label>
      <Input
        aria-label={label}
        variant={isInsideSheet ? 'secondary' : 'primary'}
        {...inputProps}
      />
      {hint && !errorMessage ? <Description>{hint}</Description> : null}
      <FieldError>{errorMessage}</FieldError>
    </TextField>
  )
}
