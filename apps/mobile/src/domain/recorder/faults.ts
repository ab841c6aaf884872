import type { DiagnosticCode, MalfunctionCode } from '../eld/events';

export type FaultCode = MalfunctionCode | DiagnosticCode;

/** The subject of each code, as Appendix A, table 4 names it. */
export const FAULT_NAMES: Record<FaultCode, string> = {
  P: 'Power',
  E: 'Engine synchronization',
  T: 'Timing',
  L: 'Positioning',
  R: 'Data recording',
  S: 'Data transfer',
  O: 'Other',
  1: 'Power',
  2: 'Engine synchronization',
  3: 'Missing required data',
  4: 'Data transfer',
  5: 'Unidentified driving',
  6: 'Other',
};

/** What happened, in the driver's words. It is also the note of the event that sets the code. */
export const FAULT_SUMMARIES: Record<FaultCode, string> = {
  P: 'Driving was not recorded',
  E: 'Disconnected over 30 min',
  T: 'Phone clock is wrong',
  L: 'No GPS for over an hour of driving',
  R: 'Phone could not save records',
  S: 'Logs cannot be sent to an officer',
  O: 'Other malfunction',
  1: 'Engine ran without Mileward',
  2: 'Vehicle unit disconnected',
  3: 'A record has no location',
  4: 'Log transfer check failed',
  5: 'Driving with nobody signed in',
  6: 'Truck moved while disconnected',
};
