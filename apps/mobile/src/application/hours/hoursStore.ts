import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDriveShiftMs } from '../../domain/eld/automaticDriving';
import type { TimelineEntry } from '../../domain/eld/timeline';
import type { DutyHistory } from '../../domain/hours/dutyHistory';
import { createHoursCalculator, type HoursCalculator } from '../../domain/hours/hoursOfService';
import type { HoursSnapshot } from '../../domain/hours/text/hoursSummary';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';

interface RestoredHistory extends DutyHistory {
  dutyRecords: readonly TimelineEntry[];
  calculateHours: HoursCalculator;
}

/** `history` is null until the signed-in driver's log is restored: a partial log has no timers. */
export type HoursStore = StoreApi<{ history: RestoredHistory | null }>;

/** Applies the rules again only when the log, the time zone or the cycle rule changes. */
export function createHoursStore({ session }: Core, dutyLog: DutyLogFeature): HoursStore {
  const store: HoursStore = createStore(() => ({ history: buildHistory() }));

  function buildHistory(): RestoredHistory | null {
    const driver = session.getDriver();
    const { driverId, log, history } = dutyLog.store.getState();
    if (driver?.id !== driverId || history !== 'restored') return null;
    const dutyHistory = {
      dutyRecords: log.timeline,
      timezone: driver.timezone,
      cycleRule: driver.fleet.cycleRule,
    };
    return { ...dutyHistory, calculateHours: createHoursCalculator(dutyHistory) };
  }

  dutyLog.store.subscribe(() => store.setState({ history: buildHistory() }));
  session.store.subscribe(({ driver }, { driver: previousDriver }) => {
    const hasSameSettings =
      driver?.timezone === previousDriver?.timezone &&
      driver?.fleet.cycleRule === previousDriver?.fleet.cycleRule;
    if (!hasSameSettings) store.setState({ history: buildHistory() });
  });
  return store;
}

/** A `clockMs` that is behind the log hides no record, and does not pause the timers of a drive. */
export function getHoursSnapshot(history: RestoredHistory, clockMs: number): HoursSnapshot {
  const { calculateHours, dutyRecords, timezone } = history;
  const entry = dutyRecords.at(-1);
  const nowMs = entry ? Math.max(clockMs + getDriveShiftMs(entry.record), entry.startAt) : clockMs;
  return { hours: calculateHours(nowMs), calculateHours, timezone };
}
