import { buildHazard, buildLocationFix } from '../../../test-utils/builders/hazards';
import {
  createDrivingApp,
  driveDistance,
  getDriveStatus,
  parkVehicle,
  resetVehiclePosition,
  startDrive,
} from '../../../test-utils/scenarios/routeRisk';
import { flushAsyncWork, type TestApp } from '../../../test-utils/testApp';
import { MINUTE_MS } from '../../../test-utils/time';

const HAZARD = buildHazard({ northM: 1000 });
const PHRASE = 'Caution. Rear-end crash area in a quarter mile.';

/** Starts a location callback one second later and leaves it pending, as the system can. */
async function emitFixAt({ fakes }: TestApp, northM: number) {
  fakes.clock.advance(1000);
  void fakes.location.emitFixes([
    buildLocationFix({ northM, timestampMs: fakes.clock.getNowMs() }),
  ]);
  await flushAsyncWork();
}

async function setSpeechBlocked({ fakes }: TestApp, isBlocked: boolean) {
  fakes.textToSpeech.store.setState({ isBlocked });
  await flushAsyncWork();
}

it('speaks one alert from the background task with no React tree', async () => {
  const app = await createDrivingApp([HAZARD]);
  app.fakes.appLifecycle.store.setState({ isInForeground: false });

  await driveDistance(app, 2000);

  expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
});

it('speaks at least 15 s before a highway hazard at 65 mph', async () => {
  const app = await createDrivingApp([HAZARD]);

  await driveDistance(app, 1000 - 15 * 29);

  expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
});

it.each([
  [{ units: 'metric' }, { text: 'Caution. Rear-end crash area in 500 meters.' }],
  [{ voiceVolume: 0.4 }, { volume: 0.4 }],
] as const)('applies the preference %j', async (preference, expectedUtterance) => {
  const app = await createDrivingApp([HAZARD]);
  await app.runtime.preferences.update(preference);

  await driveDistance(app, 1000);

  expect(app.fakes.textToSpeech.store.getState().utterances).toMatchObject([expectedUtterance]);
});

it('does not alert for a batch of fixes that arrives minutes late', async () => {
  const app = await createDrivingApp([HAZARD]);
  app.fakes.appLifecycle.store.setState({ isInForeground: false });
  app.fakes.clock.advance(180_000);

  await app.fakes.location.emitFixes([buildLocationFix({ northM: 600, elapsedSec: 30 })]);

  expect(app.fakes.textToSpeech.getSpokenTexts()).not.toContain(PHRASE);
});

describe('repeat rule', () => {
  it('persists across Stop and Start', async () => {
    const app = await createDrivingApp([HAZARD]);
    await driveDistance(app, 600);

    await app.runtime.routeRisk.drive.stop();
    await startDrive(app);
    await driveDistance(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  it('persists across a process restart', async () => {
    const app = await createDrivingApp([HAZARD]);
    await driveDistance(app, 600);

    const restartedApp = await app.restart({ isHeadless: true });
    await driveDistance(restartedApp, 600);

    expect(getDriveStatus(restartedApp)).toBe('on');
    expect(restartedApp.fakes.textToSpeech.getSpokenTexts()).toEqual([]);
  });

  it('persists across overlapping task callbacks', async () => {
    const app = await createDrivingApp([HAZARD]);
    const fixes = [3, 4].map((elapsedSec) => buildLocationFix({ northM: 600, elapsedSec }));

    await Promise.all(fixes.map((fix) => app.fakes.location.emitFixes([fix])));

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  it('does not suppress a hazard whose radius was entered while muted', async () => {
    const app = await createDrivingApp([HAZARD]);
    await app.runtime.routeRisk.drive.setMuted(true);
    await driveDistance(app, 550);

    await app.runtime.routeRisk.drive.setMuted(false);
    await driveDistance(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  it('does not suppress an alert that Stop removed from the voice queue', async () => {
    const app = await createDrivingApp([HAZARD, buildHazard({ northM: 1030, type: 'ramp' })]);
    await setSpeechBlocked(app, true);
    await emitFixAt(app, 550);
    await app.runtime.routeRisk.drive.stop();
    await setSpeechBlocked(app, false);

    await startDrive(app);
    await driveDistance(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      PHRASE,
      'Caution. Ramp crash area in a quarter mile.',
    ]);
  });

  it('ends after 10 minutes', async () => {
    const app = await createDrivingApp([HAZARD]);
    await driveDistance(app, 600);
    await parkVehicle(app, 600);

    resetVehiclePosition(app);
    await driveDistance(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE, PHRASE]);
  });
});

describe('voice queue', () => {
  it('speaks a waiting high severity before an earlier low one', async () => {
    const app = await createDrivingApp([
      buildHazard({ northM: 1000 }),
      buildHazard({ northM: 1030, type: 'ramp', severity: 'low' }),
      buildHazard({ northM: 1060, type: 'head_on', severity: 'high' }),
    ]);
    await setSpeechBlocked(app, true);

    for (const northM of [510, 540, 570]) await emitFixAt(app, northM);
    await setSpeechBlocked(app, false);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      PHRASE,
      'Warning. Head-on crash area in a quarter mile.',
      'Caution. Ramp crash area in a quarter mile.',
    ]);
  });

  it('drops the waiting alerts of hazards that were passed during a long utterance', async () => {
    const hazards = Array.from({ length: 10 }, (_, index) =>
      buildHazard({ northM: 1000 + index * 100 }),
    );
    const app = await createDrivingApp(hazards);
    await setSpeechBlocked(app, true);

    for (let northM = 550; northM < 2000; northM += 100) await emitFixAt(app, northM);
    await setSpeechBlocked(app, false);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
    expect(app.loggedErrors).toEqual([]);
  });

  it.each([
    { action: 'Mute', interrupt: (app: TestApp) => app.runtime.routeRisk.drive.setMuted(true) },
    { action: 'Stop', interrupt: (app: TestApp) => app.runtime.routeRisk.drive.stop() },
  ])('releases ducking on $action during an utterance', async ({ interrupt }) => {
    const app = await createDrivingApp([HAZARD]);
    await setSpeechBlocked(app, true);
    await emitFixAt(app, 600);
    expect(app.fakes.textToSpeech.store.getState().isDucking).toBe(true);

    await interrupt(app);
    await flushAsyncWork();

    expect(app.fakes.textToSpeech.store.getState().isDucking).toBe(false);
  });

  it('shows a hazard without speaking while muted', async () => {
    const app = await createDrivingApp([HAZARD]);
    await app.runtime.routeRisk.drive.setMuted(true);

    await driveDistance(app, 600);

    expect(app.runtime.routeRisk.drive.store.getState().view?.nextHazard?.isImminent).toBe(true);
    expect(app.fakes.textToSpeech.store.getState().chimeCount).toBe(0);
  });
});

describe('failures', () => {
  it('speaks the alert although the disk is full', async () => {
    const app = await createDrivingApp([HAZARD]);
    jest.spyOn(app.database, 'run').mockRejectedValue(new Error('database or disk is full'));

    await driveDistance(app, 2000);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  it('speaks the alert while the database is busy', async () => {
    const app = await createDrivingApp([HAZARD]);
    void app.database.runTransaction(() => new Promise(() => undefined));

    await emitFixAt(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  it('speaks the alert while a hazard download is stalled', async () => {
    const app = await createDrivingApp([HAZARD]);
    app.server.route('GET /hazards', () => new Promise(() => undefined));
    app.fakes.clock.advance(16 * MINUTE_MS);
    await emitFixAt(app, 400);

    await emitFixAt(app, 600);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toContain(PHRASE);
  });

  it('retries an alert that was refused during a phone call', async () => {
    const app = await createDrivingApp([HAZARD]);
    jest.spyOn(app.fakes.textToSpeech, 'speak').mockRejectedValueOnce(new Error('session is busy'));

    await driveDistance(app, 2000);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });

  async function driveWithCallbackError() {
    const app = await createDrivingApp([HAZARD]);
    const error = new Error('disk I/O error');
    jest.spyOn(app.runtime.routeRisk.hazardCache, 'loadIndexAround').mockRejectedValueOnce(error);
    await driveDistance(app, 2000);
    return app;
  }

  it('logs an error in one callback', async () => {
    const app = await driveWithCallbackError();

    expect(app.loggedErrors).toEqual([new Error('disk I/O error')]);
  });

  it('keeps alerting after an error in one callback', async () => {
    const app = await driveWithCallbackError();

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([PHRASE]);
  });
});
