import type { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  listUnansweredDrives,
  type UnidentifiedDrive,
} from '../../domain/recorder/unidentifiedDriving';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import type { DutyMonitor } from './dutyMonitor';

interface DriveReviewState {
  /** The drives that the signed-in driver has yet to claim or decline, oldest first. */
  drives: UnidentifiedDrive[];
  /** The driver has postponed the review until the next launch or sign-in. */
  isPostponed: boolean;
}

/** The signed-in driver's review of unidentified driving. */
export interface DriveReview {
  store: StoreApi<DriveReviewState>;
  /** Ends the unidentified drive in progress, and lists the drives to review. */
  load(): Promise<void>;
  setPostponed(isPostponed: boolean): void;
  answerDrive(drive: UnidentifiedDrive, isAccepted: boolean): Promise<void>;
}

export function createDriveReview(
  { session }: Core,
  dutyLog: DutyLogFeature,
  monitor: DutyMonitor,
  mutex: Mutex,
): DriveReview {
  const store = createStore<DriveReviewState>(() => ({ drives: [], isPostponed: false }));

  async function loadDrives(driverId: string): Promise<void> {
    await monitor.loadDeviceLog();
    store.setState({ drives: listUnansweredDrives(monitor.store.getState().deviceLog, driverId) });
  }

  function loadReview(): Promise<void> {
    return mutex.runExclusive(async () => {
      const driver = session.getDriver();
      if (!driver) return;
      const { selection } = monitor.store.getState();
      if (selection) await monitor.endDrive({ fleetId: selection.fleetId }, 'A driver signed in');
      await loadDrives(driver.id);
    });
  }

  session.onSignIn(loadReview);
  session.onBeforeSignOut(async () => store.setState(store.getInitialState()));

  return {
    store,
    load: loadReview,
    setPostponed: (isPostponed) => store.setState({ isPostponed }),

    answerDrive: ({ start }, isAccepted) =>
      mutex.runExclusive(async () => {
        const note = isAccepted ? 'Claimed unidentified driving' : 'Not my driving';
        await dutyLog.answerUnidentifiedDriving({ recordId: start.id, isAccepted, note });
        await loadDrives(session.requireDriver().id);
      }),
  };
}
