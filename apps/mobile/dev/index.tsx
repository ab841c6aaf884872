import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { App } from '../App';
import { createAppRuntime } from '../src/application/runtime';
import { ExpoVideoPlayer } from '../src/components/native/adapters/ExpoVideoPlayer';
import { createDatabase } from '../src/db/database';
import { openExpoSqliteConnection } from '../src/db/expoSqliteConnection';
import { webSocketFactory } from '../src/platform/adapters/webSocketFactory';
import { createFakes, createFakeServices } from './fakes';
import { PanelHost } from './panel/PanelHost';
import { getDevApiUrl } from './ports';
import { startSimulation } from './simulation';
import { createFakeMapView } from './views/FakeMapView';
import { FakeDatePicker } from './views/FakeDatePicker';
import { FakeSignaturePad } from './views/FakeSignaturePad';
import { FakeTimePicker } from './views/FakeTimePicker';
import { drawTruckPhoto } from './views/truckPhotos';

// A browser has no hardware Back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const fakes = createFakes({
  storage: localStorage,
  getBaseMs: Date.now,
  sendRequest: (request, init) => fetch(request, init),
  socketTransport: webSocketFactory,
});
fakes.imagePicker.drawPhoto = drawTruckPhoto;
const runtime = createAppRuntime(
  createFakeServices(fakes, {
    apiUrl: getDevApiUrl(location.host),
    appVersion: `${Constants.expoConfig?.version}`,
    database: createDatabase(openExpoSqliteConnection),
    generateId: randomUUID,
    logError: console.error,
  }),
);
const nativeComponents = {
  DatePicker: FakeDatePicker,
  MapView: createFakeMapView(fakes.mapTiles),
  SignaturePad: FakeSignaturePad,
  TimePicker: FakeTimePicker,
  VideoPlayer: ExpoVideoPlayer,
};

startSimulation(fakes);
window.mileward = { runtime, fakes };

registerRootComponent(() => (
  <>
    <GestureHandlerRootView>
      <App runtime={runtime} nativeComponents={nativeComponents} />
    </GestureHandlerRootView>
    <PanelHost runtime={runtime} fakes={fakes} />
  </>
));
