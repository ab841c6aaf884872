export interface Position {
  lat: number;
  lon: number;
}

/** A fix as the receiver reports it. An unknown speed or course is -1 on iOS and 0 on Android. */
export interface LocationFix extends Position {
  timestampMs: number;
  speedMps: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}

/** What the phone lets the app do with location, from least to most. */
export type LocationAccess =
  'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'foreground' | 'background';

export function canTrackLocation(access: LocationAccess): access is 'foreground' | 'background' {
  return access === 'foreground' || access === 'background';
}
