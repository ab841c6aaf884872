import { screen, userEvent } from '@testing-library/react-native';

import { serveInspections } from './inspections';
import { createConnectedApp } from './recorder';
import { pressButton, renderApp, runAndSettle } from './renderApp';
import type { TestApp } from './testApp';

/** Opens the Inspections tab for a driver who is On Duty in the connected vehicle "214". */
export async function openInspections(
  serverData?: Parameters<typeof serveInspections>[1],
): Promise<TestApp> {
  const app = await createConnectedApp();
  if (serverData) serveInspections(app.server, serverData);
  await renderApp(app);
  await pressButton(/ELD/);
  await pressControl('tab', /Inspections/);
  return app;
}

export async function pressControl(role: 'radio' | 'tab', name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await runAndSettle(() => undefined);
}
