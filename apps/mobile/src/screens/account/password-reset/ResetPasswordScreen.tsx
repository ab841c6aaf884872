import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { useRuntime } from '../../../hooks/useRuntime';
import { resetRequestSchema } from '../../../validation/passwordReset';
import { EmailField } from '../EmailField';
import { ResetStep } from './ResetStep';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const navigation = useNavigation();
  const request = useMutation({ mutationFn: useRuntime().session.requestResetCode });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(resetRequestSchema),
    defaultValues: route.params,
  });
  const openCodeStep = (values: { email: string }): void =>
    navigation.navigate('ResetCode', values);
  const submitForm = handleSubmit((values) => {
    if (!request.isPending) request.mutate(values, { onSuccess: () => openCodeStep(values) });
  });

  return (
    <ResetStep
      stepNumber={1}
      icon="lock-reset"
      title="Get a code"
      message="New here, or forgot your password? Enter the email your fleet has for you, and we’ll send you a code."
      error={request.error}
      field={
        <EmailField
          control={control}
          name="email"
          label="Your email"
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
      }
    >
      <Button label="Send code" onPress={submitForm} isBusy={request.isPending} />
      <Button label="I already have a code" variant="text" onPress={handleSubmit(openCodeStep)} />
    </ResetStep>
  );
}
