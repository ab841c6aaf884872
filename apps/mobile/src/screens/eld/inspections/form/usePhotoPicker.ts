import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PhotoSource, PickerOutcome } from '../../../../application/inspections/defectPhotos';
import type { PhotoTarget } from '../../../../domain/inspections/draft';
import { useRuntime } from '../../../../hooks/useRuntime';

const MUTATION_SCOPE = 'pickPhotos';

export function usePhotoPicker(
  target: PhotoTarget,
): UseMutationResult<PickerOutcome, Error, PhotoSource> {
  const { inspections } = useRuntime();
  return useMutation({
    mutationKey: [MUTATION_SCOPE, target.draftId],
    mutationFn: (source: PhotoSource) => inspections.pickPhotos(target, source),
  });
}

/** Stays true after the picker has closed, while its photos are loaded and shrunk. */
export function useIsAddingPhotos(draftId: string): boolean {
  return useIsMutating({ mutationKey: [MUTATION_SCOPE, draftId] }) > 0;
}
