import { buildHazard } from '../../../test-utils/builders/hazards';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import {
  createDrivingApp,
  driveDistance,
  getDriveStatus,
} from '../../../test-utils/scenarios/routeRisk';
import type { TestApp } from '../../../test-utils/testApp';

// 1,151 km at 65 mph take 11 hours. The type makes a hazard recognizable in its phrase.
const ON_ROUTE_KM = Array.from({ length: 230 }, (_, index) => 2 + index * 5);
const TUNNEL_HAZARD_KM = 502;
const HAZARDS = ON_ROUTE_KM.flatMap((km) => [
  buildHazard({ northM: km * 1000, type: 'rear_end' }),
  buildHazard({ northM: (km + 2) * 1000, eastM: 150, type: 'pedestrian' }),
]);

const alerts: { text: string; hazardKm: number }[] = [];
let app: TestApp;

function getVehicleKm() {
  return app.fakes.vehicle.store.getState().routeDistanceM / 1000;
}

function driveToKm(km: number) {
  return driveDistance(app, (km - getVehicleKm()) * 1000);
}

function recordAlerts() {
  app.fakes.textToSpeech.store.subscribe(({ utterances }, previousState) => {
    const text = utterances.at(-1)?.text;
    if (utterances !== previousState.utterances && text?.includes('crash area')) {
      alerts.push({ text, hazardKm: Math.ceil(getVehicleKm()) });
    }
  });
}

async function restartProcess() {
  app = await app.restart({ isHeadless: true });
  recordAlerts();
}

// Each restart happens inside the radius of a hazard that has just been announced.
beforeAll(async () => {
  app = await createDrivingApp(HAZARDS);
  app.fakes.appLifecycle.store.setState({ isInForeground: false });
  recordAlerts();

  await driveToKm(250);
  await setNetworkMode(app, 'offline');
  await driveToKm(281.8);
  await restartProcess();
  await driveToKm(310);
  await setNetworkMode(app, 'online');

  await driveToKm(TUNNEL_HAZARD_KM - 2);
  app.fakes.location.store.setState({ hasSignal: false });
  await driveToKm(TUNNEL_HAZARD_KM + 2);
  app.fakes.location.store.setState({ hasSignal: true });

  await driveToKm(801.8);
  await restartProcess();
  await driveToKm(1151);
}, 300_000);

describe('11 hours at 1 Hz with a 60 km dead zone, a tunnel and two process restarts', () => {
  it('announces each on-route hazard outside the tunnel exactly once', () => {
    expect(alerts).toEqual(
      ON_ROUTE_KM.filter((km) => km !== TUNNEL_HAZARD_KM).map((hazardKm) => ({
        hazardKm,
        text: 'Caution. Rear-end crash area in a quarter mile.',
      })),
    );
  });

  it('leaves other audio unducked', () => {
    expect(app.fakes.textToSpeech.store.getState().isDucking).toBe(false);
  });

  it('is still alerting at the end', () => {
    expect(getDriveStatus(app)).toBe('on');
  });
});
