import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { storedDrive } from '../../db/repositories/routeRisk';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import {
  createDrive,
  getTimeoutReason,
  STOP_EXPLANATIONS,
  summarizeDrive,
  type AutomaticStopReason,
  type Drive,
  type DriveSummary,
} from '../../domain/hazards/drive';
import type { LocationFix } from '../../domain/location';
import { createRestartableTimer } from '../../platform/timer';
import type { Core } from '../core';
import type { DriveBlocker, DriveGate } from './driveGate';
import { createDriveMonitor, type DriveMonitor, type DriveView } from './driveMonitor';
import { createDriveNotices } from './driveNotices';
import type { HazardCache } from './hazardCache';
import type { Preview } from './preview';

const STATUS_CHECK_INTERVAL_MS = 2000;

interface DriveState {
  /** Null unless a drive is running. */
  view: DriveView | null;
  /** The drive that ended last, until the next one starts. */
  summary: DriveSummary | null;
}

/** Starts, resumes and ends drives. */
export interface DriveController {
  store: StoreApi<DriveState>;
  /** Returns what blocks the start of a drive, or null once it runs. */
  start(): Promise<DriveBlocker | null>;
  /** Continues the drive of an earlier process, if it is still allowed to run. */
  resume(): Promise<void>;
  stop(): Promise<void>;
  setMuted(isMuted: boolean): Promise<void>;
}

interface Dependencies {
  core: Core;
  gate: DriveGate;
  hazardCache: HazardCache;
  preview: Preview;
}

export function createDriveController({
  core,
  gate,
  hazardCache,
  preview,
}: Dependencies): DriveController {
  const { locationFeed, reportError, session, voiceQueue } = core;
  const { clock, database } = core.services;
  const store = createStore<DriveState>(() => ({ view: null, summary: null }));
  const notices = createDriveNotices(core, () => monitor !== null);
  const statusTimer = createRestartableTimer(clock);
  const mutex = new Mutex();
  let monitor: DriveMonitor | null = null;

  async function openMonitor(drive: Drive): Promise<void> {
    const onView = (view: DriveView): void => store.setState({ view, summary: null });
    monitor = await createDriveMonitor({ core, hazardCache, notices, onView }, drive);
  }

  async function announceStop(reason: AutomaticStopReason): Promise<void> {
    await notices.showAutomaticStop(reason);
    await notices.speakStatus(`Attention. Hazard alerts are off. ${STOP_EXPLANATIONS[reason]}`);
  }

  async function closeMonitor(reason: AutomaticStopReason | null): Promise<void> {
    if (!monitor) return;
    const summary = summarizeDrive(monitor.getDrive(), reason, clock.getNowMs());
    const releases = [
      monitor.close(),
      storedDrive.delete(database, DEVICE_OWNER_ID),
      notices.dismissAll(),
    ];
    monitor = null;
    statusTimer.cancel();
    store.setState({ view: null, summary });
    await Promise.all(releases.map((release) => release.catch(reportError)));
  }

  async function endDrive(reason: AutomaticStopReason | null): Promise<void> {
    if (!monitor) return;
    await closeMonitor(reason);
    if (reason) await announceStop(reason);
    // Released last: once location updates stop, the system can suspend the app.
    await locationFeed.release('drive').catch(reportError);
  }

  function stopDrive(reason: AutomaticStopReason | null): Promise<void> {
    return mutex.runExclusive(() => endDrive(reason));
  }

  async function updateMonitor(fixes: LocationFix[]): Promise<void> {
    statusTimer.restart(() => void updateDrive([]).catch(reportError), STATUS_CHECK_INTERVAL_MS);
    await monitor?.update(fixes);
  }

  async function updateDrive(fixes: LocationFix[]): Promise<void> {
    if (!monitor) return;
    const timeoutReason = getTimeoutReason(monitor.getDrive(), clock.getNowMs());
    await (timeoutReason ? stopDrive(timeoutReason) : updateMonitor(fixes));
  }

  async function startMonitoring(): Promise<void> {
    void voiceQueue.checkVoice();
    await updateMonitor([]);
    if (locationFeed.store.getState().needsForeground) await notices.showRestartRequest();
  }

  async function startDrive(): Promise<DriveBlocker | null> {
    if (monitor) return null;
    const { version } = preview.store.getState().disclaimer;
    const blocker = await gate.findBlocker(version);
    if (blocker) return blocker;

    await notices.dismissAll();
    await openMonitor(createDrive(session.requireDriver().id, version, clock.getNowMs()));
    try {
      await locationFeed.acquire('drive');
    } catch (error) {
      await endDrive(null);
      throw error;
    }
    await startMonitoring();
    return null;
  }

  async function resumeDrive(): Promise<void> {
    const drive = await storedDrive.read(database, DEVICE_OWNER_ID);
    if (!drive) return;
    const canResume = await gate.canResumeDrive(drive);
    const stopReason = preview.store.getState().isWithdrawn
      ? 'previewEnded'
      : getTimeoutReason(drive, clock.getNowMs());
    // The stored debounce can date from an outage that ended after the last save.
    await openMonitor({
      ...drive,
      outageDebounce: { ...drive.outageDebounce, differsSinceMs: null },
    });
    if (!canResume || stopReason) {
      // Not spoken, because the system can relaunch the app long after the drive.
      await closeMonitor(stopReason);
      if (stopReason) await notices.showAutomaticStop(stopReason);
      return;
    }

    await locationFeed.acquire('drive').catch(reportError);
    await startMonitoring();
  }

  locationFeed.onFixes(updateDrive);
  preview.onWithdrawn(() => stopDrive('previewEnded'));
  session.onBeforeSignOut(async () => {
    await stopDrive(null);
    store.setState({ summary: null });
  });

  return {
    store,
    start: () => mutex.runExclusive(startDrive),
    resume: () => mutex.runExclusive(resumeDrive),
    stop: () => stopDrive(null),
    setMuted: async (isMuted) => monitor?.setMuted(isMuted),
  };
}
