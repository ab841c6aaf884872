import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" accessibilityLiveRegion="polite" variant="label" color="danger">
      {message}
    </AppText>
  );
}
