import type { LogEvent } from '../../domain/eld/events';
import { resolveLog } from '../../domain/eld/log';
import type { ReportSource } from '../../domain/eld/report/logReport';
import { EMPTY_VEHICLE_STATE } from '../../domain/eld/vehicleState';
import { TEST_START_MS } from '../time';
import { buildDriver } from './driver';

/** Splits `events` into the test driver's log and the device's log, as the database does. */
export function buildReportSource(
  events: readonly LogEvent[],
  overrides: Partial<ReportSource> = {},
): ReportSource {
  const driver = buildDriver();
  return {
    driver,
    driverLog: resolveLog(events.filter(({ driverId }) => driverId === driver.id)),
    deviceLog: resolveLog(
      events.filter(({ driverId, type }) => !driverId || ['claim', 'malfunction'].includes(type)),
    ),
    nowMs: TEST_START_MS,
    lastFix: null,
    vehicleState: EMPTY_VEHICLE_STATE,
    ...overrides,
  };
}
