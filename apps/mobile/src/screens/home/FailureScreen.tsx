import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';

type Props = Readonly<{ title: string; message: string; onRetry: () => void }>;

export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  return (
    <Screen>
      <StateView icon="alert-circle-outline" tone="warning" title={title} message={message}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </StateView>
    </Screen>
  );
}
