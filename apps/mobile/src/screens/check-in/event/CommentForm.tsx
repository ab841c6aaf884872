import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { eventCommentSchema } from '../../../validation/eventComment';

export function CommentForm({ eventId }: Readonly<{ eventId: string }>): ReactNode {
  const { checkIn } = useRuntime();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(eventCommentSchema),
    defaultValues: { text: '' },
  });
  const submission = useSubmission(
    (text: string) => checkIn.addComment(eventId, text),
    () => {
      reset();
      Keyboard.dismiss();
    },
  );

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
      <ErrorBanner error={submission.error} />
      <Button
        label="Send comment"
        onPress={handleSubmit(({ text }) => submission.mutate(text))}
        isBusy={formState.isSubmitting || submission.isPending}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </>
  );
}
