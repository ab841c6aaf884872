import { useEffect, useId } from 'react';

import { useRuntime } from './useRuntime';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { services, reportError } = useRuntime();
  const tag = useId();
  useEffect(() => {
    services.wakeLock.acquire(tag).catch(reportError);
    return () => void services.wakeLock.release(tag).catch(reportError);
  }, [services, reportError, tag]);
}
