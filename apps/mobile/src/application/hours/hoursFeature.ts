import { Mutex } from 'async-mutex';

import type { DutyStatus } from '../../domain/eld/events';
import { findRestShortfall, type RestShortfall } from '../../domain/hours/restMilestones';
import type { HoursSnapshot } from '../../domain/hours/text/hoursSummary';
import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import { createHoursStore, getHoursSnapshot, type HoursStore } from './hoursStore';
import { createWarningSpeaker } from './spokenWarnings';
import { scheduleWarningNotifications } from './warningNotifications';

export interface HoursFeature extends Feature {
  store: HoursStore;
  /** Returns the question to ask if `nextStatus` ends a rest just short of a threshold. */
  findRestShortfall(nextStatus: DutyStatus): RestShortfall | undefined;
  declareAdverseConditions(note: string): Promise<void>;
  withdrawAdverseConditions(): Promise<void>;
}

export function createHoursFeature(core: Core, dutyLog: DutyLogFeature): HoursFeature {
  const { entitlements, locationFeed, reportError, session, vehicleMotion, voiceQueue } = core;
  const { notifications } = core.services;
  const store = createHoursStore(core, dutyLog);
  const speakDueWarning = createWarningSpeaker(core, () => getMonitoredSnapshot()?.hours);
  const notificationMutex = new Mutex();

  /** A locked ELD gives no warnings, except during the drive that it records to its end. */
  function getMonitoredSnapshot(): HoursSnapshot | null {
    const { history } = store.getState();
    if (!history) return null;
    const snapshot = getHoursSnapshot(history, core.logClock.getNowMs());
    return snapshot.hours.status === 'D' || entitlements.get().includes('eld') ? snapshot : null;
  }

  function refreshWarnings(): void {
    speakDueWarning().catch(reportError);
    notificationMutex
      .runExclusive(() => scheduleWarningNotifications(notifications, getMonitoredSnapshot()))
      .catch(reportError);
  }

  // 49 CFR 395 Appendix A, 4.7.1. A moving vehicle keeps its alerts, whatever the log says.
  function updateSleeperSilence(): void {
    const isInSleeper = dutyLog.store.getState().log.timeline.at(-1)?.status === 'SB';
    voiceQueue.setSilenced(isInSleeper && !vehicleMotion.store.getState().isMoving);
  }

  async function recordAdverseConditions(isActive: boolean, note: string): Promise<void> {
    await dutyLog.append(session.requireDriver(), [
      { type: 'adverseConditions', origin: 'driver', isActive, note },
    ]);
  }

  dutyLog.store.subscribe(updateSleeperSilence);
  vehicleMotion.store.subscribe(updateSleeperSilence);
  store.subscribe(refreshWarnings);
  entitlements.subscribe(refreshWarnings);
  // Android suspends timers in the background, where only fixes and recorder frames run code.
  locationFeed.onFixes(speakDueWarning);
  dutyLog.vehicleStore.subscribe(() => void speakDueWarning().catch(reportError));

  return {
    store,
    declareAdverseConditions: (note) => recordAdverseConditions(true, note),
    withdrawAdverseConditions: () => recordAdverseConditions(false, ''),

    findRestShortfall(nextStatus) {
      const { history } = store.getState();
      if (!history) return undefined;
      return findRestShortfall({ ...history, nowMs: core.logClock.getNowMs() }, nextStatus);
    },
  };
}
