import { screen, userEvent } from '@testing-library/react-native';

import { buildDriver } from './builders';
import { serveCheckIn, type CheckInData } from './checkInServer';
import { renderApp, runAndSettle } from './renderApp';
import { createTestApp, type TestApp } from './testApp';

/** Presses the control named `name`, and waits for the requests that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await runAndSettle(() => {});
}

export async function renderHomeWithCheckIn(data: CheckInData): Promise<TestApp> {
  const app = await createTestApp();
  serveCheckIn(app.server, data);
  await app.signIn(buildDriver({ entitlements: ['checkin'] }));
  await renderApp(app);
  return app;
}

export async function openActivity(data: CheckInData): Promise<TestApp> {
  const app = await renderHomeWithCheckIn(data);
  await pressControl(/Check-in/);
  return app;
}
