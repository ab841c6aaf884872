import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';

export function EmailField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
