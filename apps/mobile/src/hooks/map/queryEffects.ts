import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasStatus } from '../../api/errors';
import { useRuntime } from '../useRuntime';

const PREVIEW_WITHDRAWN_STATUS = 410;

/** Reloads the flags when `error` says that the preview is withdrawn, which closes its screens. */
export function useWithdrawalCheck(error: unknown): void {
  const { reportError, routeRisk } = useRuntime();
  useEffect(() => {
    if (hasStatus(error, PREVIEW_WITHDRAWN_STATUS)) routeRisk.preview.refresh().catch(reportError);
  }, [error, reportError, routeRisk]);
}

/** Calls `refetch` when the flags change, the signal returns or the app enters the foreground. */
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
