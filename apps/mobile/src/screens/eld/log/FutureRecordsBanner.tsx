import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { canCorrectClock, isLogAheadOfClock } from '../../../domain/eld/changes/clockCorrection';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatRecordTime } from './recordText';

const CLOCK_INTERVAL_MS = 5000;

export function FutureRecordsBanner(): ReactNode {
  const { dutyLog } = useRuntime();
  const { timezone } = useDriver();
  const { log } = useDutyLog();
  const nowMs = useLogNowMs(CLOCK_INTERVAL_MS);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const correction = useMutation({
    mutationFn: () => dutyLog.correctFutureRecords(),
    onSuccess: () => setIsSheetVisible(false),
  });
  const fixAction = { label: 'Fix', onPress: () => setIsSheetVisible(true) };

  return (
    <>
      {isLogAheadOfClock(log, nowMs) && (
        <Banner
          tone="danger"
          icon="clock-alert-outline"
          title="Your last record is in the future"
          message="Your hours may be wrong. Set this phone to automatic time."
          action={canCorrectClock(log, nowMs) ? fixAction : undefined}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={`Is it ${formatRecordTime(nowMs, timezone)} at your home terminal?`}
        message="If so, your records in the future move back to before now. Check their times afterward, and edit any that are off. Your log keeps the originals."
        confirmLabel="Yes, fix times"
        cancelLabel="No"
        isBusy={correction.isPending}
        onConfirm={correction.mutate}
        onCancel={() => setIsSheetVisible(false)}
      >
        <ErrorBanner error={correction.error} />
      </ConfirmSheet>
    </>
  );
}
