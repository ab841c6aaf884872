import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { getTripDetails } from '../../../domain/eld/log';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatUserName, joinDetails } from './recordText';

export function TripDetailsCard(): ReactNode {
  const navigation = useNavigation();
  const vehicle = useStore(useRuntime().recorder.store, (state) => state.vehicle);
  const { log, history } = useDutyLog();
  const { trailerNumbers, shippingDocument, coDriver } = getTripDetails(log);
  const summary = joinDetails(
    vehicle && `Unit ${vehicle.unitNumber}`,
    trailerNumbers.length > 0 && `Trailer ${trailerNumbers.join(', ')}`,
    shippingDocument || (history === 'restored' && 'No shipping document'),
    coDriver && `With ${formatUserName(coDriver)}`,
  );
  return (
    <ListCard>
      <ListRow
        title="Trip details"
        subtitle={summary}
        leading={<IconTile icon="truck-outline" />}
        onPress={() => navigation.navigate('TripDetails')}
      />
    </ListCard>
  );
}
