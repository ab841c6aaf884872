import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getHoursSnapshot } from '../../application/hours/hoursStore';
import type { HoursSnapshot } from '../../domain/hours/text/hoursSummary';
import { useLogNowMs } from '../useNowMs';
import { useRuntime } from '../useRuntime';

const TICK_INTERVAL_MS = 5000;

/** The signed-in driver's current hours, or null until the log is restored. */
export function useHours(): HoursSnapshot | null {
  const history = useStore(useRuntime().hours.store, (state) => state.history);
  const nowMs = useLogNowMs(TICK_INTERVAL_MS);
  return useMemo(() => history && getHoursSnapshot(history, nowMs), [history, nowMs]);
}
