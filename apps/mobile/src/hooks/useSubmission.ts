import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** A mutation that confirms its success with a haptic. */
export function useSubmission<Result, Input = void>(
  saveInput: (input: Input) => Promise<Result>,
  onSuccess?: () => void,
): UseMutationResult<Result, Error, Input> {
  const { services, reportError } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => saveInput(input),
    onSuccess() {
      services.haptics.playSuccess().catch(reportError);
      onSuccess?.();
    },
  });
}

/** Also closes the screen, after the render in which its `DiscardGuard` is released. */
export function useScreenSubmission<Input>(
  saveInput: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const navigation = useNavigation();
  const submission = useSubmission(saveInput);

  useEffect(() => {
    if (submission.isSuccess) navigation.goBack();
  }, [submission.isSuccess, navigation]);

  return submission;
}
