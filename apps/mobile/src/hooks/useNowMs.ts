import { useEffect, useState } from 'react';

import { createRestartableTimer } from '../platform/timer';
import { useRuntime } from './useRuntime';

function usePolledTimeMs(getNowMs: () => number, intervalMs: number): number {
  const { appLifecycle, clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const timer = createRestartableTimer(clock);
    function updateTime(): void {
      setNowMs(getNowMs());
      timer.restart(updateTime, intervalMs);
    }
    timer.restart(updateTime, intervalMs);
    const unsubscribe = appLifecycle.onForeground(updateTime);
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, [appLifecycle, clock, getNowMs, intervalMs]);

  return nowMs;
}

/** The phone's time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs: number): number {
  return usePolledTimeMs(useRuntime().services.clock.getNowMs, intervalMs);
}

/** Like `useNowMs`, on the duty log's clock. */
export function useLogNowMs(intervalMs: number): number {
  return usePolledTimeMs(useRuntime().logClock.getNowMs, intervalMs);
}
