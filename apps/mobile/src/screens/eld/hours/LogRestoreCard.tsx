import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useDutyLog } from '../../../hooks/useDutyLog';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { CurrentStatus } from './CurrentStatus';

/** Replaces the timers until this phone has the driver's whole log. */
export function LogRestoreCard(): ReactNode {
  const { dutyLog } = useRuntime();
  const { history } = useDutyLog();
  const isMoving = useIsMoving();
  const download = useMutation({ mutationFn: () => dutyLog.download() });

  return (
    <Card>
      <CurrentStatus />
      {history === 'unknown' ? (
        <StateView
          icon="cloud-off-outline"
          tone="warning"
          title="Your hours are unknown"
          message="This phone needs signal to download your earlier log. What you record now is saved."
        >
          <ErrorBanner error={download.error} />
          {!isMoving && (
            <Button
              label="Retry"
              icon="refresh"
              variant="outlined"
              onPress={download.mutate}
              isBusy={download.isPending}
            />
          )}
        </StateView>
      ) : (
        <>
          <Skeleton heights={[128, 22, 64]} />
          <AppText variant="secondary" color="textMuted" isCentered>
            Downloading your log to this phone…
          </AppText>
        </>
      )}
    </Card>
  );
}
