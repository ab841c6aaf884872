import {
  deleteAlert,
  deleteAlertsBefore,
  insertAlert,
  listAlerts,
} from '../../db/repositories/alertLog';
import { createDetectionState, detectAlerts } from '../../domain/hazards/alertDetection';
import { buildAlertPhrase } from '../../domain/hazards/alertPhrase';
import {
  ALERT_COOLDOWN_MS,
  GPS_TIMEOUT_MS,
  MAX_QUEUED_ALERT_AGE_MS,
  MIN_STEADY_SIGNAL_MS,
} from '../../domain/hazards/alertRules';
import type { VehicleFix } from '../../domain/hazards/fixFilter';
import type { Hazard } from '../../domain/hazards/hazard';
import type { NextHazard } from '../../domain/hazards/nextHazard';
import { isAhead, measureApproach } from '../../domain/hazards/trigger';
import type { LocationFix } from '../../domain/location';
import type { Core } from '../core';
import { VOICE_PRIORITIES } from '../voiceQueue';
import type { HazardCache } from './hazardCache';

/** The result of one accepted fix. */
export interface FixObservation {
  fix: VehicleFix;
  observedAtMs: number;
  /** False just after a gap. Isolated fixes or batches miss the hazards between them. */
  isSignalSteady: boolean;
  hasHazardData: boolean;
  nextHazard: NextHazard | null;
  alertedHazards: Hazard[];
}

interface HazardAlerter {
  /** Detects the alerts of `fix`. Returns null if it is discarded. Calls may overlap. */
  observeFix(fix: LocationFix): Promise<FixObservation | null>;
  /** Returns the latest observation, or null when it is too old to rely on. */
  getCurrentObservation(): FixObservation | null;
  /** Resolves to whether the alert sounded. If it did not, the next fix can trigger it again. */
  speakAlert(hazard: Hazard): Promise<boolean>;
  /** Lets the next fix trigger a detected `hazard` again. */
  clearCooldown(hazard: Hazard): void;
}

export async function createHazardAlerter(
  core: Core,
  hazardCache: HazardCache,
  driverId: string,
): Promise<HazardAlerter> {
  const { clock, database, generateId } = core.services;
  // The log reveals where the driver was, so each drive deletes what the cooldown no longer needs.
  await deleteAlertsBefore(database, clock.getNowMs() - ALERT_COOLDOWN_MS).catch(core.reportError);
  let state = createDetectionState(await listAlerts(database, driverId));
  let latestObservation: FixObservation | null = null;
  let gapEndedAtMs = -Infinity;

  function getCurrentObservation(): FixObservation | null {
    if (!latestObservation) return null;
    const ageMs = clock.getNowMs() - latestObservation.observedAtMs;
    return Math.abs(ageMs) <= GPS_TIMEOUT_MS ? latestObservation : null;
  }

  /** Measures the distance at the moment of speaking. Returns null for a hazard that is passed. */
  function buildCurrentPhrase(hazard: Hazard): string | null {
    if (!state.lastMovingFix || !getCurrentObservation()) return null;
    const approach = measureApproach(state.lastMovingFix, hazard);
    const { units } = core.preferences.store.getState();
    return isAhead(approach) ? buildAlertPhrase(hazard, approach.distanceM, units) : null;
  }

  function clearCooldown(hazard: Hazard): void {
    const recentAlerts = state.recentAlerts.filter(({ hazardId }) => hazardId !== hazard.id);
    state = { ...state, recentAlerts };
  }

  return {
    clearCooldown,
    getCurrentObservation,

    async observeFix(locationFix) {
      const { index, isCovered } = await hazardCache.loadIndexAround(locationFix);
      // Nothing is awaited between reading and replacing `state`, so one hazard cannot fire twice.
      const nowMs = clock.getNowMs();
      const detection = detectAlerts(state, locationFix, index, nowMs);
      if (!detection) return null;
      state = detection.state;

      if (latestObservation && !getCurrentObservation()) gapEndedAtMs = nowMs;
      latestObservation = {
        fix: detection.fix,
        alertedHazards: detection.alertedHazards,
        observedAtMs: nowMs,
        isSignalSteady: Math.abs(nowMs - gapEndedAtMs) >= MIN_STEADY_SIGNAL_MS,
        hasHazardData: isCovered,
        nextHazard: state.nextHazard,
      };
      return latestObservation;
    },

    async speakAlert(hazard) {
      const firedAtMs = clock.getNowMs();
      const alert = { id: generateId(), driverId, hazardId: hazard.id, firedAtMs };
      const deadlineMs = firedAtMs + MAX_QUEUED_ALERT_AGE_MS;
      const [outcome] = await Promise.all([
        core.voiceQueue.announce({
          channel: 'hazard',
          priority: VOICE_PRIORITIES[hazard.severity],
          getText: () => (clock.getNowMs() <= deadlineMs ? buildCurrentPhrase(hazard) : null),
        }),
        // A busy database or a full disk must not delay or silence the alert.
        insertAlert(database, alert).catch(core.reportError),
      ]);
      if (outcome !== 'dropped' && outcome !== 'refused') return true;

      clearCooldown(hazard);
      await deleteAlert(database, alert.id);
      return false;
    },
  };
}
