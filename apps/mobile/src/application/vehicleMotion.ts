import { createStore, type StoreApi } from 'zustand/vanilla';

type MotionSource = 'recorder' | 'gps';

/** Whether the vehicle is moving, for everything that must not distract the driver. */
export interface VehicleMotion {
  store: StoreApi<{ isMoving: boolean }>;
  /** A source reports false when it loses its signal. */
  reportMotion(source: MotionSource, isMoving: boolean): void;
}

export function createVehicleMotion(): VehicleMotion {
  const store = createStore(() => ({ isMoving: false }));
  const motionBySource = { recorder: false, gps: false };
  return {
    store,
    reportMotion(source, isMoving) {
      if (motionBySource[source] === isMoving) return;
      motionBySource[source] = isMoving;
      store.setState({ isMoving: motionBySource.recorder || motionBySource.gps });
    },
  };
}
