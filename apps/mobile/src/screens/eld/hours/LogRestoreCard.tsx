import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { LogDownloadButton } from '../log/LogDownloadButton';
import { CurrentStatus } from './CurrentStatus';

/** Replaces the timers until this phone has the driver's whole log. */
export function LogRestoreCard(): ReactNode {
  const { history } = useDutyLog();
  const isMoving = useIsMoving();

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
          {!isMoving && <LogDownloadButton />}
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
