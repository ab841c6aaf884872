import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../hooks/useRuntime';
import { Banner } from './Banner';
import { getErrorMessage } from './errorMessage';
import { OfflineBanner } from './OfflineBanner';

type Props = Readonly<{ error: unknown; updatedAtMs: number; onRetry: () => void }>;

/** Shown above saved data while the phone is offline or the last refetch failed. */
export function SavedDataBanner({ error, updatedAtMs, onRetry }: Props): ReactNode {
  const isOnline = useStore(useRuntime().connectivity.store, (state) => state.isOnline);
  if (!isOnline) return <OfflineBanner updatedAtMs={updatedAtMs} onRetry={onRetry} />;
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      title="This may be out of date"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
