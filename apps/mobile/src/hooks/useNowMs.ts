import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

/** The current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs: number): number {
  const { appLifecycle, clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(updateTime, intervalMs);
    function updateTime(): void {
      setNowMs(clock.getNowMs());
      cancelTimer();
      cancelTimer = clock.startTimer(updateTime, intervalMs);
    }
    const unsubscribe = appLifecycle.onForeground(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);

  return nowMs;
}
