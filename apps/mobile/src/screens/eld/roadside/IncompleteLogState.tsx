import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useDutyLog } from '../../../hooks/useDutyLog';
import { useRuntime } from '../../../hooks/useRuntime';

/** Replaces a log that is not fully downloaded, whose grid would draw the missing part as off duty. */
export function IncompleteLogState(): ReactNode {
  const { dutyLog, reportError } = useRuntime();
  const { history } = useDutyLog();
  if (history === 'downloading') return <Skeleton heights={[64, 180, 220]} />;
  return (
    <StateView
      icon="cloud-off-outline"
      tone="warning"
      title="Your full log isn’t on this phone yet"
      message="It needs signal once to download. After that, it works without signal."
    >
      <Button label="Retry" icon="refresh" onPress={() => dutyLog.download().catch(reportError)} />
    </StateView>
  );
}
