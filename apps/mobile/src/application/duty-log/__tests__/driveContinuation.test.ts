import { TEST_START_MS } from '../../../test-utils/builders';
import { serveDutyLog } from '../../../test-utils/dutyLogServer';
import { buildDutyRecord } from '../../../test-utils/logEvents';
import {
  createConnectedApp,
  driveFor,
  listStatuses,
  parkFor,
  setRecorderInRange,
} from '../../../test-utils/recorder';
import type { TestApp } from '../../../test-utils/testApp';

async function downloadOtherPhoneRecord(app: TestApp, startMinute: number) {
  const startAt = TEST_START_MS + startMinute * 60_000;
  serveDutyLog(app.server).addEvents([buildDutyRecord({ status: 'OFF', startAt })]);
  await app.runtime.dutyLog.download();
}

async function parkAfter50Minutes() {
  const app = await createConnectedApp();
  await driveFor(app, 50);
  await parkFor(app, 2);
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
  await driveFor(app, 20);

  await downloadOtherPhoneRecord(app, 24 * 60);
  await parkFor(app, 10);

  expect(Object.fromEntries(listStatuses(app))).toMatchObject({ D: 0, ON: 26 });
});
