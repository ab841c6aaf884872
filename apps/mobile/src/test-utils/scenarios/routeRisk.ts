import type { AlertStatus } from '../../domain/hazards/alertStatus';
import { BUNDLED_DISCLAIMER } from '../../domain/hazards/disclaimer';
import type { Hazard } from '../../domain/hazards/hazard';
import { MPS_PER_MPH } from '../../domain/units';
import { buildDriver } from '../builders/driver';
import { TEST_ORIGIN } from '../builders/hazards';
import { serveFlags, serveHazards } from '../servers/routeRiskServer';
import { createTestApp, type TestApp } from '../testApp';

const SPEED_MPH = 65;
const ROUTE_LENGTH_DEG = 12;

/** A driver without entitlements, parked at `TEST_ORIGIN` on a straight road to the north. */
export async function createRouteRiskApp(hazards: Hazard[] = []): Promise<TestApp> {
  const app = await createTestApp();
  const { lat, lon } = TEST_ORIGIN;
  app.fakes.vehicle.store.setState({
    route: [
      [lon, lat],
      [lon, lat + ROUTE_LENGTH_DEG],
    ],
  });
  serveHazards(app.server, hazards);
  serveFlags(app.server);
  await app.signIn(buildDriver({ entitlements: [] }));
  return app;
}

/** Like `createRouteRiskApp`, with a running drive whose hazards are downloaded. */
export async function createDrivingApp(hazards: Hazard[] = []): Promise<TestApp> {
  const app = await createRouteRiskApp(hazards);
  await startDrive(app);
  return app;
}

export async function startDrive(app: TestApp): Promise<void> {
  await app.runtime.routeRisk.gate.acceptDisclaimer(BUNDLED_DISCLAIMER.version);
  await app.runtime.routeRisk.drive.start();
  await parkVehicle(app, 2);
}

export function driveDistance({ fakes }: TestApp, distanceM: number): Promise<void> {
  const durationSec = Math.round(distanceM / (SPEED_MPH * MPS_PER_MPH));
  return fakes.vehicle.drive({ speedMph: SPEED_MPH, durationSec });
}

export function parkVehicle({ fakes }: TestApp, durationSec: number): Promise<void> {
  return fakes.vehicle.drive({ speedMph: 0, durationSec });
}

export function resetVehiclePosition({ fakes }: TestApp): void {
  fakes.vehicle.store.setState({ routeDistanceM: 0 });
}

export function getDriveStatus({ runtime }: TestApp): AlertStatus | 'stopped' {
  return runtime.routeRisk.drive.store.getState().view?.status ?? 'stopped';
}
