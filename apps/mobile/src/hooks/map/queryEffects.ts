import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isPreviewWithdrawnError } from '../../api/hazards';
import { useRuntime } from '../useRuntime';

/** Reloads the flags when `error` indicates a withdrawn preview, which closes its screens. */
export function useWithdrawalCheck(error: unknown): void {
  const { reportError, routeRisk } = useRuntime();
  useEffect(() => {
    if (isPreviewWithdrawnError(error)) routeRisk.preview.refresh().catch(reportError);
  }, [error, reportError, routeRisk]);
}

/** Calls `refetch` on a change of the flags, a network reconnect or a return to the foreground. */
export function useRefetchOnCatchUp({
  refetch,
  isEnabled,
}: Pick<UseQueryResult, 'refetch' | 'isEnabled'>): void {
  const { liveUpdates } = useRuntime();
  useEffect(
    () => (isEnabled ? liveUpdates.subscribe('flags', () => void refetch()) : undefined),
    [isEnabled, liveUpdates, refetch],
  );
}
