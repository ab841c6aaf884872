import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { useRuntime } from '../../../hooks/useRuntime';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../../validation/passwordReset';
import { PasswordField } from '../PasswordField';
import { ResetStep } from './ResetStep';

type Props = StaticScreenProps<{ email: string; code: string }>;

export function NewPasswordScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const reset = useMutation({ mutationFn: useRuntime().session.resetPassword });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => {
    if (reset.isPending) return;
    reset.mutate(
      { ...route.params, password },
      // For a driver who was signed in already. A new sign-in replaces the whole navigator.
      { onSuccess: () => navigation.dispatch(StackActions.popToTop()) },
    );
  });

  return (
    <ResetStep
      stepNumber={3}
      icon="key-outline"
      title="Choose a password"
      message="Your other phones and tablets will ask for it too."
      error={reset.error}
      field={
        <PasswordField
          control={control}
          name="password"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      }
    >
      <Button label="Save and sign in" onPress={submitForm} isBusy={reset.isPending} />
    </ResetStep>
  );
}
