import { buildDriverWithEldExpiry } from '../../../test-utils/builders/driver';
import { buildDutyHistory, buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { advanceClock } from '../../../test-utils/scenarios/device';
import { createAppWithSchedule, signInWithLog } from '../../../test-utils/scenarios/dutyLog';
import { startDrive } from '../../../test-utils/scenarios/routeRisk';
import { serveFlags, serveHazards } from '../../../test-utils/servers/routeRiskServer';
import { createTestApp, flushAsyncWork, type TestApp } from '../../../test-utils/testApp';
import { HOUR_MS, MINUTE_MS, TEST_START_MS } from '../../../test-utils/time';

const FORTY_MINUTES_LEFT = 'D 6, OFF 1, D 4:20';
const FIRST_WARNING = '30 minutes left on your 11-hour limit.';

function listNotificationBodies({ fakes }: TestApp) {
  return fakes.notifications.getShownNotifications().map(({ body }) => body);
}

function announceHazard({ runtime }: TestApp) {
  return runtime.voiceQueue.announce({ channel: 'hazard', priority: 0, getText: () => 'Hazard' });
}

async function createAppInDrivingMode() {
  const app = await createAppWithSchedule(FORTY_MINUTES_LEFT);
  serveHazards(app.server, []);
  serveFlags(app.server);
  await startDrive(app);
  return app;
}

describe('spoken warnings', () => {
  it('are spoken once at each threshold', async () => {
    const app = await createAppWithSchedule(FORTY_MINUTES_LEFT);

    await advanceClock(app, MINUTE_MS, 50);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      FIRST_WARNING,
      '15 minutes left on your 11-hour limit.',
      '5 minutes left on your 11-hour limit.',
      'Your 11-hour limit is used up. Stop when safe and rest 10 hours.',
    ]);
  });

  it.each([
    ['D 7:25', ['Your break is due in 30 minutes.']],
    ['ON 13:25', ['30 minutes left on your 14-hour window.']],
    ['ON 13, OFF 0:25', []],
  ])('cover only the limits that count down after %s', async (schedule, expected) => {
    const app = await createAppWithSchedule(schedule);

    await advanceClock(app, MINUTE_MS, 6);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual(expected);
  });

  it('are spoken immediately when a drive starts with little time left', async () => {
    const app = await createAppWithSchedule('D 6, OFF 1, D 4:38, ON 0:10');

    await app.runtime.dutyLog.changeStatus({ status: 'D', locationText: 'Joliet, IL' });
    await flushAsyncWork();

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      '22 minutes left on your 11-hour limit.',
    ]);
  });

  it('finish within a location callback of a headless launch, where timers are suspended', async () => {
    const firstLaunch = await createAppWithSchedule(FORTY_MINUTES_LEFT);
    const { fakes } = await firstLaunch.restart({ isHeadless: true });
    fakes.clock.suspendTimersWhile(() => true);
    fakes.clock.advance(10 * MINUTE_MS);

    await fakes.location.emitFixes([]);

    expect(fakes.textToSpeech.getSpokenTexts()).toEqual([FIRST_WARNING]);
  });

  it('continue while hazard alerts are muted', async () => {
    const app = await createAppInDrivingMode();
    await app.runtime.routeRisk.drive.setMuted(true);

    await advanceClock(app, MINUTE_MS, 10);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([FIRST_WARNING]);
  });

  it('continue after the preview is withdrawn', async () => {
    const app = await createAppInDrivingMode();
    serveFlags(app.server, { previewWithdrawn: true });
    await app.runtime.routeRisk.preview.refresh();

    await advanceClock(app, MINUTE_MS, 10);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      expect.stringContaining('preview has ended'),
      FIRST_WARNING,
    ]);
  });

  it.each([
    { status: 'D', hours: 7.25, expectedCount: 1 },
    { status: 'ON', hours: 13.25, expectedCount: 0 },
  ] as const)(
    'are spoken $expectedCount times in $status after the entitlement expires',
    async ({ status, hours, expectedCount }) => {
      const app = await createTestApp();
      const driver = buildDriverWithEldExpiry(TEST_START_MS + MINUTE_MS);
      await signInWithLog(app, buildDutyHistory([[status, hours]]), driver);

      await advanceClock(app, MINUTE_MS, 16);

      const spokenTexts = app.fakes.textToSpeech.getSpokenTexts();
      expect(spokenTexts.filter((text) => text.includes('30 minutes'))).toHaveLength(expectedCount);
    },
  );
});

describe('warning notifications', () => {
  it('appear on time while no JavaScript runs', async () => {
    const app = await createAppWithSchedule(FORTY_MINUTES_LEFT);
    app.fakes.clock.suspendTimersWhile(() => true);

    app.fakes.clock.advance(10 * MINUTE_MS);

    expect(listNotificationBodies(app)).toEqual([FIRST_WARNING]);
  });

  it('continue past the window to the limit of a pending split', async () => {
    const app = await createAppWithSchedule('D 5, SB 8, D 0:10');
    app.fakes.clock.suspendTimersWhile(() => true);

    app.fakes.clock.advance(6 * HOUR_MS);

    expect(listNotificationBodies(app)).toEqual([
      '30 minutes left on your 14-hour window.',
      'Your 14-hour window is used up. Drive only if you will finish a split.',
      '30 minutes left on your 11-hour limit. Drive only if you will finish a split.',
      'Your 11-hour limit is used up. Stop when safe and finish your split with 2 hours of rest.',
    ]);
  });

  it('are canceled when the driver goes off duty', async () => {
    const app = await createAppWithSchedule(FORTY_MINUTES_LEFT);

    await app.runtime.dutyLog.changeStatus({ status: 'OFF', locationText: 'Joliet, IL' });
    await advanceClock(app, MINUTE_MS, 45);

    expect(listNotificationBodies(app)).toEqual([]);
  });
});

it.each([
  { schedule: 'D 5, SB 1', isMoving: false, expected: 'dropped' },
  { schedule: 'D 5, SB 1', isMoving: true, expected: 'spoken' },
  { schedule: 'D 5, OFF 1', isMoving: false, expected: 'spoken' },
])(
  'resolves an alert as $expected after $schedule when isMoving is $isMoving',
  async ({ schedule, isMoving, expected }) => {
    const app = await createAppWithSchedule(schedule);
    app.runtime.vehicleMotion.reportMotion('gps', isMoving);

    const outcome = await announceHazard(app);

    expect(outcome).toBe(expected);
  },
);

it('counts a drive down while the clock is behind the log', async () => {
  const app = await createTestApp();
  await signInWithLog(app, [buildDutyRecord({ status: 'ON', startAt: TEST_START_MS + HOUR_MS })]);
  const { dutyLog, session } = app.runtime;
  await dutyLog.append(session.requireDriver(), [{ type: 'status', status: 'D' }]);
  app.fakes.clock.suspendTimersWhile(() => true);

  app.fakes.clock.advance(7.5 * HOUR_MS);
  await app.fakes.location.emitFixes([]);

  expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual(['Your break is due in 30 minutes.']);
});

it('applies a changed cycle rule to the loaded log', async () => {
  const { runtime } = await createAppWithSchedule('ON 5');
  const driver = runtime.session.requireDriver();

  runtime.session.store.setState({
    driver: { ...driver, fleet: { ...driver.fleet, cycleRule: '60/7' } },
  });

  expect(runtime.hours.store.getState().history?.cycleRule).toBe('60/7');
});
