import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useIsMoving } from '../../../hooks/useIsMoving';

/** Stopping Driving Mode does not change the duty status, so driving time continues to accrue. */
export function StillDrivingBanner(): ReactNode {
  const navigation = useNavigation();
  const hasEld = useEntitlement('eld');
  const isMoving = useIsMoving();
  const status = useDutyLog().log.timeline.at(-1)?.status;
  if (!hasEld || isMoving || status !== 'D') return null;

  return (
    <Banner
      tone="warning"
      icon="timer-outline"
      title="Your log still shows Driving"
      action={{ label: 'Change status', onPress: () => navigation.navigate('StatusChange') }}
    />
  );
}
