import type { PriorDefect } from '../../domain/inspections/priorDefects';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { createConnectedApp } from '../scenarios/recorder';
import { serveInspections } from '../servers/inspectionServer';
import type { TestApp } from '../testApp';
import { drawSignature } from './signature';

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

export async function openForm(defects: PriorDefect[] = []): Promise<TestApp> {
  const app = await openInspections({ defects });
  await pressButton('New inspection');
  return app;
}

export async function passAndSubmit(): Promise<void> {
  await pressButton('Mark all 11 OK');
  await drawSignature();
  await pressButton('Submit inspection');
}
