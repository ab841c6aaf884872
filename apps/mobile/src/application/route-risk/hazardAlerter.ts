import { deleteAlertsBefore, insertAlert, listAlerts } from '../../db/repositories/alertLog';
import { createDetectionState, detectAlerts } from '../../domain/hazards/alertDetection';
import { buildAlertPhrase } from '../../domain/hazards/alertPhrase';
import {
  ALERT_COOLDOWN_MS,
  GPS_TIMEOUT_MS,
  MAX_QUEUED_ALERT_AGE_MS,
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
export interface Observation {
  fix: VehicleFix;
  observedAtMs: number;
  hasHazardData: boolean;
  nextHazard: NextHazard | null;
  alertedHazards: Hazard[];
}

export interface HazardAlerter {
  /** Detects and logs the alerts of `fix`. Returns null if it is discarded. Calls may overlap. */
  observeFix(fix: LocationFix): Promise<Observation | null>;
  /** Returns the latest observation, or null when it is too old to rely on. */
  getCurrentObservation(): Observation | null;
  speakAlert(hazard: Hazard): Promise<void>;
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
  let latestObservation: Observation | null = null;

  function getCurrentObservation(): Observation | null {
    const ageMs = clock.getNowMs() - (latestObservation?.observedAtMs ?? -Infinity);
    return Math.abs(ageMs) <= GPS_TIMEOUT_MS ? latestObservation : null;
  }

  /** Measures the distance at the moment of speaking. Returns null for a hazard that is passed. */
  function buildCurrentPhrase(hazard: Hazard): string | null {
    if (!state.lastMovingFix || !getCurrentObservation()) return null;
    const approach = measureApproach(state.lastMovingFix, hazard);
    const { units } = core.preferences.store.getState();
    return isAhead(approach) ? buildAlertPhrase(hazard, approach.distanceM, units) : null;
  }

  return {
    getCurrentObservation,

    async observeFix(locationFix) {
      const { index, isCovered } = await hazardCache.getSurroundings(locationFix);
      // Nothing is awaited between reading and replacing `state`, so one hazard cannot fire twice.
      const nowMs = clock.getNowMs();
      const detection = detectAlerts(state, locationFix, index, nowMs);
      if (!detection) return null;
      state = detection.state;

      const { fix, alertedHazards } = detection;
      const observation = {
        fix,
        alertedHazards,
        observedAtMs: nowMs,
        hasHazardData: isCovered,
        nextHazard: state.nextHazard,
      };
      latestObservation = observation;
      for (const hazard of alertedHazards) {
        const alert = { id: generateId(), driverId, hazardId: hazard.id, firedAtMs: nowMs };
        // A full disk must not silence the alert.
        await insertAlert(database, alert).catch(core.reportError);
      }
      return observation;
    },

    async speakAlert(hazard) {
      const deadlineMs = clock.getNowMs() + MAX_QUEUED_ALERT_AGE_MS;
      await core.voiceQueue.announce({
        channel: 'hazard',
        priority: VOICE_PRIORITIES[hazard.severity],
        getText: () => (clock.getNowMs() <= deadlineMs ? buildCurrentPhrase(hazard) : null),
      });
    },
  };
}
