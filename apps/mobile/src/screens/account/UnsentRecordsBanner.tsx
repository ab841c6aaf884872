import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useHasPostponedRecords } from '../../hooks/useUnsentRecords';

/** After a password reset or an expiry, a signed-out driver's records need a new sign-in. */
export function UnsentRecordsBanner(): ReactNode {
  if (!useHasPostponedRecords()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title="This phone has unsent records"
      message="Don’t uninstall the app. With signal they’re sent by themselves. If this message stays, their driver must sign in again."
    />
  );
}
