import { buildAlertPhrase } from '../alertPhrase';

it.each([
  { distanceM: 490, units: 'imperial', expected: 'a quarter mile' },
  { distanceM: 245, units: 'imperial', expected: '800 feet' },
  { distanceM: 5, units: 'imperial', expected: '100 feet' },
  { distanceM: 490, units: 'metric', expected: '500 meters' },
] as const)('formats $distanceM m as "$expected"', ({ distanceM, units, expected }) => {
  const phrase = buildAlertPhrase({ type: 'ramp', severity: 'med' }, distanceM, units);

  expect(phrase).toBe(`Caution. Ramp crash area in ${expected}.`);
});

it('starts with "Warning" for a high severity', () => {
  const phrase = buildAlertPhrase({ type: 'head_on', severity: 'high' }, 200, 'metric');

  expect(phrase).toBe('Warning. Head-on crash area in 200 meters.');
});

it('uses the general title for an unknown type', () => {
  const phrase = buildAlertPhrase({ type: 'work_zone', severity: 'low' }, 200, 'metric');

  expect(phrase).toBe('Caution. Crash area in 200 meters.');
});
