import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useIsDriving } from '../../hooks/useDrive';
import { useRuntime } from '../../hooks/useRuntime';

type Props = Readonly<{ title: string; message: string; onRetry: () => void }>;

/** Replaces every other screen, including Driving Mode, so it has its own button to stop a drive. */
export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  const { reportError, routeRisk } = useRuntime();
  const isDriving = useIsDriving();
  return (
    <Screen>
      <StateView icon="alert-circle-outline" tone="warning" title={title} message={message}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
        {isDriving && (
          <Button
            label="Stop Driving Mode"
            icon="stop"
            variant="tonalDanger"
            onPress={() => routeRisk.drive.stop().catch(reportError)}
          />
        )}
      </StateView>
    </Screen>
  );
}
