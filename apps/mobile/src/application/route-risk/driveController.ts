import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasAcceptance } from '../../db/repositories/disclaimerAcceptances';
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
import type { Core } from '../core';
import { VOICE_PRIORITIES } from '../voiceQueue';
import type { DriveBlocker, DriveGate } from './driveGate';
import { createDriveMonitor, type DriveMonitor, type DriveView } from './driveMonitor';
import type { HazardCache } from './hazardCache';
import type { Preview } from './preview';

const STATUS_CHECK_INTERVAL_MS = 2000;
const NOTICE_ID = 'drive-notice';

interface DriveState {
  /** Null unless a drive is running. */
  view: DriveView | null;
  /** The drive that ended last, until the next one starts. */
  summary: DriveSummary | null;
}

/** Starts, resumes and ends drives. */
export interface DriveController {
  store: StoreApi<DriveState>;
  /** Returns what keeps the drive from starting, or null once it runs. */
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
  const { appLifecycle, clock, database, notifications } = core.services;
  const store = createStore<DriveState>(() => ({ view: null, summary: null }));
  const mutex = new Mutex();
  let monitor: DriveMonitor | null = null;
  let cancelStatusTimer: (() => void) | undefined;

  function showNotice(title: string, body: string): Promise<void> {
    return notifications
      .schedule({ id: NOTICE_ID, title, body, channel: 'alerts' })
      .catch(reportError);
  }

  async function openMonitor(drive: Drive): Promise<void> {
    const onView = (view: DriveView): void => store.setState({ view, summary: null });
    monitor = await createDriveMonitor({ core, hazardCache, onView }, drive);
  }

  async function startTracking(): Promise<void> {
    await locationFeed.acquire('drive');
    void voiceQueue.checkVoice();
    await updateDrive([]);
  }

  async function closeMonitor(reason: AutomaticStopReason | null): Promise<void> {
    if (!monitor) return;
    store.setState({
      view: null,
      summary: summarizeDrive(monitor.getDrive(), reason, clock.getNowMs()),
    });
    const releases = [
      monitor.close(),
      locationFeed.release('drive'),
      storedDrive.delete(database, DEVICE_OWNER_ID),
      notifications.cancel(NOTICE_ID),
    ];
    monitor = null;
    cancelStatusTimer?.();
    await Promise.all(releases.map((release) => release.catch(reportError)));
  }

  async function stopAutomatically(reason: AutomaticStopReason): Promise<void> {
    if (!monitor) return;
    await monitor.close().catch(reportError);
    // Spoken first: once location updates stop, the system can suspend the app.
    const text = `Attention. Hazard alerts are off. ${STOP_EXPLANATIONS[reason]}`;
    await voiceQueue.announce({
      channel: 'status',
      priority: VOICE_PRIORITIES.notice,
      getText: () => text,
    });
    await closeMonitor(reason);
    await showNotice('Driving Mode has ended', STOP_EXPLANATIONS[reason]);
  }

  async function updateDrive(fixes: LocationFix[]): Promise<void> {
    if (!monitor) return;
    const timeoutReason = getTimeoutReason(monitor.getDrive(), clock.getNowMs());
    if (timeoutReason) return mutex.runExclusive(() => stopAutomatically(timeoutReason));

    cancelStatusTimer?.();
    cancelStatusTimer = clock.startTimer(
      () => void updateDrive([]).catch(reportError),
      STATUS_CHECK_INTERVAL_MS,
    );
    await monitor.update(fixes);
  }

  async function startDrive(): Promise<DriveBlocker | null> {
    if (monitor) return null;
    const { version } = preview.store.getState().disclaimer;
    const blocker = await gate.findBlocker(version);
    if (blocker) return blocker;

    await openMonitor(createDrive(session.requireDriver().id, version, clock.getNowMs()));
    try {
      await startTracking();
    } catch (error) {
      await closeMonitor(null);
      throw error;
    }
    return null;
  }

  async function canResume(drive: Drive): Promise<boolean> {
    return (
      drive.driverId === session.getDriver()?.id &&
      !preview.store.getState().isWithdrawn &&
      (await hasAcceptance(database, drive.driverId, drive.disclaimerVersion))
    );
  }

  async function resumeDrive(): Promise<void> {
    const drive = await storedDrive.read(database, DEVICE_OWNER_ID);
    if (!drive) return;
    const isAllowed = await canResume(drive);
    const timeoutReason = getTimeoutReason(drive, clock.getNowMs());
    await openMonitor(drive);
    if (!isAllowed || timeoutReason) {
      await closeMonitor(timeoutReason);
      if (timeoutReason)
        await showNotice('Driving Mode has ended', STOP_EXPLANATIONS[timeoutReason]);
      return;
    }

    await startTracking();
    if (locationFeed.store.getState().needsForeground) {
      await showNotice(
        'Open Mileward to keep hazard alerts on',
        'Your phone restarted the app. Alerts can be late or missing until you open it.',
      );
    }
  }

  const stopDrive = (): Promise<void> => mutex.runExclusive(() => closeMonitor(null));

  locationFeed.onFixes(updateDrive);
  preview.onWithdrawn(() => mutex.runExclusive(() => stopAutomatically('previewEnded')));
  session.onBeforeSignOut(async () => {
    await stopDrive();
    store.setState({ summary: null });
  });
  voiceQueue.store.subscribe((state, previousState) => {
    const hasLostVoice = previousState.isVoiceAvailable && !state.isVoiceAvailable;
    if (monitor && hasLostVoice && !appLifecycle.isInForeground()) {
      void showNotice(
        'Voice alerts are not working',
        'You will hear only a chime for each hazard.',
      );
    }
  });
  appLifecycle.onForeground(() => {
    if (monitor) notifications.cancel(NOTICE_ID).catch(reportError);
  });

  return {
    store,
    start: () => mutex.runExclusive(startDrive),
    resume: resumeDrive,
    stop: stopDrive,
    setMuted: async (isMuted) => monitor?.setMuted(isMuted),
  };
}
