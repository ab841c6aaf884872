import { listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import { HOUR_MS } from '../../../test-utils/time';

describe.each([HOUR_MS, -HOUR_MS])('with the phone clock shifted by %d ms', (shiftMs) => {
  it('records a drive at its true length', async () => {
    const app = await createConnectedApp();
    await driveMinutes(app, 10);

    app.fakes.clock.shiftWallClock(shiftMs);
    await driveMinutes(app, 10);
    await parkMinutes(app, 1);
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
      await parkMinutes(app, 1);
      await setRecorderInRange(app, false);

      app.fakes.clock.shiftWallClock(-shiftMs);
      await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

      expect(listStatuses(app).at(-1)).toEqual(['OFF', 1]);
    },
  );
});

it('does not shorten a drive for a restart with the clock set back and Bluetooth off', async () => {
  const firstApp = await createConnectedApp();
  await driveMinutes(firstApp, 50);
  firstApp.fakes.clock.shiftWallClock(-HOUR_MS / 2);
  firstApp.fakes.recorder.store.setState({ access: 'off' });
  const app = await firstApp.restart();

  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

  expect(listStatuses(app).at(-1)).toEqual(['OFF', 50]);
});
