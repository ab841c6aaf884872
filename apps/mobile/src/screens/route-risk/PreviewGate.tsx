import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { useRuntime } from '../../hooks/useRuntime';

/** Replaces a Route Risk screen while the server has withdrawn the preview. */
export function PreviewGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const navigation = useNavigation();
  const isWithdrawn = useStore(useRuntime().routeRisk.preview.store, (state) => state.isWithdrawn);
  if (!isWithdrawn) return children;

  return (
    <Screen header={<ScreenHeader title="Route Risk" />}>
      <StateView
        icon="flag-checkered"
        tone="neutral"
        title="This preview has ended"
        message="Hazard alerts and road conditions are off. Thank you for trying them."
      >
        <Button
          label="Give feedback"
          variant="outlined"
          onPress={() => navigation.navigate('Feedback', { feature: 'route_risk' })}
        />
      </StateView>
    </Screen>
  );
}
