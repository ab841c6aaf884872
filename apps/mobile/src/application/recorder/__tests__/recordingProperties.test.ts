import fc from 'fast-check';

import { findEntryAt } from '../../../domain/eld/timeline';
import {
  createConnectedApp,
  driveFor,
  parkFor,
  restartAfter,
  setRecorderInRange,
} from '../../../test-utils/recorder';

const STEP = fc.record({
  action: fc.constantFrom('drive', 'park', 'rest', 'restartParked', 'restartMoving'),
  minutes: fc.integer({ min: 1, max: 12 }),
  isInRange: fc.constantFrom(true, true, false),
});

it('logs as Driving every period in which the recorder reported motion', () =>
  fc.assert(
    fc.asyncProperty(fc.array(STEP, { minLength: 6, maxLength: 14 }), async (steps) => {
      let app = await createConnectedApp();
      const movingInstantsMs: number[] = [];

      for (const { action, minutes, isInRange } of steps) {
        await setRecorderInRange(app, isInRange);
        const startMs = app.fakes.clock.getNowMs();
        if (action === 'drive') await driveFor(app, minutes);
        if (action === 'park' || action === 'rest') await parkFor(app, minutes);
        if (action === 'rest') await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
        if (action === 'restartParked') app = await restartAfter(app, minutes, 0);
        if (action === 'restartMoving') app = await restartAfter(app, minutes, 60);
        if (action === 'drive' && isInRange) {
          movingInstantsMs.push(startMs, startMs + minutes * 60_000 - 1);
        }
      }

      const { timeline } = app.runtime.dutyLog.store.getState().log;
      const statuses = movingInstantsMs.map((atMs) => findEntryAt(timeline, atMs)?.status);
      expect(statuses).toEqual(movingInstantsMs.map(() => 'D'));
    }),
    { seed: 395, numRuns: 30 },
  ));
