import type { ReactNode } from 'react';

import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { LogDownloadButton } from '../log/LogDownloadButton';

/** Replaces a log that is not fully downloaded, whose grid would draw the missing part as off duty. */
export function IncompleteLogState(): ReactNode {
  const { history } = useDutyLog();
  if (history === 'downloading') return <Skeleton heights={[64, 180, 220]} />;
  return (
    <StateView
      icon="cloud-off-outline"
      tone="warning"
      title="Your full log isn’t on this phone yet"
      message="It needs signal once to download. After that, it works without signal."
    >
      <LogDownloadButton />
    </StateView>
  );
}
