import { fireEvent, screen } from '@testing-library/react-native';

import type { MapCamera } from '../../components/native/mapView';
import type { NativeComponents } from '../../components/native/NativeComponents';
import { pressButton, renderApp, runAndFlush } from '../renderApp';
import { flushAsyncWork, type TestApp } from '../testApp';

export async function openHazardMap(
  app: TestApp,
  overrides?: Partial<NativeComponents>,
): Promise<void> {
  await renderApp(app, overrides);
  await pressButton('Open hazard map');
}

export async function openRoadConditions(app: TestApp): Promise<void> {
  await openHazardMap(app);
  await pressButton('Show list');
  await pressButton(/Road conditions/);
}

export async function moveMap(camera: MapCamera): Promise<void> {
  await fireEvent(screen.getByTestId('map-center'), 'move', camera);
  await runAndFlush(flushAsyncWork);
}

export async function toggleRoadConditions(): Promise<void> {
  await fireEvent.press(screen.getByRole('switch', { name: 'Road conditions, preview' }));
  await runAndFlush(flushAsyncWork);
}
