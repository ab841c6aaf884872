import { buildDefect, buildDraft, buildInspection } from '../../../test-utils/builders/inspections';
import { listUnreviewedDefects, selectPriorDefects } from '../priorDefects';

describe('listUnreviewedDefects', () => {
  it('includes a defect that is not uploaded yet', () => {
    const defect = buildDefect();

    const defects = listUnreviewedDefects(
      [],
      [buildInspection({ state: null, defects: [defect] })],
    );

    expect(defects).toEqual([defect]);
  });

  it('prefers the server’s copy of the driver’s own defect', () => {
    const defect = buildDefect();
    const inspection = buildInspection({ state: null, defects: [defect] });

    const defects = listUnreviewedDefects([{ ...defect, status: 'repaired' }], [inspection]);

    expect(defects).toMatchObject([{ status: 'repaired' }]);
  });

  it.each([
    ['repaired', 0],
    ['open', 1],
  ] as const)('lists a repair that was reviewed as %s %i more times', (status, expectedCount) => {
    const defect = buildDefect({ status: 'repaired' });
    const inspection = buildInspection({ state: null, reviewedDefects: [{ ...defect, status }] });

    expect(listUnreviewedDefects([defect], [inspection])).toHaveLength(expectedCount);
  });
});

describe('selectPriorDefects', () => {
  it.each([
    ['this truck', true, {}],
    ['another truck', false, { vehicleId: 'other' }],
    ['this trailer behind another truck', true, { vehicleId: 'other', trailerNumber: 'TR5310' }],
    ['a trailer that is no longer attached', false, { trailerNumber: '77' }],
  ])('selects a defect of %s: %s', (_description, isSelected, overrides) => {
    const defects = selectPriorDefects(buildDraft({}, ['tr-5310']), [buildDefect(overrides)]);

    expect(defects).toHaveLength(isSelected ? 1 : 0);
  });

  it('selects none for a post-trip', () => {
    expect(selectPriorDefects(buildDraft({ type: 'post' }), [buildDefect()])).toEqual([]);
  });
});
