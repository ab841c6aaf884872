import type { ReactNode } from 'react';

import { hasStatus } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { getErrorMessage } from '../../components/errorMessage';

export function SignInFailure({
  error,
  onRetry,
}: Readonly<{ error: unknown; onRetry: () => void }>): ReactNode {
  if (hasStatus(error, 401)) return <Banner tone="danger" title="Email or password is incorrect" />;
  return (
    <Banner
      tone="danger"
      title={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
