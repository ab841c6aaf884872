import type { ReactNode } from 'react';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { Vehicle } from '../../../domain/recorder/vehicle';

type Props = Readonly<{ vehicle: Pick<Vehicle, 'unitNumber' | 'vin'> | null; onPress: () => void }>;

export function VehicleRow({ vehicle, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="truck-outline" />}
      title={vehicle ? `Unit ${vehicle.unitNumber}` : 'Choose your truck'}
      subtitle={vehicle && `VIN ${vehicle.vin}`}
      onPress={onPress}
    />
  );
}
