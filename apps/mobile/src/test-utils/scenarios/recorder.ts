import { buildDriver } from '../builders/driver';
import { VEHICLE_214 } from '../builders/vehicle';
import { createTestApp, flushAsyncWork, type TestApp } from '../testApp';
import { MINUTE_MS } from '../time';
import { signInWithLog } from './dutyLog';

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
export async function driveMinutes(app: TestApp, minutes: number, speedMph = 60): Promise<void> {
  const { vehicle } = app.fakes;
  vehicle.store.setState({ speedMph });
  await vehicle.tick(0);
  await vehicle.drive({ speedMph, durationSec: minutes * 60, stepSec: 30 });
  await flushAsyncWork();
}

export function parkMinutes(app: TestApp, minutes: number): Promise<void> {
  return driveMinutes(app, minutes, 0);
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
export function driveUnobservedMinutes(
  { fakes }: TestApp,
  minutes: number,
  speedMph: number,
): void {
  const { clock, vehicle } = fakes;
  clock.suspendTimersWhile(() => true);
  clock.advance(minutes * MINUTE_MS);
  vehicle.store.setState({ speedMph });
  vehicle.move(minutes * MINUTE_MS);
}

/** Kills the process, advances by `minutes` at `speedMph`, and launches the app again. */
export function restartAfterMinutes(
  app: TestApp,
  minutes: number,
  speedMph: number,
): Promise<TestApp> {
  driveUnobservedMinutes(app, minutes, speedMph);
  return app.restart();
}
