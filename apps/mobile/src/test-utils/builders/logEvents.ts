import { randomUUID } from 'node:crypto';

import { EMPTY_LOCATION } from '../../domain/eld/eventLocation';
import type { DutyRecord, DutyStatus, EventBase, EventDetails } from '../../domain/eld/events';
import { HOUR_MS, TEST_START_MS } from '../time';
import { buildDriver } from './driver';
import { TEST_VEHICLE } from './vehicle';

let eventCount = 0;

/** An event of the default test driver, as in `buildLogEvent({ type: 'engine', action })`. */
export function buildLogEvent<const Details extends EventDetails>(
  fields: Details & Partial<EventBase>,
): EventBase & Details {
  const driver = buildDriver();
  const startAt = fields.startAt ?? TEST_START_MS;
  eventCount += 1;
  const base: EventBase = {
    ...EMPTY_LOCATION,
    id: randomUUID(),
    driverId: driver.id,
    deviceId: '00000000-0000-4000-8000-0000000000d1',
    sequenceId: eventCount % 0x10000,
    serverSequence: null,
    startAt,
    recordedAt: startAt,
    origin: 'auto',
    eldUsername: driver.eldProfile.eldUsername,
    lat: 41.49,
    lon: -88.12,
    locationText: '3mi SW IL Joliet',
    locationSource: 'gps',
    vehicle: TEST_VEHICLE,
    odometer: 412_078,
    engineHours: 9214.6,
    milesSincePowerUp: 0,
    engineHoursSincePowerUp: 0,
    hasMalfunction: false,
    hasDiagnostic: false,
    note: '',
  };
  return { ...base, ...fields };
}

/** By default, driving is automatic and any other status is the driver's own entry. */
export function buildDutyRecord(overrides: Partial<DutyRecord> = {}): DutyRecord {
  return buildLogEvent({
    type: 'status',
    status: 'ON',
    origin: overrides.status === 'D' ? 'auto' : 'driver',
    specialCategory: null,
    editedFrom: null,
    isBackdated: Boolean(overrides.editedFrom) || overrides.origin === 'fleet',
    drivingId: null,
    proposedBy: null,
    ...overrides,
  });
}

/** Consecutive periods, as in `[['OFF', 10], ['D', 4], ['ON', 0.5]]`. The last one reaches `endMs`. */
export function buildDutyHistory(
  periods: readonly (readonly [status: DutyStatus, hours: number])[],
  endMs = TEST_START_MS,
): DutyRecord[] {
  let startAt = endMs - periods.reduce((totalMs, [, hours]) => totalMs + hours * HOUR_MS, 0);
  let drivingId: string | null = null;
  return periods.map(([status, hours]) => {
    const record = buildDutyRecord({ status, startAt: Math.round(startAt), drivingId });
    startAt += hours * HOUR_MS;
    drivingId = status === 'D' ? record.id : null;
    return record;
  });
}
