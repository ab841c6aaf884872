import { buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import { serveDutyLog } from '../../../test-utils/servers/dutyLogServer';
import type { TestApp } from '../../../test-utils/testApp';
import { MINUTE_MS, TEST_START_MS } from '../../../test-utils/time';

async function downloadOtherPhoneRecord(app: TestApp, startMinute: number) {
  const startAt = TEST_START_MS + startMinute * MINUTE_MS;
  serveDutyLog(app.server).addEvents([buildDutyRecord({ status: 'OFF', startAt })]);
  await app.runtime.dutyLog.download();
}

async function parkAfter50Minutes() {
  const app = await createConnectedApp();
  await driveMinutes(app, 50);
  await parkMinutes(app, 2);
  return app;
}

it('does not shorten a drive when a record inside it arrives after the vehicle unit disconnects', async () => {
  const app = await parkAfter50Minutes();
  await setRecorderInRange(app, false);

  await downloadOtherPhoneRecord(app, 5);

  expect(listStatuses(app)).toEqual([['D', 0]]);
});

it('lets another phone end a drive after the vehicle has stopped', async () => {
  const app = await parkAfter50Minutes();

  await downloadOtherPhoneRecord(app, 51);

  expect(listStatuses(app).at(-1)).toEqual(['OFF', 51]);
});

it('does not extend a drive to the record of a phone whose clock is a day ahead', async () => {
  const app = await createConnectedApp();
  await driveMinutes(app, 20);

  await downloadOtherPhoneRecord(app, 24 * 60);
  await parkMinutes(app, 10);

  expect(Object.fromEntries(listStatuses(app))).toMatchObject({ D: 0, ON: 26 });
});
