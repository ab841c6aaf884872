import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { Vehicle } from '../../../domain/recorder/vehicle';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useRuntime } from '../../../hooks/useRuntime';
import { CurrentVehicleCard } from './CurrentVehicleCard';
import { DisconnectCard } from './DisconnectCard';
import { VehicleList } from './VehicleList';

export function SelectVehicleScreen(): ReactNode {
  const navigation = useNavigation();
  const { recorder, services } = useRuntime();
  const vehicle = useRecorder((state) => state.vehicle);
  const isMoving = useRecorder((state) => state.isMoving);
  const [isLeaving, setIsLeaving] = useState(false);

  const selection = useMutation({
    async mutationFn(newVehicle: Vehicle) {
      const access = await recorder.requestPermissions();
      await recorder.selectVehicle(newVehicle);
      // Otherwise the screen stays, to say what Bluetooth needs.
      if (access !== 'ready') return;
      navigation.goBack();
      await services.haptics.playSuccess();
    },
  });
  const deselection = useMutation({
    mutationFn: () => recorder.selectVehicle(null),
    onSettled: () => setIsLeaving(false),
  });
  const error = selection.error ?? deselection.error;

  function selectVehicle(newVehicle: Vehicle): void {
    if (!selection.isPending) selection.mutate(newVehicle);
  }

  return (
    <Screen
      header={<ScreenHeader title={vehicle ? 'Your truck' : 'Choose your truck'} isModal />}
      footer={
        vehicle &&
        !isMoving && (
          <Button label="Leave this truck" variant="outlined" onPress={() => setIsLeaving(true)} />
        )
      }
    >
      <ErrorBanner error={error} />
      {vehicle ? (
        <CurrentVehicleCard vehicle={vehicle} />
      ) : (
        <AppText color="textMuted">
          Mileward connects to the truck over Bluetooth and uses your location to log driving, even
          when the app is closed.
        </AppText>
      )}
      <DisconnectCard />
      {isMoving ? (
        <Banner title="Stop the truck to switch or leave it." />
      ) : (
        <VehicleList selectedVehicle={vehicle} onSelect={selectVehicle} />
      )}
      <ConfirmSheet
        isVisible={isLeaving && !isMoving}
        title="Leave this truck?"
        message="Driving won’t be recorded automatically until you choose a truck again."
        confirmLabel="Leave truck"
        isBusy={deselection.isPending}
        onConfirm={deselection.mutate}
        onCancel={() => setIsLeaving(false)}
      />
    </Screen>
  );
}
