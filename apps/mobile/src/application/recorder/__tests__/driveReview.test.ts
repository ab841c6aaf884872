import { SECOND_DRIVER } from '../../../test-utils/builders/driver';
import { listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
} from '../../../test-utils/scenarios/recorder';
import type { TestApp } from '../../../test-utils/testApp';

const listDrives = (app: TestApp) => app.runtime.recorder.driveReview.store.getState().drives;

async function createSignedOutApp() {
  const app = await createConnectedApp();
  await app.runtime.session.signOut();
  await parkMinutes(app, 1);
  return app;
}

/** The unidentified drive starts at minute 1. */
async function signInAfterDrive(minutes: number) {
  const app = await createSignedOutApp();
  await driveMinutes(app, minutes);
  await parkMinutes(app, 10);
  await app.signIn();
  await parkMinutes(app, 1);
  return app;
}

function answerFirstDrive(app: TestApp, isAccepted: boolean) {
  return app.runtime.recorder.driveReview.answerDrive(listDrives(app)[0]!, isAccepted);
}

it('warns when the vehicle moves with nobody signed in after a restart', async () => {
  const app = await (await createSignedOutApp()).restart({ isHeadless: true });

  await driveMinutes(app, 1);

  expect(app.fakes.notifications.getShownNotifications()).toMatchObject([
    { title: 'Stop and sign in' },
  ]);
});

it('adds a claimed drive to the driver’s log', async () => {
  const app = await signInAfterDrive(10);

  await answerFirstDrive(app, true);

  expect(listStatuses(app)).toEqual([
    ['ON', 0],
    ['D', 1],
    ['ON', 11],
  ]);
});

it('does not add a declined drive to the driver’s log', async () => {
  const app = await signInAfterDrive(10);

  await answerFirstDrive(app, false);

  expect(listStatuses(app)).toEqual([['ON', 0]]);
});

it('removes a declined drive from the review', async () => {
  const app = await signInAfterDrive(10);

  await answerFirstDrive(app, false);

  expect(listDrives(app)).toEqual([]);
});

it.each([
  { isAccepted: true, driveCount: 0 },
  { isAccepted: false, driveCount: 1 },
])(
  'offers the next driver $driveCount drives after isAccepted $isAccepted',
  async ({ isAccepted, driveCount }) => {
    const app = await signInAfterDrive(10);
    await answerFirstDrive(app, isAccepted);
    await app.runtime.session.signOut();

    await app.signIn(SECOND_DRIVER);

    expect(listDrives(app)).toHaveLength(driveCount);
  },
);

it('loses no driving when the driver signs out and in while moving', async () => {
  const app = await createConnectedApp();
  await driveMinutes(app, 5);

  await app.runtime.session.signOut();
  await driveMinutes(app, 5);
  await app.signIn();
  await driveMinutes(app, 5);

  expect(listStatuses(app)).toEqual([
    ['D', 0],
    ['ON', 5],
    ['D', 10],
  ]);
  expect(listDrives(app).map(({ start, end }) => end.startAt - start.startAt)).toEqual([300_000]);
});

it.each([
  { minutes: 30, expectedCodes: [] },
  { minutes: 31, expectedCodes: ['5'] },
])('sets diagnostics $expectedCodes after $minutes minutes', async ({ minutes, expectedCodes }) => {
  const app = await signInAfterDrive(minutes);

  expect(app.runtime.recorder.store.getState().diagnostics).toEqual(expectedCodes);
});

it('clears the diagnostic when the drive is claimed', async () => {
  const app = await signInAfterDrive(31);

  await answerFirstDrive(app, true);
  await parkMinutes(app, 1);

  expect(app.runtime.recorder.store.getState().diagnostics).toEqual([]);
});
