import type { LocationAccess, LocationFix } from '../domain/location';

/** Android keeps JavaScript running in the background only until the returned promise settles. */
export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Returns a fix that is at most a minute old. Can stay pending while there is no GPS signal. */
  getCurrentFix(): Promise<LocationFix>;
  /** Must be called while the entry module loads, before a background event is delivered. */
  setFixHandler(handler: FixHandler): void;
  /** Resolves to `needsForeground` where the system lets only a visible app start updates. */
  startUpdates(): Promise<'started' | 'needsForeground'>;
  stopUpdates(): Promise<void>;
}
