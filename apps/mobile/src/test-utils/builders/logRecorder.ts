import type { Driver } from '../../domain/driver';
import { UNIDENTIFIED_USERNAME, type LogEvent } from '../../domain/eld/events';
import { resolveLog, type ResolvedLog } from '../../domain/eld/log';
import { createEvents, type EventDraft } from '../../domain/eld/newEvents';
import type { ReportSource } from '../../domain/eld/report/logReport';
import { EMPTY_VEHICLE_STATE } from '../../domain/eld/vehicleState';
import { HOUR_MS } from '../time';
import { buildLocationFix } from './hazards';
import { buildReportSource } from './reportSource';
import { TEST_VEHICLE } from './vehicle';

const START_POSITION = { lat: 41.4937, lon: -88.1246 };
const MILES_PER_DEGREE_OF_LONGITUDE = 52;
const ROUTE_LENGTH_MI = 400;
// Enough for any draft to find its context, and few enough to record months quickly.
const RECENT_EVENT_COUNT = 60;

/** Records events through the log's own rules, for a truck that shuttles on a line of latitude. */
export interface LogRecorder {
  events: LogEvent[];
  generateId(): string;
  /** Advances the clock to `instantMs`, while the truck covers `miles`. */
  advanceTo(instantMs: number, miles?: number): void;
  record(draft: EventDraft): void;
  recordUnidentified(draft: EventDraft): void;
  getRecentLog(): ResolvedLog;
  getSource(): ReportSource;
}

export function createLogRecorder(driver: Driver): LogRecorder {
  const events: LogEvent[] = [];
  const totals = { odometer: 412_078, engineHours: 9214.6 };
  let totalsAtPowerUp = { ...totals };
  let isEngineOn = false;
  let vehicleState = { ...EMPTY_VEHICLE_STATE, vehicle: TEST_VEHICLE, milesSinceFix: 0 };
  let nowMs = 0;
  let idCount = 0;

  function generateId(): string {
    idCount += 1;
    return `00000000-0000-4000-9000-${String(idCount).padStart(12, '0')}`;
  }

  function getContext(): Pick<ReportSource, 'nowMs' | 'lastFix' | 'vehicleState'> {
    const milesFromStart = Math.abs((totals.odometer % (2 * ROUTE_LENGTH_MI)) - ROUTE_LENGTH_MI);
    const lon = START_POSITION.lon - milesFromStart / MILES_PER_DEGREE_OF_LONGITUDE;
    const reading = {
      ...totals,
      milesSincePowerUp: totals.odometer - totalsAtPowerUp.odometer,
      engineHoursSincePowerUp: totals.engineHours - totalsAtPowerUp.engineHours,
    };
    return {
      nowMs,
      lastFix: buildLocationFix({ ...START_POSITION, lon, timestampMs: nowMs }),
      vehicleState: { ...vehicleState, reading },
    };
  }

  function getRecentLog(driverId: string | null): ResolvedLog {
    return resolveLog(
      events.slice(-RECENT_EVENT_COUNT).filter((event) => event.driverId === driverId),
    );
  }

  function recordEvent(draft: EventDraft, driverId: string | null, eldUsername: string): void {
    if (draft.type === 'engine') {
      isEngineOn = draft.action === 'powerUp';
      if (isEngineOn) totalsAtPowerUp = { ...totals };
    }
    if (draft.type === 'malfunction') {
      vehicleState = { ...vehicleState, malfunctionCodes: draft.isActive ? [draft.code] : [] };
    }
    const device = { deviceId: 'simulated', eventCount: events.length, generateId };
    const context = { ...getContext(), ...device, driverId, eldUsername };
    events.push(...createEvents(getRecentLog(driverId), [draft], context).events);
  }

  return {
    events,
    generateId,
    record: (draft) => recordEvent(draft, driver.id, driver.eldProfile.eldUsername),
    recordUnidentified: (draft) => recordEvent(draft, null, UNIDENTIFIED_USERNAME),
    getRecentLog: () => getRecentLog(driver.id),

    advanceTo(instantMs, miles = 0) {
      totals.odometer += miles;
      if (isEngineOn) totals.engineHours += (instantMs - nowMs) / HOUR_MS;
      nowMs = instantMs;
    },

    getSource: () => buildReportSource(events, { ...getContext(), driver }),
  };
}
