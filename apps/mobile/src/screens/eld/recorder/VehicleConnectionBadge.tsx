import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { CONNECTION_DISPLAY } from './connectionDisplay';

export function VehicleConnectionBadge(): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRecorder((state) => state.vehicle);
  const { label, icon, tone } = CONNECTION_DISPLAY[useRecorder((state) => state.connection)];
  const isMoving = useIsMoving();
  const name = vehicle ? `Unit ${vehicle.unitNumber}` : 'No truck';

  return (
    <Touchable
      aria-label={`${name}, ${label}`}
      disabled={isMoving}
      onPress={() => navigation.navigate('SelectVehicle')}
      style={styles.target}
    >
      <Badge label={name} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
