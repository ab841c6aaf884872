import { buildDefect, buildInspection } from '../../../test-utils/builders/inspections';
import { HOUR_MS } from '../../../test-utils/time';
import { getInspectionSyncState, predictInspectionType } from '../inspection';

it.each([
  ['pre', 10, 'post'],
  ['pre', 24, 'pre'],
  ['post', 10, 'pre'],
] as const)('after a %s-trip %i hours ago, predicts a %s-trip', (type, hours, expectedType) => {
  const inspection = buildInspection({ type });
  const nowMs = Date.parse(inspection.signedAt) + hours * HOUR_MS;

  expect(predictInspectionType(inspection, nowMs)).toBe(expectedType);
});

it.each(['pending', 'rejected', 'synced'] as const)('is %s when its photo is', (photoState) => {
  const inspection = buildInspection({ defects: [buildDefect({ photoKeys: ['photo'] })] });

  const state = getInspectionSyncState(inspection, (id) =>
    id === 'photo' ? photoState : 'synced',
  );

  expect(state).toBe(photoState);
});

it('is pending while another phone holds its photos', () => {
  const inspection = buildInspection({ state: 'submitted' });

  expect(getInspectionSyncState(inspection, () => 'synced')).toBe('pending');
});
