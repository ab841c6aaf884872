import { serveInspections } from './inspections';
import { createConnectedApp } from './recorder';
import { pressButton, pressControl, renderApp } from './renderApp';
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
