import fc from 'fast-check';

import { findEntryAt } from '../../../domain/eld/timeline';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  restartAfterMinutes,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';

const ACTIONS = [
  'drive',
  'park',
  'rest',
  'restartParked',
  'restartMoving',
  'restartNextDay',
] as const;
const STEPS = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    minutes: fc.integer({ min: 1, max: 12 }),
    isInRange: fc.constantFrom(true, true, false),
  }),
  { minLength: 6, maxLength: 14 },
);
const RUN_OPTIONS = { seed: 395, numRuns: 20 };

interface Step {
  action: (typeof ACTIONS)[number];
  minutes: number;
  isInRange: boolean;
}

/** Returns each step with the statuses that the final log has at its start, middle and end. */
async function runSteps(steps: Step[]) {
  let app = await createConnectedApp();
  const timedSteps = [];
  for (const step of steps) {
    const { action, minutes, isInRange } = step;
    await setRecorderInRange(app, isInRange);
    const startMs = app.fakes.clock.getNowMs();
    if (action === 'drive') await driveMinutes(app, minutes);
    if (action === 'park' || action === 'rest') await parkMinutes(app, minutes);
    if (action === 'rest') await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
    if (action === 'restartParked') app = await restartAfterMinutes(app, minutes, 0);
    if (action === 'restartMoving') app = await restartAfterMinutes(app, minutes, 60);
    if (action === 'restartNextDay') app = await restartAfterMinutes(app, 14 * 60, 0);
    timedSteps.push({ ...step, startMs, endMs: app.fakes.clock.getNowMs() });
  }
  await parkMinutes(app, 1);

  const { timeline } = app.runtime.dutyLog.store.getState().log;
  return timedSteps.map(({ startMs, endMs, ...step }) => ({
    ...step,
    statuses: [startMs, (startMs + endMs) / 2, endMs - 1].map(
      (instantMs) => findEntryAt(timeline, instantMs)?.status,
    ),
  }));
}

it('logs as Driving every period in which the recorder reported motion', () =>
  fc.assert(
    fc.asyncProperty(STEPS, async (steps) => {
      const results = await runSteps(steps);

      const drives = results.filter(({ action, isInRange }) => action === 'drive' && isInRange);
      expect(drives.map(({ statuses }) => statuses)).toEqual(drives.map(() => ['D', 'D', 'D']));
    }),
    RUN_OPTIONS,
  ));

it('never logs as Driving a night in which the vehicle was parked and the phone was off', () =>
  fc.assert(
    fc.asyncProperty(STEPS, async (steps) => {
      const results = await runSteps(steps);

      const nights = results.filter(({ action }) => action === 'restartNextDay');
      expect(nights.flatMap(({ statuses }) => statuses.slice(1))).not.toContain('D');
    }),
    RUN_OPTIONS,
  ));
