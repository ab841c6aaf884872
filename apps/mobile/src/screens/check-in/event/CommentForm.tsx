import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { getErrorMessage } from '../../../components/errorMessage';
import { FormTextField } from '../../../components/FormTextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { eventCommentSchema } from '../../../validation/eventComment';

export function CommentForm({ eventId }: Readonly<{ eventId: string }>): ReactNode {
  const { checkIn, reportError, services } = useRuntime();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(eventCommentSchema),
    defaultValues: { text: '' },
  });
  const submission = useMutation({
    mutationFn: (text: string) => checkIn.addComment(eventId, text),
    onSuccess() {
      reset();
      Keyboard.dismiss();
      services.haptics.playSuccess().catch(reportError);
    },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Add a comment"
        placeholder="For example, a car cut in"
        hint="Your fleet can read it with this event."
        multiline
      />
      {submission.isError && <Banner tone="danger" title={getErrorMessage(submission.error)} />}
      <Button
        label="Send comment"
        onPress={handleSubmit(({ text }) => submission.mutate(text))}
        isBusy={formState.isSubmitting || submission.isPending}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </>
  );
}
