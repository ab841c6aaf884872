export type MalfunctionCode = 'P' | 'E' | 'T' | 'L' | 'R' | 'S' | 'O';
export type DiagnosticCode = '1' | '2' | '3' | '4' | '5' | '6';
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
