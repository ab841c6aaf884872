import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { getErrorMessage } from './errorMessage';

type Props = Readonly<{
  error: Error | null;
  /** Names what failed, above the cause. */
  title?: string;
}>;

/** Renders nothing while `error` is null. */
export function ErrorBanner({ error, title }: Props): ReactNode {
  if (!error) return null;
  const message = getErrorMessage(error);
  return <Banner tone="danger" {...(title ? { title, message } : { title: message })} />;
}
