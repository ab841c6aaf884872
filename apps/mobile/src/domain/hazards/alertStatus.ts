import { OUTAGE_DEBOUNCE_MS } from './alertRules';

/** A condition in which no alert can fire. */
export type Outage = 'waitingForGps' | 'noHazardData' | 'foregroundOnly';
export type AlertStatus = Outage | 'on' | 'muted' | 'voiceUnavailable';

export interface AlertConditions {
  hasSteadyFixes: boolean;
  hasHazardData: boolean;
  hasBackgroundAccess: boolean;
  isInForeground: boolean;
  isMuted: boolean;
  isVoiceAvailable: boolean;
}

export function getOutage(conditions: AlertConditions): Outage | null {
  if (!conditions.hasBackgroundAccess && !conditions.isInForeground) return 'foregroundOnly';
  if (!conditions.hasSteadyFixes) return 'waitingForGps';
  return conditions.hasHazardData ? null : 'noHazardData';
}

/** Returns the most serious status that applies. */
export function getAlertStatus(conditions: AlertConditions): AlertStatus {
  const outage = getOutage(conditions);
  if (outage) return outage;
  if (conditions.isMuted) return 'muted';
  if (!conditions.isVoiceAvailable) return 'voiceUnavailable';
  return conditions.hasBackgroundAccess ? 'on' : 'foregroundOnly';
}

export interface OutageDebounce {
  /** Whether the last announcement reported an outage. */
  isOutageAnnounced: boolean;
  /** Since when the outage state has differed from `isOutageAnnounced`. */
  differsSinceMs: number | null;
}

const RECOVERY_PHRASE = 'Notice. Hazard alerts are back on.';
const OUTAGE_PHRASES: Record<Outage, string> = {
  waitingForGps: 'Attention. No GPS signal. Hazard alerts are paused.',
  noHazardData: 'Attention. No hazard data for this area. Hazard alerts are paused.',
  foregroundOnly: 'Attention. Hazard alerts are paused until you open Mileward.',
};

/** Returns a `phrase` once a loss or a recovery has lasted for the debounce time. */
export function debounceOutage(
  state: OutageDebounce,
  outage: Outage | null,
  nowMs: number,
): { state: OutageDebounce; phrase: string | null } {
  const hasOutage = outage !== null;
  if (hasOutage === state.isOutageAnnounced) {
    return { state: { ...state, differsSinceMs: null }, phrase: null };
  }

  const differsSinceMs = state.differsSinceMs ?? nowMs;
  if (Math.abs(nowMs - differsSinceMs) < OUTAGE_DEBOUNCE_MS) {
    return { state: { ...state, differsSinceMs }, phrase: null };
  }
  return {
    state: { isOutageAnnounced: hasOutage, differsSinceMs: null },
    phrase: outage ? OUTAGE_PHRASES[outage] : RECOVERY_PHRASE,
  };
}
