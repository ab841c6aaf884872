import type { Services } from '../../src/application/services';
import type { Network } from '../../src/platform/network';
import type { PhotoStorage } from '../../src/platform/photoStorage';
import type { SocketFactory } from '../../src/platform/socket';
import type { FakeEnvironment, FakeStorage } from './environment';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import {
  createFakeDeviceAuthentication,
  type FakeDeviceAuthentication,
} from './fakeDeviceAuthentication';
import { createFakeEntitlements, type FakeEntitlements } from './fakeEntitlements';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeImagePicker, type FakeImagePicker } from './fakeImagePicker';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMapTiles, type FakeMapTiles } from './fakeMapTiles';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePhotoStorage } from './fakePhotoStorage';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeRecorder, type FakeRecorder } from './fakeRecorder';
import { createFakeSockets } from './fakeSockets';
import { createFakeTextToSpeech, type FakeTextToSpeech } from './fakeTextToSpeech';
import { createFakeVehicle } from './fakeVehicle';
import { createFakeWakeLock, type FakeWakeLock } from './fakeWakeLock';

export interface Fakes extends FakeEnvironment {
  deviceAuthentication: FakeDeviceAuthentication;
  entitlements: FakeEntitlements;
  fileSharing: FakeFileSharing;
  imagePicker: FakeImagePicker;
  location: FakeLocation;
  mapTiles: FakeMapTiles;
  notifications: FakeNotifications;
  photoStorage: PhotoStorage;
  push: FakePush;
  recorder: FakeRecorder;
  sockets: SocketFactory;
  textToSpeech: FakeTextToSpeech;
  wakeLock: FakeWakeLock;
}

interface Options {
  storage: FakeStorage;
  getBaseMs(): number;
  sendRequest: Network['fetch'];
  socketTransport: SocketFactory;
}

export function createFakes({ storage, getBaseMs, sendRequest, socketTransport }: Options): Fakes {
  const clock = createFakeClock(storage, getBaseMs);
  const environment: FakeEnvironment = {
    storage,
    clock,
    appLifecycle: createFakeAppLifecycle(),
    network: createFakeNetwork(storage, sendRequest),
    vehicle: createFakeVehicle(storage, clock),
  };
  return {
    ...environment,
    deviceAuthentication: createFakeDeviceAuthentication(environment),
    entitlements: createFakeEntitlements(),
    fileSharing: createFakeFileSharing(),
    imagePicker: createFakeImagePicker(environment),
    location: createFakeLocation(environment),
    mapTiles: createFakeMapTiles(environment),
    notifications: createFakeNotifications(environment),
    photoStorage: createFakePhotoStorage(environment),
    push: createFakePush(),
    recorder: createFakeRecorder(environment),
    sockets: createFakeSockets(environment, socketTransport),
    textToSpeech: createFakeTextToSpeech(),
    wakeLock: createFakeWakeLock(),
  };
}

export function createFakeServices(
  fakes: Fakes,
  realServices: Pick<Services, 'apiUrl' | 'appVersion' | 'database' | 'generateId' | 'logError'>,
): Services {
  const { entitlements, push, recorder, storage, vehicle: _vehicle, ...adapters } = fakes;
  return {
    ...adapters,
    ...realServices,
    createEntitlements: entitlements.createEntitlements,
    createPush: push.createPush,
    recorderTransport: recorder,
    haptics: { playSuccess: () => Promise.resolve(), playWarning: () => Promise.resolve() },
    imageCache: { clearImages: () => Promise.resolve() },
    secureStorage: {
      getItem: async (key) => storage.getItem(key),
      setItem: async (key, value) => storage.setItem(key, value),
      deleteItem: async (key) => storage.removeItem(key),
    },
  };
}
