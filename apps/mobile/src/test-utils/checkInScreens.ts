import { act, screen, userEvent } from '@testing-library/react-native';

import { buildDriver } from './builders';
import { serveCheckIn, type CheckInData } from './checkInServer';
import { pressButton, renderApp } from './renderApp';
import { createTestApp, flushAsyncWork, type TestApp } from './testApp';

/** Like `pressButton`, for a filter chip or a tab. */
export async function pressControl(role: 'radio' | 'tab', name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await act(flushAsyncWork);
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
  await pressButton(/Check-in/);
  return app;
}
