import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';

import { RuntimeContext } from '../../../../hooks/useRuntime';
import { buildHazard, TEST_ORIGIN } from '../../../../test-utils/builders/hazards';
import { runAndFlush } from '../../../../test-utils/renderApp';
import { createTestApp } from '../../../../test-utils/testApp';
import { getSignRank, type MapViewHandle } from '../../mapView';
import { MapboxMapView } from '../MapboxMapView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockView({ ref, ...props }: { ref?: Ref<unknown>; id?: string; name?: string }) {
    useImperativeHandle(ref, () => ({
      setCamera: mockSetCamera,
      getClusterExpansionZoom: async () => 13,
    }));
    return <View testID={props.id ?? props.name} {...props} />;
  }
  const viewNames = [
    'Camera',
    'CircleLayer',
    'FillLayer',
    'Image',
    'Images',
    'LineLayer',
    'ShapeSource',
    'SymbolLayer',
  ];
  return {
    ...Object.fromEntries(viewNames.map((viewName) => [viewName, MockView])),
    MapView: (props: object) => <View testID="mapbox" {...props} />,
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});

const HAZARD = buildHazard({ type: 'type_from_a_newer_server' });

async function renderMap() {
  const app = await createTestApp();
  const props = {
    ref: createRef<MapViewHandle>(),
    initialCamera: { center: TEST_ORIGIN, zoom: 11 },
    insets: { top: 0, right: 0, bottom: 200, left: 0 },
    hazards: [HAZARD],
    selectedHazard: null,
    ownPosition: null,
    conditionLines: [],
    shadedAreas: [],
    onHazardPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    onViewportChange: jest.fn(),
    onLoadFailure: jest.fn(),
  };
  await render(
    <RuntimeContext value={app.runtime}>
      <MapboxMapView {...props} />
    </RuntimeContext>,
  );
  return { app, ...props };
}

function getHazardFeatures() {
  return screen.getByTestId('hazards').props.shape.features;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(setAccessToken).mockResolvedValue(null);
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'test-token';
});

it('reports a failure and mounts no map without a token', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';

  const { onLoadFailure } = await renderMap();

  expect(onLoadFailure).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('mapbox')).not.toBeOnTheScreen();
});

it('creates no native map until the token is set', async () => {
  jest.mocked(setAccessToken).mockReturnValue(new Promise(jest.fn()));

  await renderMap();

  expect(screen.queryByTestId('mapbox')).not.toBeOnTheScreen();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

it('disables telemetry', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('reports a failure when loading times out', async () => {
  const { app, onLoadFailure } = await renderMap();

  await runAndFlush(() => app.fakes.clock.advance(10_000));

  expect(onLoadFailure).toHaveBeenCalledTimes(1);
});

it('cancels the timeout once the map has loaded', async () => {
  const { app, onLoadFailure } = await renderMap();

  await fireEvent(screen.getByTestId('mapbox'), 'didFinishLoadingMap');
  await runAndFlush(() => app.fakes.clock.advance(10_000));

  expect(onLoadFailure).not.toHaveBeenCalled();
});

it('reports the bounds above the panel when the camera is idle', async () => {
  const { onViewportChange } = await renderMap();
  const layout = { width: 512, height: 712 };
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });

  await fireEvent(screen.getByTestId('mapbox'), 'mapIdle', {
    properties: { center: [0, 0], zoom: 1 },
  });

  expect(onViewportChange.mock.lastCall[0].bounds).toEqual({
    west: -90,
    south: expect.closeTo(-66.513),
    east: 90,
    north: expect.closeTo(66.513),
  });
});

it('registers a sign image for a hazard of an unknown type', async () => {
  await renderMap();

  const [{ properties }] = getHazardFeatures();

  expect(screen.getByTestId(`hazard-sign-${properties.signRank}`)).toBeOnTheScreen();
});

it('ranks the signs of a cluster by severity before type', () => {
  const highRank = getSignRank({ type: 'general', severity: 'high' });

  expect(highRank).toBeGreaterThan(getSignRank({ type: 'rail_crossing', severity: 'med' }));
});

it('passes on the hazard of a pressed sign', async () => {
  const { onHazardPress } = await renderMap();

  await fireEvent(screen.getByTestId('hazards'), 'press', { features: getHazardFeatures() });

  expect(onHazardPress).toHaveBeenCalledWith(HAZARD);
});

it('zooms to where a pressed cluster splits', async () => {
  await renderMap();
  const cluster = {
    geometry: { type: 'Point', coordinates: [-97, 35] },
    properties: { cluster: true },
  };

  await fireEvent(screen.getByTestId('hazards'), 'press', { features: [cluster] });

  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [-97, 35], zoomLevel: 13 }),
  );
});
