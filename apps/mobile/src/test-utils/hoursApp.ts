import { signInWithLog } from './dutyLogServer';
import { parseSchedule } from './hours';
import { buildDutyHistory } from './logEvents';
import { createTestApp, type TestApp } from './testApp';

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
