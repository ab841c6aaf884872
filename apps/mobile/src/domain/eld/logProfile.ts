import type { Driver } from '../driver';
import { UNIDENTIFIED_USERNAME } from './events';

/** A driver, or a fleet's unidentified driver profile. */
export type LogProfile = Driver | { fleetId: string };

/** Null for the unidentified driver profile. */
export function getDriverId(profile: LogProfile): string | null {
  return 'id' in profile ? profile.id : null;
}

export function getEldUsername(profile: LogProfile): string {
  return 'id' in profile ? profile.eldProfile.eldUsername : UNIDENTIFIED_USERNAME;
}
