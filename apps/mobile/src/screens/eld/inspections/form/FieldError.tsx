import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';

export function FieldError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
