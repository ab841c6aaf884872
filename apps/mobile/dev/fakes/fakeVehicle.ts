import CheapRuler from 'cheap-ruler';
import { millisecondsInHour } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';

import { getBearingDeg } from '../../src/domain/geometry';
import type { Position } from '../../src/domain/location';
import { MPS_PER_MPH } from '../../src/domain/units';
import { DEMO_ROUTE } from './demoRoute';
import { createPersistentStore, type FakeStorage } from './environment';
import type { FakeClock } from './fakeClock';

/** Longitude and latitude. */
export type Waypoint = [number, number];

interface VehicleState {
  speedMph: number;
  isEngineOn: boolean;
  /** The vehicle drives to the last waypoint, turns around, and so on. */
  route: Waypoint[];
  routeDistanceM: number;
  odometerM: number;
  engineTimeMs: number;
}

/** One simulated truck, which both the location fake and the recorder fake report. */
export interface FakeVehicle {
  store: StoreApi<VehicleState>;
  getPose(): Position & { courseDeg: number };
  /** Moves the vehicle by `elapsedMs` unobserved, as while the app is not running. */
  move(elapsedMs: number): void;
  /** Moves the vehicle by `elapsedMs` that have passed, and waits for the `onTick` listeners. */
  tick(elapsedMs: number): Promise<void>;
  onTick(listener: () => Promise<void>): void;
  /** Advances the clock through `durationSec` at `speedMph`, with one tick every `stepSec`. */
  drive(options: { speedMph: number; durationSec: number; stepSec?: number }): Promise<void>;
}

export function createFakeVehicle(storage: FakeStorage, clock: FakeClock): FakeVehicle {
  const store = createPersistentStore<VehicleState>(storage, 'vehicle', {
    speedMph: 0,
    isEngineOn: true,
    route: DEMO_ROUTE,
    routeDistanceM: 0,
    odometerM: 663_175_300,
    engineTimeMs: 9214.6 * millisecondsInHour,
  });
  const tickListeners: (() => Promise<void>)[] = [];

  function getPosition(routeDistanceM: number): Position {
    const { route } = store.getState();
    const ruler = new CheapRuler(route[0]?.[1] ?? 0, 'meters');
    const lengthM = ruler.lineDistance(route);
    const distanceToTurnM = Math.abs((routeDistanceM % (2 * lengthM)) - lengthM);
    const [lon, lat] = ruler.along(route, lengthM - distanceToTurnM);
    return { lat, lon };
  }

  function moveVehicle(elapsedMs: number): void {
    store.setState((state) => {
      const distanceM = (state.speedMph * MPS_PER_MPH * elapsedMs) / 1000;
      return {
        routeDistanceM: state.routeDistanceM + distanceM,
        odometerM: state.odometerM + distanceM,
        engineTimeMs: state.engineTimeMs + (state.isEngineOn ? elapsedMs : 0),
      };
    });
  }

  async function tickVehicle(elapsedMs: number): Promise<void> {
    moveVehicle(elapsedMs);
    await Promise.all(tickListeners.map((listener) => listener()));
  }

  return {
    store,
    move: moveVehicle,
    tick: tickVehicle,
    onTick: (listener) => tickListeners.push(listener),

    getPose() {
      const { routeDistanceM } = store.getState();
      const position = getPosition(routeDistanceM);
      return { ...position, courseDeg: getBearingDeg(position, getPosition(routeDistanceM + 5)) };
    },

    async drive({ speedMph, durationSec, stepSec = 1 }) {
      store.setState({ speedMph });
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += stepSec) {
        clock.advance(stepSec * 1000);
        await tickVehicle(stepSec * 1000);
      }
    },
  };
}
