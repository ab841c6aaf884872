import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapViewProps } from '../../../../components/native/mapView';
import { buildHazard } from '../../../../test-utils/builders/hazards';
import { pressButton } from '../../../../test-utils/renderApp';
import { createRouteRiskApp } from '../../../../test-utils/scenarios/routeRisk';
import { openHazardMap } from '../../../../test-utils/screens/hazardMap';
import { ListMapView } from '../../../../test-utils/screens/ListMapView';

const HAZARDS = [
  buildHazard({ northM: 30_000, type: 'ramp' }),
  buildHazard({ northM: -1600, type: 'head_on' }),
];

function FailingMapView({ onLoadFailure }: MapViewProps) {
  useEffect(() => onLoadFailure(), [onLoadFailure]);
  return null;
}

async function openList() {
  await openHazardMap(await createRouteRiskApp(HAZARDS));
  await pressButton('Show list');
}

it('lists the nearest hazard first', async () => {
  await openList();

  const rows = screen.getAllByTestId('hazard-row');

  expect(rows[0]).toHaveTextContent(/Head-on crash area.*1\.0 mi/);
  expect(rows[1]).toHaveTextContent(/Ramp crash area.*19 mi/);
});

it('centers the map on a pressed row', async () => {
  await openList();

  await pressButton(/Ramp crash area/);

  expect(screen.getByTestId('map-center')).toHaveTextContent('35.77, -97.50');
});

it('returns to the map on Back', async () => {
  await openList();

  await pressButton('Back');

  expect(screen.getByText('1 crash area in view')).toBeOnTheScreen();
});

describe('when the map fails to load', () => {
  it('opens the list', async () => {
    await openHazardMap(await createRouteRiskApp(HAZARDS), { MapView: FailingMapView });

    expect(screen.getByText('The map couldn’t load')).toBeOnTheScreen();
    expect(screen.getAllByTestId('hazard-row')).toHaveLength(2);
  });

  it('still offers Driving Mode', async () => {
    await openHazardMap(await createRouteRiskApp(), { MapView: FailingMapView });

    expect(screen.getByRole('button', { name: 'Start Driving Mode' })).toBeOnTheScreen();
  });

  it('shows the details of a pressed row', async () => {
    await openHazardMap(await createRouteRiskApp(HAZARDS), { MapView: FailingMapView });

    await pressButton(/Ramp crash area/);

    expect(screen.getByText('I-35 · 19 mi north')).toBeOnTheScreen();
  });

  it('mounts the map again on Reload', async () => {
    let canLoad = false;
    function MapView(props: MapViewProps) {
      return canLoad ? <ListMapView {...props} /> : <FailingMapView {...props} />;
    }
    await openHazardMap(await createRouteRiskApp(HAZARDS), { MapView });
    canLoad = true;

    await pressButton('Reload');

    expect(screen.getByText('1 crash area in view')).toBeOnTheScreen();
  });
});
