import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

function usePolledTimeMs(getNowMs: () => number, intervalMs: number): number {
  const { appLifecycle, clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(updateTime, intervalMs);
    function updateTime(): void {
      setNowMs(getNowMs());
      cancelTimer();
      cancelTimer = clock.startTimer(updateTime, intervalMs);
    }
    const unsubscribe = appLifecycle.onForeground(updateTime);
    return () => {
      cancelTimer();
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
