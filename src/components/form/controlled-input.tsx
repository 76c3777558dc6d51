import type { ReactElement } from 'react'
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController
} from 'react-hook-form'

import { LabeledInput, type LabeledInputProps } from './labeled-input'

interface ControlledInputProps<
  Values extends FieldValues,
  Output
> extends LabeledInputProps {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** A LabeledInput bound to a text field of react-hook-form. */
export function ControlledInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledInputProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name })
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}
