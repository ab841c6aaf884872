import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';

/** Saves a form and closes it. Closing follows the render in which its DiscardGuard is released. */
export function useLogSubmission<Input>(
  saveInput: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const navigation = useNavigation();
  const { services, reportError } = useRuntime();
  const submission = useMutation({
    mutationFn: (input: Input) => saveInput(input),
    onSuccess: () => void services.haptics.playSuccess().catch(reportError),
  });

  useEffect(() => {
    if (submission.isSuccess) navigation.goBack();
  }, [submission.isSuccess, navigation]);

  return submission;
}
