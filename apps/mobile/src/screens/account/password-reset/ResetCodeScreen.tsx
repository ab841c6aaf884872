import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { resetCodeSchema } from '../../../validation/passwordReset';
import { ResetStep } from './ResetStep';

export function ResetCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const navigation = useNavigation();
  const { session } = useRuntime();
  const verification = useMutation({ mutationFn: session.verifyResetCode });
  const resend = useMutation({ mutationFn: session.requestResetCode });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(resetCodeSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(({ code }) => {
    if (verification.isPending) return;
    resend.reset();
    verification.mutate(
      { email, code },
      { onSuccess: () => navigation.navigate('NewPassword', { email, code }) },
    );
  });

  function resendCode(): void {
    verification.reset();
    resend.mutate({ email });
  }

  return (
    <ResetStep
      stepNumber={2}
      icon="email-outline"
      title="Check your email"
      message={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
      error={verification.error ?? resend.error}
      field={
        <FormTextField
          control={control}
          name="code"
          label="8-digit code"
          hint="No email? Check spam, or ask your fleet which address it has."
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
      }
    >
      {resend.isSuccess && <Banner tone="accent" title="Code sent again" />}
      <Button label="Continue" onPress={submitForm} isBusy={verification.isPending} />
      <Button
        label="Send the code again"
        variant="text"
        onPress={resendCode}
        isBusy={resend.isPending}
      />
    </ResetStep>
  );
}
