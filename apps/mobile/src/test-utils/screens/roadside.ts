import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../renderApp';
import { createRoadsideApp } from '../scenarios/roadside';
import type { TestApp } from '../testApp';

export async function openRoadside(app?: TestApp): Promise<TestApp> {
  const openedApp = app ?? (await createRoadsideApp());
  await renderApp(openedApp);
  await pressButton(/ELD/);
  await pressControl('tab', /Roadside/);
  await screen.findByText('All log details');
  return openedApp;
}
