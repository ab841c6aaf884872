// Every threshold of the hazard alerts. docs/alerts.md gives the reasons.
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

// Fix filter
export const MAX_FIX_AGE_MS = 5000;
export const MAX_FIX_ERROR_M = 250;
export const MIN_BASELINE_DISTANCE_M = 15;
export const MAX_BASELINE_AGE_MS = 15_000;
export const STATIONARY_DISTANCE_M = 1;

// Trigger
export const MIN_MOVING_SPEED_MPS = 2.2;
export const MAX_AHEAD_ANGLE_DEG = 45;
export const MAX_CROSS_TRACK_M = 60;
export const ALERT_COOLDOWN_MS = minutesToMilliseconds(10);
export const MAX_QUEUED_ALERT_AGE_MS = 30_000;

// Next hazard
export const LOOKAHEAD_DISTANCE_M = 5000;
export const LOOKAHEAD_ANGLE_DEG = 15;

// Alert status
export const GPS_TIMEOUT_MS = 10_000;
export const MIN_STEADY_SIGNAL_MS = 2000;
export const OUTAGE_DEBOUNCE_MS = 30_000;
export const REQUIRED_COVERAGE_M = 1000;

// Drive lifecycle
export const DRIVE_LIFETIME_MS = hoursToMilliseconds(16);
export const DRIVE_IDLE_TIMEOUT_MS = minutesToMilliseconds(60);
