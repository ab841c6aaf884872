import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
