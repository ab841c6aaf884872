import { storedDrive } from '../../db/repositories/routeRisk';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import {
  debounceOutage,
  getAlertStatus,
  getOutage,
  type AlertConditions,
  type AlertStatus,
} from '../../domain/hazards/alertStatus';
import { recordMovement, type Drive } from '../../domain/hazards/drive';
import { isMovingFix } from '../../domain/hazards/fixFilter';
import type { Hazard } from '../../domain/hazards/hazard';
import type { NextHazard } from '../../domain/hazards/nextHazard';
import type { LocationFix } from '../../domain/location';
import type { Core } from '../core';
import { isVoiceFailure } from '../voiceQueue';
import { createDriveMaintenance } from './driveMaintenance';
import type { DriveNotices } from './driveNotices';
import { createHazardAlerter, type FixObservation } from './hazardAlerter';
import type { HazardCache } from './hazardCache';
import { createWatchdog } from './watchdog';

/** The view state of Driving Mode. */
export interface DriveView {
  status: AlertStatus;
  isMuted: boolean;
  /** Null while there is no recent fix. */
  speedMps: number | null;
  nextHazard: NextHazard | null;
}

/** Runs one drive. */
export interface DriveMonitor {
  getDrive(): Drive;
  /** Handles one location callback, or a timer tick without fixes. Calls may overlap. */
  update(fixes: LocationFix[]): Promise<void>;
  setMuted(isMuted: boolean): Promise<void>;
  /** Silences the drive. An `update` that is still pending has no further effect. */
  close(): Promise<void>;
}

interface Dependencies {
  core: Core;
  hazardCache: HazardCache;
  notices: DriveNotices;
  onView(view: DriveView): void;
}

function readAlertConditions(
  { locationFeed, services, voiceQueue }: Core,
  drive: Drive,
  observation: FixObservation | null,
): AlertConditions {
  const { voiceFailure, isSilenced } = voiceQueue.store.getState();
  return {
    hasSteadyFixes: observation?.isSignalSteady ?? false,
    hasHazardData: observation?.hasHazardData ?? false,
    hasBackgroundAccess: locationFeed.store.getState().access === 'background',
    isInForeground: services.appLifecycle.isInForeground(),
    isMuted: drive.isMuted || isSilenced,
    isVoiceAvailable: voiceFailure === null,
  };
}

export async function createDriveMonitor(
  { core, hazardCache, notices, onView }: Dependencies,
  initialDrive: Drive,
): Promise<DriveMonitor> {
  const { reportError, vehicleMotion, voiceQueue } = core;
  const { appLifecycle, clock, database } = core.services;
  const alerter = await createHazardAlerter(core, hazardCache, initialDrive.driverId);
  const watchdog = createWatchdog(core);
  let drive = initialDrive;
  let isClosed = false;

  const saveDrive = (): Promise<void> => storedDrive.write(database, DEVICE_OWNER_ID, drive);
  const startMaintenanceTasks = createDriveMaintenance(core, hazardCache, saveDrive);
  const getConditions = (): AlertConditions =>
    readAlertConditions(core, drive, alerter.getCurrentObservation());

  function publishView(): void {
    const observation = alerter.getCurrentObservation();
    vehicleMotion.reportMotion('gps', observation !== null && isMovingFix(observation.fix));
    onView({
      status: getAlertStatus(getConditions()),
      isMuted: drive.isMuted,
      speedMps: observation?.fix.speedMps ?? null,
      nextHazard: observation?.nextHazard ?? null,
    });
  }

  async function observeFixes(fixes: LocationFix[]): Promise<FixObservation[]> {
    // Both platforms can deliver background fixes without the background permission.
    if (getOutage(getConditions()) === 'foregroundOnly') return [];
    const observations: FixObservation[] = [];
    for (const fix of fixes) {
      const observation = await alerter.observeFix(fix).catch(reportError);
      if (!observation) continue;
      observations.push(observation);
      if (isMovingFix(observation.fix)) drive = recordMovement(drive, fix, clock.getNowMs());
    }
    return observations;
  }

  async function deliverAlert(hazard: Hazard): Promise<void> {
    if (drive.isMuted) return alerter.clearCooldown(hazard);
    if (await alerter.speakAlert(hazard)) drive = { ...drive, alertCount: drive.alertCount + 1 };
  }

  async function announceOutage(): Promise<void> {
    const conditions = getConditions();
    // An outage that begins while muted is announced after unmuting.
    if (conditions.isMuted) return;
    const previousState = watchdog.hasFired()
      ? { isOutageAnnounced: true, differsSinceMs: null }
      : drive.outageDebounce;
    const { state, phrase } = debounceOutage(
      previousState,
      getOutage(conditions),
      clock.getNowMs(),
    );
    drive = { ...drive, outageDebounce: state };
    if (!phrase) return;
    const [outcome] = await Promise.all([
      notices.speakStatus(phrase),
      saveDrive().catch(reportError),
    ]);
    if (isVoiceFailure(outcome) && !isClosed) await notices.showUnspokenStatus(phrase);
  }

  function cancelSpeech(): void {
    voiceQueue.cancelChannel('hazard');
    voiceQueue.cancelChannel('status');
  }

  return {
    getDrive: () => drive,

    async update(fixes) {
      const observations = await observeFixes(fixes);
      if (isClosed) return;
      publishView();

      const alertedHazards = observations.flatMap((observation) => observation.alertedHazards);
      const newestFix = observations.at(-1)?.fix;
      const tasks = [
        ...alertedHazards.map(deliverAlert),
        announceOutage(),
        ...startMaintenanceTasks(newestFix),
      ];
      if (newestFix || appLifecycle.isInForeground() || !watchdog.hasStarted()) {
        tasks.push(watchdog.postpone());
      }
      await Promise.all(tasks.map((task) => task.catch(reportError)));
    },

    async setMuted(isMuted) {
      drive = { ...drive, isMuted };
      if (isMuted) cancelSpeech();
      publishView();
      await saveDrive();
    },

    async close() {
      isClosed = true;
      cancelSpeech();
      vehicleMotion.reportMotion('gps', false);
      await watchdog.cancel();
    },
  };
}
