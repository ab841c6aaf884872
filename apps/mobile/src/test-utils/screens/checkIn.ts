import { buildDriver } from '../builders/driver';
import { pressButton, renderApp } from '../renderApp';
import { serveCheckIn, type CheckInData } from '../servers/checkInServer';
import { createTestApp, type TestApp } from '../testApp';

export async function renderHomeWithCheckIn(data: CheckInData): Promise<TestApp> {
  const app = await createTestApp();
  serveCheckIn(app.server, data);
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  await renderApp(app);
  return app;
}

export async function openActivity(data: CheckInData): Promise<TestApp> {
  const app = await renderHomeWithCheckIn(data);
  await pressButton(/Check-in/);
  return app;
}
