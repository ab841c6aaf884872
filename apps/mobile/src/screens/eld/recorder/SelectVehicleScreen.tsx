import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRuntime } from '../../../hooks/useRuntime';
import { useVehicles } from '../../../hooks/useVehicles';

export function SelectVehicleScreen(): ReactNode {
  const navigation = useNavigation();
  const { data: vehicles = [] } = useVehicles();
  const selection = useMutation({
    mutationFn: useRuntime().recorder.selectVehicle,
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Screen header={<ScreenHeader title="Choose your truck" isModal />}>
      <ListCard>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={`Unit ${vehicle.unitNumber}`}
            onPress={() => selection.mutate(vehicle)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
