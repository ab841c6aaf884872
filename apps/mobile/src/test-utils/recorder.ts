import { filterEvents, type EventType, type ResolvedEvent } from '../domain/eld/events';
import type { Vehicle } from '../domain/recorder/vehicle';
import { buildDriver, TEST_START_MS } from './builders';
import { signInWithLog } from './dutyLogServer';
import { TEST_VEHICLE } from './logEvents';
import { createTestApp, flushAsyncWork, type TestApp } from './testApp';

const { id, unitNumber, vin } = TEST_VEHICLE;
export const VEHICLE_214: Vehicle = { id, unitNumber, vin, recorderId: 'MW-214' };

/** Selects vehicle "214" for the signed-in driver, and waits for its first frame. */
export async function connectVehicle(app: TestApp): Promise<void> {
  app.server.route('GET /vehicles', () => [VEHICLE_214]);
  await app.runtime.locationFeed.getCurrentFix();
  await app.runtime.recorder.selectVehicle(VEHICLE_214);
  await flushAsyncWork();
}

/** A driver who is On Duty since `TEST_START_MS`, in the parked vehicle with its engine on. */
export async function createConnectedApp(driver = buildDriver()): Promise<TestApp> {
  const app = await createTestApp();
  await signInWithLog(app, [], driver);
  await connectVehicle(app);
  await app.runtime.dutyLog.changeStatus({ status: 'ON' });
  return app;
}

/** Changes to `speedMph` immediately, and keeps it for `minutes` with a frame every 30 seconds. */
export async function driveFor(app: TestApp, minutes: number, speedMph = 60): Promise<void> {
  const { vehicle } = app.fakes;
  vehicle.store.setState({ speedMph });
  await vehicle.tick(0);
  await vehicle.drive({ speedMph, durationSec: minutes * 60, stepSec: 30 });
  await flushAsyncWork();
}

export function parkFor(app: TestApp, minutes: number): Promise<void> {
  return driveFor(app, minutes, 0);
}

export async function setEngineOn({ fakes }: TestApp, isEngineOn: boolean): Promise<void> {
  fakes.vehicle.store.setState({ isEngineOn });
  await fakes.vehicle.tick(0);
}

export async function setRecorderInRange({ fakes }: TestApp, isInRange: boolean): Promise<void> {
  fakes.recorder.store.setState({ isInRange });
  await flushAsyncWork();
}

/** Simulates `minutes` at `speedMph` while the app is not running. Call `restart` after it. */
export function driveUnobserved({ fakes }: TestApp, minutes: number, speedMph: number): void {
  const { clock, vehicle } = fakes;
  clock.suspendTimersWhile(() => true);
  clock.advance(minutes * 60_000);
  vehicle.store.setState({ speedMph });
  vehicle.move(minutes * 60_000);
}

/** Kills the process, advances by `minutes` at `speedMph`, and launches the app again. */
export function restartAfter(app: TestApp, minutes: number, speedMph: number): Promise<TestApp> {
  driveUnobserved(app, minutes, speedMph);
  return app.restart();
}

/** The driver's statuses, each with its start in minutes after `TEST_START_MS`. */
export function listStatuses({ runtime }: TestApp): [string, number][] {
  return runtime.dutyLog.store
    .getState()
    .log.timeline.map(({ status, specialCategory, startAt }) => [
      specialCategory ?? status,
      (startAt - TEST_START_MS) / 60_000,
    ]);
}

export function listEvents<Type extends EventType>(
  { runtime }: TestApp,
  type: Type,
): Extract<ResolvedEvent, { type: Type }>[] {
  return filterEvents(runtime.dutyLog.store.getState().log.events, type);
}
