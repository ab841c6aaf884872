import { storedRoadsideLock } from '../../../db/repositories/roadside';
import { createTestApp } from '../../../test-utils/testApp';

it.each([
  { passcode: 'correct', isLocked: false },
  { passcode: 'wrong', isLocked: true },
  { passcode: 'none', isLocked: false },
] as const)(
  'has isLocked $isLocked after an unlock with passcode $passcode and a restart',
  async ({ passcode, isLocked }) => {
    const app = await createTestApp();
    await app.runtime.roadside.screenLock.lock();
    app.fakes.deviceAuthentication.store.setState({ passcode });

    await app.runtime.roadside.screenLock.unlock();
    const { runtime } = await app.restart();

    expect(runtime.roadside.screenLock.store.getState()).toEqual({ isLocked });
  },
);

it('stays locked after a restart that cannot read the stored lock', async () => {
  const app = await createTestApp();
  await app.runtime.roadside.screenLock.lock();
  jest.spyOn(storedRoadsideLock, 'read').mockRejectedValueOnce(new Error('disk I/O error'));

  const { runtime } = await app.restart();

  expect(runtime.roadside.screenLock.store.getState()).toEqual({ isLocked: true });
});
