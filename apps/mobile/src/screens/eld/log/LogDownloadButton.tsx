import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useRuntime } from '../../../hooks/useRuntime';

/** Retries the download of the driver's log, and shows why it failed again. */
export function LogDownloadButton(): ReactNode {
  const { dutyLog } = useRuntime();
  const download = useMutation({ mutationFn: () => dutyLog.download() });
  return (
    <>
      <ErrorBanner error={download.error} />
      <Button label="Retry" icon="refresh" onPress={download.mutate} isBusy={download.isPending} />
    </>
  );
}
