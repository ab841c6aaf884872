import { TIME_ZONE_ROUTE } from '../../../../dev/fakes/timeZoneRoute';
import { listEvents, listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  restartAfterMinutes,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import { serveDutyLog } from '../../../test-utils/servers/dutyLogServer';
import type { TestApp } from '../../../test-utils/testApp';

let app: TestApp;

beforeAll(async () => {
  app = await createConnectedApp();
  app.fakes.vehicle.store.setState({ route: TIME_ZONE_ROUTE });

  // Pre-trip inspection, then a drive to a dock, where the stop prompt goes unanswered.
  await parkMinutes(app, 15);
  await driveMinutes(app, 20);
  await parkMinutes(app, 45);

  // A drive into Eastern time, with a Bluetooth drop and a process restart.
  await driveMinutes(app, 10);
  await setRecorderInRange(app, false);
  await driveMinutes(app, 10);
  await setRecorderInRange(app, true);
  await driveMinutes(app, 19.5);
  app = await restartAfterMinutes(app, 0.5, 60);
  await driveMinutes(app, 30);
  await parkMinutes(app, 2);

  await app.runtime.dutyLog.changeStatus({ status: 'OFF', specialCategory: 'PC', note: 'Motel' });
  await driveMinutes(app, 10, 30);
  await parkMinutes(app, 1);
  await setEngineOn(app, false);
  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
});

it('records each status at its minute', () => {
  expect(listStatuses(app)).toEqual([
    ['ON', 0],
    ['D', 15],
    ['ON', 41],
    ['D', 80],
    ['PC', 152],
    ['OFF', 163],
  ]);
});

it('records one intermediate log, in the other time zone', () => {
  expect(listEvents(app, 'intermediate')).toMatchObject([
    {
      startAt: Date.parse('2027-01-08T16:32:00-06:00'),
      locationText: expect.stringMatching(/\bIN /),
      odometer: 412_158,
    },
  ]);
});

it('records the Bluetooth drop as a diagnostic only', () => {
  expect([...listEvents(app, 'diagnostic'), ...listEvents(app, 'malfunction')]).toMatchObject([
    { code: '2', isActive: true },
    { code: '2', isActive: false },
  ]);
});

it('records one engine power cycle', () => {
  expect(listEvents(app, 'engine')).toMatchObject([
    { action: 'powerUp', odometer: 412_078, isReducedPrecision: false },
    { action: 'shutDown', odometer: 412_173, isReducedPrecision: true },
  ]);
});

it('uploads every event', async () => {
  const { events: serverEvents } = serveDutyLog(app.server);

  await app.runtime.outbox.retryNow();

  const { events } = app.runtime.dutyLog.store.getState().log;
  expect(serverEvents.map(({ id }) => id).sort()).toEqual(events.map(({ id }) => id).sort());
});

it('logs no error', () => {
  expect(app.loggedErrors).toEqual([]);
});
