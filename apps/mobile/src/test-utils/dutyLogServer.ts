import { storedLogDownload, upsertLogEvents } from '../db/repositories/logEvents';
import type { Driver } from '../domain/driver';
import type { LogEvent } from '../domain/eld/events';
import { buildDriver } from './builders';
import type { TestApp } from './testApp';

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
