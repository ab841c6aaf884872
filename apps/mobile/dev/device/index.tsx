import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../App';
import { createAppRuntime } from '../../src/application/runtime';
import { DEVICE_COMPONENTS } from '../../src/components/native/adapters';
import { createDeviceServices } from '../../src/createDeviceServices';
import { MPS_PER_MPH } from '../../src/domain/units';
import { webSocketFactory } from '../../src/platform/adapters/webSocketFactory';
import { createFakes } from '../fakes';
import { createMemoryStorage } from '../fakes/environment';
import { getDevApiUrl } from '../ports';
import { startSimulation } from '../simulation';

// For a phone without a truck: every adapter is real except the recorder, which reports GPS speed.
const fakes = createFakes({
  storage: createMemoryStorage(),
  getBaseMs: Date.now,
  sendRequest: fetch,
  socketTransport: webSocketFactory,
});
const runtime = createAppRuntime({
  ...createDeviceServices(getDevApiUrl(`${Constants.expoConfig?.hostUri}`)),
  recorderTransport: fakes.recorder,
});

runtime.locationFeed.store.subscribe(({ lastFix }) => {
  fakes.vehicle.store.setState({ speedMph: Math.max(lastFix?.speedMps ?? 0, 0) / MPS_PER_MPH });
});
startSimulation(fakes);

registerRootComponent(() => <App runtime={runtime} nativeComponents={DEVICE_COMPONENTS} />);
