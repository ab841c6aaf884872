import { getDistanceM } from '../geometry';
import type { Position } from '../location';
import { DRIVE_IDLE_TIMEOUT_MS, DRIVE_LIFETIME_MS } from './alertRules';
import type { OutageDebounce } from './alertStatus';

/** One Driving Mode session, with everything that must survive process death. */
export interface Drive {
  driverId: string;
  /** The drive resumes under this version, even when a newer one is published meanwhile. */
  disclaimerVersion: string;
  startedAtMs: number;
  expiresAtMs: number;
  lastMovedAtMs: number;
  lastPosition: Position | null;
  distanceM: number;
  alertCount: number;
  isMuted: boolean;
  outageDebounce: OutageDebounce;
}

/** Why a drive ended without the driver asking. */
export type AutomaticStopReason = 'expired' | 'idle' | 'previewEnded';

export const STOP_EXPLANATIONS: Record<AutomaticStopReason, string> = {
  expired: 'Driving Mode ends after 16 hours.',
  idle: 'Mileward saw no movement for an hour.',
  previewEnded: 'The Route Risk preview has ended.',
};

export interface DriveSummary {
  automaticStopReason: AutomaticStopReason | null;
  durationMs: number;
  distanceM: number;
  alertCount: number;
}

export function createDrive(driverId: string, disclaimerVersion: string, nowMs: number): Drive {
  return {
    driverId,
    disclaimerVersion,
    startedAtMs: nowMs,
    expiresAtMs: nowMs + DRIVE_LIFETIME_MS,
    lastMovedAtMs: nowMs,
    lastPosition: null,
    distanceM: 0,
    alertCount: 0,
    isMuted: false,
    outageDebounce: { isOutageAnnounced: false, differsSinceMs: null },
  };
}

export function recordMovement(drive: Drive, { lat, lon }: Position, nowMs: number): Drive {
  const stepM = drive.lastPosition ? getDistanceM(drive.lastPosition, { lat, lon }) : 0;
  return {
    ...drive,
    lastMovedAtMs: nowMs,
    lastPosition: { lat, lon },
    distanceM: drive.distanceM + stepM,
  };
}

export function getTimeoutReason(drive: Drive, nowMs: number): AutomaticStopReason | null {
  if (nowMs - drive.lastMovedAtMs >= DRIVE_IDLE_TIMEOUT_MS) return 'idle';
  return nowMs >= drive.expiresAtMs ? 'expired' : null;
}

export function summarizeDrive(
  drive: Drive,
  automaticStopReason: AutomaticStopReason | null,
  nowMs: number,
): DriveSummary {
  const { distanceM, alertCount } = drive;
  const endedAtMs = automaticStopReason === 'idle' ? drive.lastMovedAtMs : nowMs;
  return {
    automaticStopReason,
    distanceM,
    alertCount,
    durationMs: Math.max(endedAtMs - drive.startedAtMs, 0),
  };
}
