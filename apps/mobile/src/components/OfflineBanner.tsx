import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { useNowMs } from '../hooks/useNowMs';
import { Banner } from './Banner';

type Props = Readonly<{ updatedAtMs: number; onRetry?: () => void }>;

export function OfflineBanner({ updatedAtMs, onRetry }: Props): ReactNode {
  const nowMs = useNowMs(60_000);
  const updatedAt = format(updatedAtMs, isSameDay(updatedAtMs, nowMs) ? 'h:mm a' : 'MMM d, h:mm a');
  return (
    <Banner
      icon="cloud-off-outline"
      title={`Offline. Last updated ${updatedAt}.`}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
