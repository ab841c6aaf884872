import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FieldError } from '../../../components/FieldError';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { feedbackSchema, type FeedbackInput } from '../../../validation/feedback';
import { FeedbackReceipt } from './FeedbackReceipt';
import { RatingInput } from './RatingInput';

const FEATURE_QUESTION = 'Which preview is this about?';
const FEATURE_OPTIONS = [
  { value: 'route_risk', label: 'Route Risk' },
  { value: 'road_conditions', label: 'Road Conditions' },
] as const;

type Props = StaticScreenProps<Pick<FeedbackInput, 'feature'> | undefined>;

export function FeedbackScreen({ route }: Props): ReactNode {
  const submission = useSubmission(useRuntime().feedback.submitFeedback);
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(feedbackSchema),
    defaultValues: { feature: route.params?.feature, text: '' },
  });
  const feature = useController({ control, name: 'feature' });
  const rating = useController({ control, name: 'rating' });
  const featureOption = FEATURE_OPTIONS.find(({ value }) => value === feature.field.value);
  const header = <ScreenHeader title="Feedback" isModal />;

  if (submission.isSuccess) {
    return (
      <Screen header={header}>
        <FeedbackReceipt feedbackId={submission.data} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {!route.params && (
        <>
          <AppText variant="label" color="textMuted">
            {FEATURE_QUESTION}
          </AppText>
          <ChipGroup
            label={FEATURE_QUESTION}
            options={FEATURE_OPTIONS}
            value={feature.field.value}
            onChange={feature.field.onChange}
          />
          <FieldError message={feature.fieldState.error?.message} />
        </>
      )}
      <RatingInput
        question={`How useful is ${featureOption?.label ?? 'it'}?`}
        value={rating.field.value}
        error={rating.fieldState.error?.message}
        onChange={rating.field.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        label="Comment (optional)"
        placeholder="What helped, and what was wrong or missing?"
        hint="Sent with your account, without your location."
        multiline
      />
      <ErrorBanner error={submission.error} />
      <Button
        label="Send feedback"
        onPress={handleSubmit((input) => submission.mutate(input))}
        isBusy={formState.isSubmitting || submission.isPending}
      />
      <DiscardGuard hasUnsavedInput={formState.dirtyFields.text === true} />
    </Screen>
  );
}
