import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { Vehicle } from '../../../domain/recorder/vehicle';

type Props = Readonly<{ vehicle: Pick<Vehicle, 'unitNumber' | 'vin'> | null; onPress: () => void }>;

export function VehicleRow({ vehicle, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="truck-outline" />}
      title={vehicle ? `Unit ${vehicle.unitNumber}` : 'Choose a truck'}
      subtitle={
        vehicle && (
          // Any larger, the 17 characters would break across lines.
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
            VIN {vehicle.vin}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
