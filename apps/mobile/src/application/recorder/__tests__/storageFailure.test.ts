import { listEvents, listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
} from '../../../test-utils/scenarios/recorder';
import { flushAsyncWork } from '../../../test-utils/testApp';

async function driveWithReadOnlyStorage() {
  const app = await createConnectedApp();
  await flushAsyncWork();
  await app.database.run('PRAGMA query_only = ON');
  await driveMinutes(app, 0.5);
  return app;
}

it('shows the malfunction while nothing can be stored', async () => {
  const app = await driveWithReadOnlyStorage();

  expect(app.runtime.recorder.store.getState().malfunctions).toEqual(['R']);
});

async function restoreStorageAfterDrive() {
  const app = await driveWithReadOnlyStorage();
  await driveMinutes(app, 9.5);
  await parkMinutes(app, 10);
  await app.database.run('PRAGMA query_only = OFF');
  await parkMinutes(app, 1);
  return app;
}

it('stores a buffered drive with its original times', async () => {
  const app = await restoreStorageAfterDrive();

  expect(listStatuses(app)).toEqual([
    ['D', 0],
    ['ON', 16],
  ]);
});

it('stores a buffered drive with its original odometer readings', async () => {
  const app = await restoreStorageAfterDrive();

  expect(listEvents(app, 'status').slice(1)).toMatchObject([
    { odometer: 412_078 },
    { odometer: 412_088 },
  ]);
});

it('stores a buffered drive before the status that the driver picks next', async () => {
  const app = await driveWithReadOnlyStorage();
  await parkMinutes(app, 1.5);

  await app.database.run('PRAGMA query_only = OFF');
  await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

  expect(listStatuses(app)).toEqual([
    ['D', 0],
    ['OFF', 2],
  ]);
});

it('logs the malfunction once storage works again', async () => {
  const app = await driveWithReadOnlyStorage();

  await app.database.run('PRAGMA query_only = OFF');
  await driveMinutes(app, 1);

  expect(listEvents(app, 'malfunction')).toMatchObject([
    { code: 'R', isActive: true },
    { code: 'R', isActive: false },
  ]);
});
