import type { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAutomaticDriving } from '../../domain/eld/automaticDriving';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import type { LogProfile } from '../duty-log/logStorage';
import type { DutyMonitor } from './dutyMonitor';
import { getDriverId } from './eventBuffer';
import { openRecorderLink, type LinkState, type RecorderLink } from './recorderLink';
import {
  buildRecorderState,
  buildVehicleState,
  IDLE_RECORDER_STATE,
  type RecorderState,
} from './recorderState';

const DISCONNECTED_CHECK_INTERVAL_MS = 1000;

/** Keeps the link open while there is a profile to record for, and feeds it to the monitor. */
interface Recording {
  store: StoreApi<RecorderState>;
  start(): void;
  reconnect(): void;
  /** Applies overdue deadlines, so that the driver's next action extends no finished drive. */
  applyDeadlines(): Promise<void>;
}

export function createRecording(
  core: Core,
  dutyLog: DutyLogFeature,
  monitor: DutyMonitor,
  mutex: Mutex,
): Recording {
  const { services, session, entitlements, locationFeed, reportError } = core;
  const store = createStore(() => IDLE_RECORDER_STATE);
  let link: RecorderLink | undefined;
  let linkedRecorderId: string | undefined;
  let cancelCheckTimer: (() => void) | undefined;
  let hasLocationFeed = false;
  let isSigningOut = false;

  function isDriveInProgress(): boolean {
    const record = monitor.getDriverRecord();
    if (record?.specialCategory) return monitor.store.getState().state.motion.isMoving;
    return record !== undefined && isAutomaticDriving(record);
  }

  function getProfile(): LogProfile | null {
    const { selection } = monitor.store.getState();
    const driver = session.getDriver();
    if (!selection || (driver && driver.fleetId !== selection.fleetId)) return null;
    if (!driver || isSigningOut) return { fleetId: selection.fleetId };
    // A drive is recorded to its end, even if the entitlement expires during it.
    return entitlements.get().includes('eld') || isDriveInProgress() ? driver : null;
  }

  async function observeLink(linkState: LinkState): Promise<void> {
    const observedLink = link;
    await mutex.runExclusive(async () => {
      const profile = getProfile();
      if (profile && link === observedLink) await monitor.observeLink(profile, linkState);
    });
    cancelCheckTimer?.();
    if (link?.getState().connection !== 'disconnected') return;
    cancelCheckTimer = services.clock.startTimer(
      () => void observeDisconnect(),
      DISCONNECTED_CHECK_INTERVAL_MS,
    );
  }

  // While connected, each frame checks the deadlines. Otherwise a timer and location callbacks do,
  // but not during the first attempt: its odometer can show that a drive went on.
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

  function publishState(state: RecorderState): void {
    const { malfunctions, diagnostics } = store.getState();
    const monitorState = monitor.store.getState().state;
    core.logClock.setOffsetMs(state.vehicle ? monitorState.clockOffsetMs : 0);
    store.setState({
      ...state,
      malfunctions: shallow(malfunctions, state.malfunctions) ? malfunctions : state.malfunctions,
      diagnostics: shallow(diagnostics, state.diagnostics) ? diagnostics : state.diagnostics,
    });
    dutyLog.vehicleStore.setState(buildVehicleState(state, monitorState));
    core.vehicleMotion.reportMotion('recorder', state.isMoving);
  }

  function updateRecording(): void {
    const snapshot = monitor.store.getState();
    const profile = getProfile();
    if (!profile && !link) return;
    updateLink(profile ? snapshot.selection?.vehicle.recorderId : undefined);
    if (!profile || !link) {
      updateLocationFeed(false);
      return publishState(IDLE_RECORDER_STATE);
    }
    const linkState = link.getState();
    // A signed-out phone is not tracked away from the vehicle.
    updateLocationFeed(getDriverId(profile) !== null || linkState.connection !== 'disconnected');
    publishState(buildRecorderState(snapshot, linkState, profile, monitor.getDriverRecord()));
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
