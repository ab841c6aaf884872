import { answerItem, updateOdometer } from '../../domain/inspections/draft';
import { signDraft } from '../../domain/inspections/priorDefects';
import {
  buildDefect,
  buildDraft,
  changeItem,
  getItem,
} from '../../test-utils/builders/inspections';
import { TEST_SIGNATURE } from '../../test-utils/builders/signature';
import { parseDraft, validateDraft } from '../inspection';

it('lists every error in the order of the form', () => {
  const blankDraft = updateOdometer(buildDraft({ vehicle: null, signature: null }, ['']), {
    typedText: '',
  });
  const draft = changeItem(changeItem(blankDraft, 'horn', { ok: null }), 'tires', { ok: false });

  expect([...validateDraft(draft, []).values()]).toEqual([
    'Choose the truck you’re inspecting',
    'Enter the odometer reading',
    'Describe the defect',
    'Answer this item',
    'Enter the trailer’s number, or remove it',
    'Choose safe or unsafe to operate',
    'Sign in the box first',
  ]);
});

it.each([
  ['TR-5310', 'tr 5310'],
  ['#77', 'Trailer 77'],
])('refuses one trailer spelled "%s" and "%s"', (...trailerNumbers) => {
  const errors = validateDraft(buildDraft({}, trailerNumbers), []);

  expect([...errors.values()]).toEqual(['This trailer is already listed']);
});

it('needs a defect for an unsafe vehicle', () => {
  const errors = validateDraft(buildDraft({ isSafeToOperate: false }), []);

  expect(errors.get('condition')).toBe('Mark the defect that makes it unsafe');
});

it('asks for the condition again after a new defect', () => {
  const draft = buildDraft({ isSafeToOperate: true });

  const errors = validateDraft(answerItem(draft, getItem(draft, 'steering').id, false), []);

  expect(errors.get('condition')).toBe('Choose safe or unsafe to operate');
});

it('needs a new signature when an earlier defect changed after signing', () => {
  const defect = buildDefect();
  const draft = signDraft(buildDraft(), TEST_SIGNATURE, [defect]);

  const errors = validateDraft(draft, [{ ...defect, status: 'repaired' }]);

  expect(errors.get('signature')).toMatch(/changed after you signed/);
});

it('reports no defect for an item that was changed back to OK', () => {
  const draft = changeItem(buildDraft(), 'tires', { note: 'Worn', photoKeys: ['photo'] });

  expect(parseDraft(draft, 0).inspection.defects).toEqual([]);
});

it('assigns a trailer’s defect to the trailer', () => {
  const trailerDraft = buildDraft({ isSafeToOperate: true }, ['tr 5310']);
  const draft = changeItem(trailerDraft, 'landing_gear', { ok: false, note: ' Crank bent ' });

  expect(parseDraft(draft, 0).inspection.defects).toMatchObject([
    { component: 'landing_gear', trailerNumber: 'TR5310', note: 'Crank bent' },
  ]);
});

it('removes the characters of a note that the server cannot store', () => {
  const changes = { ok: false, note: 'Flat\0 🛞\ud83d' };
  const draft = changeItem(buildDraft({ isSafeToOperate: true }), 'tires', changes);

  expect(parseDraft(draft, 0).inspection.defects).toMatchObject([{ note: 'Flat 🛞' }]);
});
