import { convertToMiles, formatOdometer, isPlausibleOdometer } from '../odometer';

it.each([
  [663_175, '663,175'],
  [663_175.4, '663,175.4'],
  [1, '1'],
])('formats %d km as "%s" after storing it in miles', (readingKm, expectedValue) => {
  const odometerMi = convertToMiles(readingKm, 'metric');

  expect(formatOdometer(odometerMi, 'metric')).toEqual({ value: expectedValue, unit: 'km' });
});

it.each([
  ['the same reading without its tenths', true, 412_078],
  ['a day of driving', true, 412_700],
  ['a missing digit', false, 41_278],
  ['tenths without a separator', false, 4_120_786],
  ['kilometers entered as miles', false, 663_175],
])('considers %s plausible: %s', (_description, expected, odometerMi) => {
  expect(isPlausibleOdometer(odometerMi, 412_078.6)).toBe(expected);
});
