import { advanceClock } from '../../../test-utils/scenarios/device';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';

describe.each([
  { failure: { isInRange: false }, disconnectCause: 'unreachable' },
  { failure: { health: 'unresponsive' }, disconnectCause: 'unreachable' },
  { failure: { health: 'noEngineData' }, disconnectCause: 'noEngineData' },
  { failure: { access: 'off' }, disconnectCause: 'off' },
  { failure: { access: 'denied' }, disconnectCause: 'denied' },
] as const)('with $failure', ({ failure, disconnectCause }) => {
  it(`reports the cause ${disconnectCause}`, async () => {
    const app = await createConnectedApp();

    app.fakes.recorder.store.setState(failure);
    await parkMinutes(app, 0.5);

    expect(app.runtime.recorder.store.getState()).toMatchObject({
      connection: 'disconnected',
      disconnectCause,
      reading: null,
    });
  });

  it('reconnects in the background once the failure ends', async () => {
    const app = await createConnectedApp();
    const workingState = app.fakes.recorder.store.getState();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    app.fakes.recorder.store.setState(failure);
    await parkMinutes(app, 2);

    app.fakes.recorder.store.setState(workingState);
    await parkMinutes(app, 0.5);

    expect(app.runtime.recorder.store.getState().connection).toBe('connected');
  });
});

it('reconnects without a timer when the recorder is back in range', async () => {
  const app = await createConnectedApp();
  app.fakes.clock.suspendTimersWhile(() => true);
  await setRecorderInRange(app, false);

  await setRecorderInRange(app, true);

  expect(app.runtime.recorder.store.getState().connection).toBe('connected');
});

it.each([
  { elapsedSec: 14, expectedConnection: 'connecting' },
  { elapsedSec: 15, expectedConnection: 'disconnected' },
])(
  'is $expectedConnection $elapsedSec seconds after a launch out of range',
  async ({ elapsedSec, expectedConnection }) => {
    const firstApp = await createConnectedApp();
    await setRecorderInRange(firstApp, false);
    const app = await firstApp.restart();

    await advanceClock(app, elapsedSec * 1000);

    expect(app.runtime.recorder.store.getState().connection).toBe(expectedConnection);
  },
);

it('stops reporting motion at a disconnect', async () => {
  const app = await createConnectedApp();
  await driveMinutes(app, 1);

  await setRecorderInRange(app, false);

  expect(app.runtime.vehicleMotion.store.getState().isMoving).toBe(false);
});
