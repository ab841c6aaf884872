import {
  createConnectedApp,
  driveFor,
  listStatuses,
  parkFor,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/recorder';

const HOUR_MS = 3_600_000;

describe.each([HOUR_MS, -HOUR_MS])('with the phone clock shifted by %d ms', (shiftMs) => {
  it('records a drive at its true length', async () => {
    const app = await createConnectedApp();
    await driveFor(app, 10);

    app.fakes.clock.shiftWallClock(shiftMs);
    await driveFor(app, 10);
    await parkFor(app, 1);
    await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

    expect(listStatuses(app)).toEqual([
      ['D', 0],
      ['OFF', 21],
    ]);
  });

  it.each([true, false])(
    'follows a correction during a disconnect, after a shift with isInRange %s',
    async (isInRange) => {
      const app = await createConnectedApp();
      await setEngineOn(app, false);
      await setRecorderInRange(app, isInRange);
      app.fakes.clock.shiftWallClock(shiftMs);
      await parkFor(app, 1);
      await setRecorderInRange(app, false);

      app.fakes.clock.shiftWallClock(-shiftMs);
      await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

      expect(listStatuses(app).at(-1)).toEqual(['OFF', 1]);
    },
  );
});

it('does not shorten a drive for a restart with the clock set back and Bluetooth off', async () => {
  const firstApp = await createConnectedApp();
  await driveFor(firstApp, 50);
  firstApp.fakes.clock.shiftWallClock(-HOUR_MS / 2);
  firstApp.fakes.recorder.store.setState({ access: 'off' });
  const app = await firstApp.restart();

  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

  expect(listStatuses(app).at(-1)).toEqual(['OFF', 50]);
});
