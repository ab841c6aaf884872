import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { getErrorMessage } from '../../../components/errorMessage';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useRuntime } from '../../../hooks/useRuntime';

/** Offers the days that Delete local data removed. */
export function DeletedDaysBanner(): ReactNode {
  const { dutyLog } = useRuntime();
  const { retentionStartMs } = useDutyLog();
  const { error, isPending, mutate } = useMutation({
    mutationFn: () => dutyLog.downloadDeletedDays(),
  });
  if (retentionStartMs === null) return null;
  if (isPending) return <Banner icon="cloud-download-outline" title="Downloading earlier days…" />;
  return (
    <Banner
      tone={error ? 'warning' : 'neutral'}
      icon="cloud-download-outline"
      title="Earlier days aren’t on this phone"
      message={error ? getErrorMessage(error) : undefined}
      action={{ label: error ? 'Retry' : 'Download', onPress: mutate }}
    />
  );
}
