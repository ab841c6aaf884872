import type { StoreApi } from 'zustand/vanilla';

import {
  FRAME_FLAGS,
  FRAME_LENGTH,
  FRAME_OFFSETS,
  PROTOCOL_VERSION,
} from '../../src/domain/recorder/frames';
import { MPS_PER_MPH } from '../../src/domain/units';
import type {
  BluetoothAccess,
  ConnectOptions,
  RecorderTransport,
} from '../../src/platform/recorderTransport';
import { createPersistentStore, type FakeEnvironment } from './environment';

const VINS_BY_RECORDER_ID: Record<string, string> = {
  'MW-214': '1M8GDM9AXKP042788',
  'MW-307': '1M8GDM9A1KP042789',
};

export interface FakeRecorderState {
  access: BluetoothAccess;
  /** False drops the connection, and keeps a new attempt pending. */
  isInRange: boolean;
  /** `unresponsive` keeps the connection open, but sends no frame and fails each read. */
  health: 'working' | 'noEngineData' | 'unresponsive';
  engineStartCount: number;
}

export interface FakeRecorder extends RecorderTransport {
  store: StoreApi<FakeRecorderState>;
}

/** Sends one telemetry frame for each tick of the fake vehicle. */
export function createFakeRecorder({ storage, clock, vehicle }: FakeEnvironment): FakeRecorder {
  const store = createPersistentStore<FakeRecorderState>(storage, 'recorder', {
    access: 'ready',
    isInRange: true,
    health: 'working',
    engineStartCount: 1,
  });
  let client: ConnectOptions | undefined;

  function isReachable(): boolean {
    const { access, isInRange } = store.getState();
    return access === 'ready' && isInRange;
  }

  function encodeFrame(): Uint8Array {
    const { speedMph, isEngineOn, odometerM, engineTimeMs } = vehicle.store.getState();
    const { health, engineStartCount } = store.getState();
    const dataFlag = health === 'noEngineData' ? 0 : FRAME_FLAGS.hasEngineData;
    const view = new DataView(new ArrayBuffer(FRAME_LENGTH));
    view.setUint8(FRAME_OFFSETS.version, PROTOCOL_VERSION);
    view.setUint8(FRAME_OFFSETS.flags, dataFlag | (isEngineOn ? FRAME_FLAGS.isEngineOn : 0));
    view.setUint16(FRAME_OFFSETS.speedCmPerSec, Math.round(speedMph * MPS_PER_MPH * 100), true);
    view.setUint32(FRAME_OFFSETS.odometerM, odometerM, true);
    view.setUint32(FRAME_OFFSETS.engineTimeSec, engineTimeMs / 1000, true);
    // The fake's monotonic time is the true epoch time, which `shiftWallClock` does not change.
    view.setUint32(FRAME_OFFSETS.unixTimeSec, clock.getMonotonicMs() / 1000, true);
    view.setUint16(FRAME_OFFSETS.engineStartCount, engineStartCount, true);
    return new Uint8Array(view.buffer);
  }

  async function simulateRead(getValue: () => Uint8Array): Promise<Uint8Array> {
    // A read that a timer starts inside `clock.advance` resolves after the whole advance.
    await Promise.resolve();
    if (store.getState().health === 'unresponsive') throw new Error('The GATT read timed out');
    return getValue();
  }

  function waitUntilReachable({ recorderId, signal }: ConnectOptions): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = store.subscribe(checkRange);
      function checkRange(): void {
        if (isReachable() && recorderId in VINS_BY_RECORDER_ID) resolve();
      }
      signal.addEventListener('abort', () => {
        unsubscribe();
        reject(new Error(`The connection to recorderId ${recorderId} was aborted`));
      });
      checkRange();
    });
  }

  const getClient = (): ConnectOptions | undefined => (client?.signal.aborted ? undefined : client);

  store.subscribe(() => {
    if (!isReachable()) getClient()?.onDisconnect();
  });
  vehicle.store.subscribe((state, previousState) => {
    if (!state.isEngineOn || previousState.isEngineOn) return;
    store.setState(({ engineStartCount }) => ({ engineStartCount: engineStartCount + 1 }));
  });
  vehicle.onTick(async () => {
    if (store.getState().health !== 'unresponsive') await getClient()?.onFrame(encodeFrame());
  });

  return {
    store,
    getAccess: async () => store.getState().access,
    requestPermission: () => Promise.resolve(),

    async connect(options) {
      await waitUntilReachable(options);
      client = options;
      const vin = VINS_BY_RECORDER_ID[options.recorderId];
      return {
        readVin: () => simulateRead(() => new TextEncoder().encode(vin)),
        readFrame: () => simulateRead(encodeFrame),
      };
    },
  };
}
