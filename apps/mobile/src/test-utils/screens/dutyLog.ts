import type { Driver } from '../../domain/driver';
import type { LogEvent } from '../../domain/eld/events';
import { pressButton, renderApp } from '../renderApp';
import { serveDutyLog } from '../servers/dutyLogServer';
import { createTestApp, type TestApp } from '../testApp';

/** Opens Hours of Service on a phone that has downloaded `events`. */
export async function openDutyLog(events: readonly LogEvent[], driver?: Driver): Promise<TestApp> {
  const app = await createTestApp();
  serveDutyLog(app.server).addEvents(events);
  await app.signIn(driver);
  await renderApp(app);
  await pressButton(/ELD/);
  return app;
}
