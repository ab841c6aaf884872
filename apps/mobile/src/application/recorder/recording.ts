import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { isAutomaticDriving } from '../../domain/eld/automaticDriving';
import { getDriverId, type LogProfile } from '../../domain/eld/logProfile';
import { createRestartableTimer } from '../../platform/timer';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import type { DutyMonitor } from './dutyMonitor';
import { openRecorderLink, type LinkState, type RecorderLink } from './recorderLink';
import { buildRecorderState, IDLE_RECORDER_STATE, type RecorderState } from './recorderState';
import { createStatePublisher } from './statePublisher';

const DISCONNECTED_CHECK_INTERVAL_MS = 1000;

/** Keeps the link open while there is a profile to record for, and feeds it to the monitor. */
interface Recording {
  store: StoreApi<RecorderState>;
  start(): void;
  reconnect(): void;
  /** Applies overdue deadlines, so that the driver's next action extends no finished drive. */
  applyDeadlines(): Promise<void>;
}

function isDriveInProgress(monitor: DutyMonitor): boolean {
  const record = monitor.getDriverRecord();
  if (record?.specialCategory) return monitor.store.getState().state.motion.isMoving;
  return record !== undefined && isAutomaticDriving(record);
}

export function createRecording(
  core: Core,
  dutyLog: DutyLogFeature,
  monitor: DutyMonitor,
  mutex: Mutex,
): Recording {
  const { services, session, entitlements, locationFeed, reportError } = core;
  const { store, publishState } = createStatePublisher(core, dutyLog);
  const checkTimer = createRestartableTimer(services.clock);
  let link: RecorderLink | undefined;
  let linkedRecorderId: string | undefined;
  let hasLocationFeed = false;
  let isSigningOut = false;

  function getProfile(): LogProfile | null {
    const { selection } = monitor.store.getState();
    const driver = session.getDriver();
    if (!selection || (driver && driver.fleetId !== selection.fleetId)) return null;
    if (!driver || isSigningOut) return { fleetId: selection.fleetId };
    // A drive is recorded to its end, even if the entitlement expires during it.
    return entitlements.get().includes('eld') || isDriveInProgress(monitor) ? driver : null;
  }

  async function observeLink(linkState: LinkState): Promise<void> {
    const observedLink = link;
    await mutex.runExclusive(async () => {
      const profile = getProfile();
      if (profile && link === observedLink) await monitor.observeLink(profile, linkState);
    });
    checkTimer.cancel();
    if (link?.getState().connection !== 'disconnected') return;
    checkTimer.restart(() => void observeDisconnect(), DISCONNECTED_CHECK_INTERVAL_MS);
  }

  // While connected, each frame checks the deadlines. Otherwise a timer and location callbacks do,
  // but not during the first attempt: its odometer can show that a drive continued.
  async function observeDisconnect(): Promise<void> {
    const linkState = link?.getState();
    if (linkState?.connection === 'disconnected') await observeLink(linkState);
  }

  async function applyDeadlines(): Promise<void> {
    const linkState = link?.getState();
    if (linkState && !linkState.reading) await observeLink(linkState);
    await mutex.runExclusive(monitor.flushEvents);
  }

  function updateLink(recorderId: string | undefined): void {
    if (recorderId === linkedRecorderId) return;
    linkedRecorderId = recorderId;
    link?.close();
    link = recorderId ? openRecorderLink(services, recorderId, observeLink) : undefined;
  }

  // Besides positions, the feed provides the foreground service that keeps Android's process alive.
  function updateLocationFeed(isNeeded: boolean): void {
    if (isNeeded === hasLocationFeed) return;
    hasLocationFeed = isNeeded;
    (isNeeded ? locationFeed.acquire('eld') : locationFeed.release('eld')).catch(reportError);
  }

  function updateRecording(): void {
    const snapshot = monitor.store.getState();
    const profile = getProfile();
    if (!profile && !link) return;
    updateLink(profile ? snapshot.selection?.vehicle.recorderId : undefined);
    if (!profile || !link) {
      updateLocationFeed(false);
      return publishState(IDLE_RECORDER_STATE, snapshot.state);
    }
    const linkState = link.getState();
    // A signed-out phone is not tracked away from the vehicle.
    updateLocationFeed(getDriverId(profile) !== null || linkState.connection !== 'disconnected');
    const state = buildRecorderState(snapshot, linkState, profile, monitor.getDriverRecord());
    publishState(state, snapshot.state);
  }

  const reconnectLink = (): void => link?.reconnect();

  dutyLog.onBeforeStatusChange(applyDeadlines);
  session.onBeforeSignOut(async (driver) => {
    await applyDeadlines();
    await mutex.runExclusive(async () => {
      if (!getProfile()) return;
      await monitor.endDrive(driver, 'Signed out');
      // A frame that arrives before the session ends must not start a new drive for this driver.
      isSigningOut = true;
    });
  });

  return {
    store,
    applyDeadlines,
    reconnect: reconnectLink,

    start() {
      session.store.subscribe(() => {
        isSigningOut = false;
        updateRecording();
      });
      monitor.store.subscribe(updateRecording);
      dutyLog.store.subscribe(updateRecording);
      entitlements.subscribe(updateRecording);
      locationFeed.onFixes(observeDisconnect);
      services.appLifecycle.onForeground(reconnectLink);
      updateRecording();
    },
  };
}
