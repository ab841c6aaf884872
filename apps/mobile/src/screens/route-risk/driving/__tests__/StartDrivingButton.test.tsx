import { screen } from '@testing-library/react-native';

import type { LocationAccess } from '../../../../domain/location';
import { pressButton, renderApp, runAndFlush } from '../../../../test-utils/renderApp';
import { createRouteRiskApp, getDriveStatus } from '../../../../test-utils/scenarios/routeRisk';
import { serveFlags } from '../../../../test-utils/servers/routeRiskServer';
import type { TestApp } from '../../../../test-utils/testApp';

async function pressStart(app: TestApp) {
  await renderApp(app);
  await pressButton('Open hazard map');
  await pressButton('Start Driving Mode');
}

async function createAppWithAccess(access: LocationAccess) {
  const app = await createRouteRiskApp();
  app.fakes.location.store.setState({ access });
  await app.runtime.routeRisk.gate.acceptDisclaimer('1');
  return app;
}

it('opens Driving Mode after Agree', async () => {
  await pressStart(await createRouteRiskApp());

  await pressButton('Agree');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it('starts no drive after Cancel', async () => {
  const app = await createRouteRiskApp();
  await pressStart(app);

  await pressButton('Cancel');

  expect(getDriveStatus(app)).toBe('stopped');
});

it("shows the server's text for a new disclaimer version", async () => {
  const app = await createAppWithAccess('background');
  const statements = [{ title: 'New terms', body: 'Please read them.' }];
  serveFlags(app.server, { disclaimer: { version: '2', statements } });
  await app.runtime.routeRisk.preview.refresh();

  await pressStart(app);

  expect(screen.getByText('New terms')).toBeOnTheScreen();
});

it('opens Driving Mode after the explanation and the system prompts', async () => {
  await pressStart(await createAppWithAccess('undetermined'));

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it.each([
  { access: 'denied', title: 'Location permission is off' },
  { access: 'approximate', title: 'Precise location is off' },
  { access: 'servicesOff', title: 'Location is off on this phone' },
] as const)('says "$title" and opens Settings', async ({ access, title }) => {
  const app = await createAppWithAccess(access);
  await pressStart(app);

  await pressButton('Open Settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(app.fakes.appLifecycle.store.getState().settingsOpenCount).toBe(1);
});

it('checks the permission again when the driver returns from Settings', async () => {
  const app = await createAppWithAccess('denied');
  await pressStart(app);

  await runAndFlush(() => {
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    app.fakes.location.store.setState({ access: 'background' });
    app.fakes.appLifecycle.store.setState({ isInForeground: true });
  });

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it('says so when the drive fails to start', async () => {
  const app = await createAppWithAccess('background');
  jest.spyOn(app.fakes.location, 'startUpdates').mockRejectedValue(new Error('service refused'));

  await pressStart(app);

  expect(screen.getByText('Driving Mode didn’t start')).toBeOnTheScreen();
});
