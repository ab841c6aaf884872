import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useRuntime } from '../../../hooks/useRuntime';
import { DISCONNECT_HELP } from './connectionDisplay';

/** Why the vehicle unit is disconnected, and the way back. Nothing while it is connected. */
export function DisconnectCard(): ReactNode {
  const { recorder, services } = useRuntime();
  const cause = useRecorder((state) => state.disconnectCause);
  const permissionRequest = useMutation({
    async mutationFn() {
      // After a refusal the system can skip its prompt, and only Settings grants the permission.
      const access = await recorder.requestPermissions();
      if (access === 'denied') await services.appLifecycle.openSystemSettings();
    },
  });
  if (!cause) return null;

  const { title, remedy } = DISCONNECT_HELP[cause];
  return (
    <Card fill="warningSoft">
      <View role="alert">
        <AppText variant="bodyStrong" color="warning">
          {title}
        </AppText>
        <AppText color="warning">{remedy}</AppText>
      </View>
      {cause === 'denied' && (
        <Button
          label="Allow Bluetooth"
          icon="bluetooth"
          size="compact"
          isBusy={permissionRequest.isPending}
          onPress={permissionRequest.mutate}
        />
      )}
    </Card>
  );
}
