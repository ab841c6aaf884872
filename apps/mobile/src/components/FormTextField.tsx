import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps &
  Readonly<{ control: Control<Input, unknown, Output>; name: FieldPathByValue<Input, string> }>;

/** A `TextField` bound to react-hook-form, which focuses the first invalid one on submit. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
