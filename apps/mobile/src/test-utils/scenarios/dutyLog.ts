import { storedLogDownload, upsertLogEvents } from '../../db/repositories/logEvents';
import type { Driver } from '../../domain/driver';
import {
  filterEvents,
  type EventType,
  type LogEvent,
  type ResolvedEvent,
} from '../../domain/eld/events';
import { buildDriver } from '../builders/driver';
import { parseSchedule } from '../builders/hours';
import { buildDutyHistory } from '../builders/logEvents';
import { createTestApp, type TestApp } from '../testApp';
import { MINUTE_MS, TEST_START_MS } from '../time';

/** Starts the app with a signed-in driver whose restored log is `schedule`, as manual records. */
export async function createAppWithSchedule(schedule: string): Promise<TestApp> {
  const app = await createTestApp();
  const records = buildDutyHistory(parseSchedule(schedule));
  await signInWithLog(
    app,
    records.map((record) => ({ ...record, origin: 'driver', drivingId: null })),
  );
  return app;
}

/** Signs `driver` in with `events` as their restored log. */
export async function signInWithLog(
  app: TestApp,
  events: readonly LogEvent[] = [],
  driver = buildDriver(),
): Promise<Driver> {
  await upsertLogEvents(app.database, driver.fleetId, events);
  await storedLogDownload.write(app.database, driver.id, { serverSequence: 0, isComplete: true });
  return app.signIn(driver);
}

/** The driver's statuses, each with its start in minutes after `TEST_START_MS`. */
export function listStatuses({ runtime }: TestApp): [string, number][] {
  return runtime.dutyLog.store
    .getState()
    .log.timeline.map(({ status, specialCategory, startAt }) => [
      specialCategory ?? status,
      (startAt - TEST_START_MS) / MINUTE_MS,
    ]);
}

export function listEvents<Type extends EventType>(
  { runtime }: TestApp,
  type: Type,
): Extract<ResolvedEvent, { type: Type }>[] {
  return filterEvents(runtime.dutyLog.store.getState().log.events, type);
}
