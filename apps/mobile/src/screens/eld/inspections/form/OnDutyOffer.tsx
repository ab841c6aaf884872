import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { getEventLocation } from '../../../../domain/eld/eventLocation';
import { useDutyLog } from '../../../../hooks/eld/useDutyLog';
import { useIsMoving } from '../../../../hooks/useIsMoving';
import { useRuntime } from '../../../../hooks/useRuntime';

/** Inspecting a vehicle is on-duty time (49 CFR 395.2). `note` annotates the status change. */
export function OnDutyOffer({ note }: Readonly<{ note: string }>): ReactNode {
  const navigation = useNavigation();
  const { dutyLog, hours, locationFeed, services, reportError } = useRuntime();
  const { log, history } = useDutyLog();
  const [isAnswered, setIsAnswered] = useState(false);
  const [shortfall] = useState(() => hours.findRestShortfall('ON'));
  const status = log.timeline.at(-1)?.status ?? 'OFF';
  const isMoving = useIsMoving();
  const isVisible = !isAnswered && !isMoving && history === 'restored' && status !== 'ON';
  const statusChange = useMutation({
    mutationFn: () => dutyLog.changeStatus({ status: 'ON', note }),
    onSuccess: () => setIsAnswered(true),
  });

  useEffect(() => {
    if (isVisible) locationFeed.getCurrentFix().catch(reportError);
  }, [isVisible, locationFeed, reportError]);

  function goOnDuty(): void {
    const context = {
      lastFix: locationFeed.store.getState().lastFix,
      vehicleState: dutyLog.vehicleStore.getState(),
      nowMs: services.clock.getNowMs(),
    };
    if (getEventLocation(context, false).locationSource === 'gps') return statusChange.mutate();
    // Without a position the record needs a typed location, which that screen asks for.
    setIsAnswered(true);
    navigation.navigate('StatusChange');
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Go On Duty first?"
      message={`Your log shows you ${status === 'D' ? 'driving' : 'resting'}, and an inspection counts as On Duty time.`}
      confirmLabel="Go On Duty"
      cancelLabel="Not now"
      isBusy={statusChange.isPending}
      onConfirm={goOnDuty}
      onCancel={() => setIsAnswered(true)}
    >
      {shortfall && <Banner tone="warning" title={shortfall.title} message={shortfall.message} />}
      <ErrorBanner error={statusChange.error} />
    </ConfirmSheet>
  );
}
