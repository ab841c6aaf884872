import { screen } from '@testing-library/react-native';

import { buildHazard } from '../src/test-utils/builders/hazards';
import { pressButton, runAndFlush } from '../src/test-utils/renderApp';
import {
  createDrivingApp,
  createRouteRiskApp,
  driveDistance,
  getDriveStatus,
} from '../src/test-utils/scenarios/routeRisk';
import { openHazardMap } from '../src/test-utils/screens/hazardMap';
import type { TestApp } from '../src/test-utils/testApp';

const RENDER_ERROR = new Error('MapView failed to render');

function FailingMapView(): never {
  throw RENDER_ERROR;
}

async function openFailingScreen(app: TestApp) {
  await openHazardMap(app, { MapView: FailingMapView });
  await screen.findByText('This screen ran into a problem');
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('after a screen fails to render', () => {
  it('logs the error', async () => {
    const app = await createRouteRiskApp();

    await openFailingScreen(app);

    expect(app.loggedErrors).toEqual([RENDER_ERROR]);
  });

  it('keeps speaking hazard alerts', async () => {
    const app = await createDrivingApp([buildHazard({ northM: 1000 })]);
    await openFailingScreen(app);

    await runAndFlush(() => driveDistance(app, 1000));

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      'Caution. Rear-end crash area in a quarter mile.',
    ]);
  });

  it('lets the driver stop the drive', async () => {
    const app = await createDrivingApp();
    await openFailingScreen(app);

    await pressButton('Stop Driving Mode');

    expect(getDriveStatus(app)).toBe('stopped');
  });

  it('has no stop button without a drive', async () => {
    await openFailingScreen(await createRouteRiskApp());

    expect(screen.queryByRole('button', { name: 'Stop Driving Mode' })).toBeNull();
  });

  it('returns to Home on Retry', async () => {
    await openFailingScreen(await createRouteRiskApp());

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Open hazard map' })).toBeOnTheScreen();
  });
});
