import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_CLOCK_DEVIATION_MS } from '../eld/changes/clockCorrection';
import type { DiagnosticCode, MalfunctionCode } from '../eld/events';
import type { EventDraft } from '../eld/newEvents';
import { FAULT_SUMMARIES, type FaultCode } from './faults';
import type { Observation } from './observation';
import type { Outages } from './outages';
import { sumLast24HoursMs } from './periods';
import { hasTransferMalfunction, type TransferCheck } from './transferCheck';

// Appendix A 4.6.1.1 to 4.6.1.4. Durations add up over 24 hours.
const MISSED_DRIVING_LIMIT_MS = 30 * millisecondsInMinute;
const MAX_DISCONNECTED_MS = 30 * millisecondsInMinute;
const MAX_UNPOSITIONED_MS = 60 * millisecondsInMinute;

export interface Faults {
  malfunctions: MalfunctionCode[];
  diagnostics: DiagnosticCode[];
}

interface FaultInputs {
  outages: Outages;
  transferCheck: TransferCheck;
  hasStorageFailure: boolean;
  hasMovedWithoutLocation: boolean;
  hasUnidentifiedDriving: boolean;
}

function listActiveCodes<Code extends FaultCode>(conditions: [Code, boolean][]): Code[] {
  return conditions.filter(([, isActive]) => isActive).map(([code]) => code);
}

export function detectFaults(
  { nowMs, clockOffsetMs, reading }: Observation,
  { outages, transferCheck, ...inputs }: FaultInputs,
): Faults {
  return {
    malfunctions: listActiveCodes<MalfunctionCode>([
      ['P', sumLast24HoursMs(outages.missedDriving, nowMs) >= MISSED_DRIVING_LIMIT_MS],
      ['E', sumLast24HoursMs(outages.disconnected, nowMs) > MAX_DISCONNECTED_MS],
      ['T', Math.abs(clockOffsetMs) > MAX_CLOCK_DEVIATION_MS],
      ['L', sumLast24HoursMs(outages.unpositioned, nowMs) > MAX_UNPOSITIONED_MS],
      ['R', inputs.hasStorageFailure],
      ['S', hasTransferMalfunction(transferCheck)],
    ]),
    diagnostics: listActiveCodes<DiagnosticCode>([
      ['1', sumLast24HoursMs(outages.unpowered, nowMs) > 0],
      ['2', reading === null],
      ['3', inputs.hasMovedWithoutLocation],
      ['4', transferCheck.failures !== null],
      ['5', inputs.hasUnidentifiedDriving],
      ['6', sumLast24HoursMs(outages.unloggedMotion, nowMs) > 0],
    ]),
  };
}

function listChanges<Code extends FaultCode>(
  previousCodes: Code[],
  codes: Code[],
): { code: Code; isActive: boolean; note: string }[] {
  return [
    ...previousCodes
      .filter((code) => !codes.includes(code))
      .map((code) => ({ code, isActive: false, note: '' })),
    ...codes
      .filter((code) => !previousCodes.includes(code))
      .map((code) => ({ code, isActive: true, note: FAULT_SUMMARIES[code] })),
  ];
}

/** One event for each code that was set or cleared. */
export function draftFaultChanges(previous: Faults, current: Faults): EventDraft[] {
  return [
    ...listChanges(previous.diagnostics, current.diagnostics).map((change): EventDraft => ({
      type: 'diagnostic',
      ...change,
    })),
    ...listChanges(previous.malfunctions, current.malfunctions).map((change): EventDraft => ({
      type: 'malfunction',
      ...change,
    })),
  ];
}
