import { NetworkError } from '../../../api/errors';
import { getRetentionRange, getRoadsideRange } from '../../../domain/eld/report/dateRanges';
import { simulateLog } from '../../../test-utils/builders/simulatedLog';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import { createRoadsideApp } from '../../../test-utils/scenarios/roadside';
import { serveDutyLog } from '../../../test-utils/servers/dutyLogServer';
import type { TestApp } from '../../../test-utils/testApp';
import { HOUR_MS } from '../../../test-utils/time';

const TODAY = '2027-01-08';

async function createSyncedApp() {
  const { events } = simulateLog(20);
  const app = await createRoadsideApp(events);
  serveDutyLog(app.server).addEvents(events);
  return app;
}

async function shareContent(app: TestApp, range = getRetentionRange(TODAY)) {
  await app.runtime.roadside.shareCopy(range);
  return app.fakes.fileSharing.store.getState().sharedFiles.at(-1)?.content;
}

it("has the current position in header line 6 when the phone's clock is wrong", async () => {
  const app = await createRoadsideApp();
  await app.runtime.locationFeed.getCurrentFix();
  app.runtime.logClock.setOffsetMs(-HOUR_MS);

  const content = await shareContent(app);

  expect(content?.split('\r')[6]).toMatch(/^010827,151200,37.38,-121.96,/);
});

describe('after deleteLocalData', () => {
  it('downloads the deleted days of the range', async () => {
    const app = await createSyncedApp();
    const expected = await shareContent(app);

    await app.runtime.dutyLog.deleteLocalData();

    expect(await shareContent(app)).toBe(expected);
  });

  it('builds the same 8-day file offline', async () => {
    const app = await createSyncedApp();
    await setNetworkMode(app, 'offline');
    const expected = await shareContent(app, getRoadsideRange(TODAY));

    await app.runtime.dutyLog.deleteLocalData();

    expect(await shareContent(app, getRoadsideRange(TODAY))).toBe(expected);
  });

  it('refuses a longer range offline', async () => {
    const app = await createSyncedApp();
    await setNetworkMode(app, 'offline');

    await app.runtime.dutyLog.deleteLocalData();

    await expect(shareContent(app)).rejects.toThrow(NetworkError);
  });
});
