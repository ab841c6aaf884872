import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { StatRow } from '../../../components/StatRow';
import { WrappingRow } from '../../../components/WrappingRow';
import type { Vehicle } from '../../../domain/recorder/vehicle';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { CONNECTION_DISPLAY } from './connectionDisplay';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export function CurrentVehicleCard({ vehicle }: Readonly<{ vehicle: Vehicle }>): ReactNode {
  const connection = useRecorder((state) => state.connection);
  const reading = useRecorder((state) => state.reading);
  const engineVin = useRecorder((state) => state.engineVin);

  return (
    <Card>
      <View>
        <WrappingRow>
          <AppText variant="headline">Unit {vehicle.unitNumber}</AppText>
          <Badge {...CONNECTION_DISPLAY[connection]} />
        </WrappingRow>
        <AppText variant="secondary" color="textMuted">
          VIN {engineVin ?? vehicle.vin}
        </AppText>
      </View>
      {engineVin !== null && engineVin !== vehicle.vin && (
        <AppText role="alert" variant="label" color="warning">
          Your fleet lists VIN {vehicle.vin} for this unit. Check that you chose the right truck.
        </AppText>
      )}
      {reading && (
        <StatRow
          stats={[
            {
              label: 'Miles',
              value: Math.floor(reading.odometerMi).toLocaleString('en-US'),
            },
            {
              label: 'Engine hours',
              value: reading.engineHours.toLocaleString('en-US', ONE_DECIMAL),
            },
            { label: 'Engine', value: reading.isEngineOn ? 'On' : 'Off' },
          ]}
        />
      )}
    </Card>
  );
}
