import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { FAULT_SUMMARIES } from '../../../domain/recorder/faults';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useIsDriving } from '../../../hooks/useDrive';
import { useDriver } from '../../../hooks/useDriver';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useIsMoving } from '../../../hooks/useIsMoving';

/** The most serious fault of automatic logging, for the screens outside the ELD. */
export function RecordingWarning(): ReactNode {
  const navigation = useNavigation();
  const hasEld = useEntitlement('eld');
  const { isExempt } = useDriver().eldProfile;
  const connection = useRecorder((state) => state.connection);
  const hasMalfunction = useRecorder((state) => state.malfunctions.length > 0);
  const isDisconnectedInUse = useRecorder((state) => state.isDisconnectedInUse);
  const isInDrivingMode = useIsDriving();
  const isMoving = useIsMoving();

  const helpAction = { label: 'What to do', onPress: () => navigation.navigate('RecorderHelp') };
  const selectAction = {
    label: 'Choose truck',
    onPress: () => navigation.navigate('SelectVehicle'),
  };

  if (!hasEld) return null;
  if (hasMalfunction) {
    return (
      <Banner tone="danger" title="ELD malfunction" action={isMoving ? undefined : helpAction} />
    );
  }
  // A disconnect is expected while an off-duty driver is away from the vehicle.
  if (isDisconnectedInUse || (isInDrivingMode && connection === 'disconnected')) {
    return (
      <Banner
        tone="warning"
        title={FAULT_SUMMARIES[2]}
        action={isMoving ? undefined : helpAction}
      />
    );
  }
  if (isInDrivingMode && connection === 'idle' && !isExempt) {
    return (
      <Banner
        icon="truck-outline"
        title="ELD isn’t logging this drive"
        action={isMoving ? undefined : selectAction}
      />
    );
  }
  return null;
}
