import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useDriver } from '../../hooks/useDriver';
import { useIsMoving } from '../../hooks/useIsMoving';
import { useRuntime } from '../../hooks/useRuntime';
import { signInSchema } from '../../validation/signIn';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';

type Props = Readonly<{ isRequested: boolean; onClose: () => void }>;

/** Asks the signed-in driver for their password, but never while the vehicle moves. */
export function PasswordSheet({ isRequested, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { email } = useDriver();
  const isMoving = useIsMoving();
  const signIn = useMutation({ mutationFn: useRuntime().session.signIn });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  function openPasswordReset(): void {
    onClose();
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <Sheet
      isVisible={isRequested && !isMoving}
      title="Sign in again"
      message={`Your records are safe on this phone. Enter the password for ${email} to send them.`}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button label="Later" variant="outlined" onPress={onClose} />
          <Button label="Sign in" onPress={submitForm} isBusy={signIn.isPending} />
        </ButtonRow>
      }
    >
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {signIn.isError && <SignInFailure error={signIn.error} onRetry={submitForm} />}
      <Button label="Forgot password?" variant="text" size="compact" onPress={openPasswordReset} />
    </Sheet>
  );
}
