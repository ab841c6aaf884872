import type { ReactNode } from 'react';

import { NetworkError } from '../api/errors';
import { Button } from './Button';
import { getErrorMessage } from './errorMessage';
import { StateView } from './StateView';

type Props = Readonly<{ title: string; error: unknown; onRetry: () => void; isRetrying?: boolean }>;

export function ErrorState({ title, error, onRetry, isRetrying }: Props): ReactNode {
  return (
    <StateView
      icon={error instanceof NetworkError ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} isBusy={isRetrying} />
    </StateView>
  );
}
