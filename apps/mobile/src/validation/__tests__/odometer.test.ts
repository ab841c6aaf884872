import type { Units } from '../../domain/units';
import { parseOdometer } from '../odometer';

function parseText(typedText: string, units: Units = 'imperial') {
  return parseOdometer({ typedText, recordedMi: null, units });
}

it.each([
  ['412,078', 412_078],
  ['412078', 412_078],
  ['0412078', 412_078],
  [' 412 078 ', 412_078],
  ['412\u202f078', 412_078],
  ['412, 078', 412_078],
  ['412.078', 412_078],
  ['412078.', 412_078],
  ['412078,5', 412_078.5],
  ['412078.45', 412_078.45],
  ['1.412.078,4', 1_412_078.4],
  ['1,412,078.4 mi', 1_412_078.4],
  ['12.5', 12.5],
  ['0', 0],
])('parses "%s" as %d miles', (text, expectedMi) => {
  expect(parseText(text)).toMatchObject({ success: true, output: expectedMi });
});

it.each([
  ['663,175', 'metric', 412_077.84],
  ['663,175 KM', 'imperial', 412_077.84],
  ['663175kms', 'imperial', 412_077.84],
  ['412,078 miles', 'metric', 412_078],
] as const)('parses "%s" with %s units as %d miles', (text, units, expectedMi) => {
  expect(parseText(text, units)).toMatchObject({ success: true, output: expectedMi });
});

it.each([
  ['', 'Enter the odometer reading'],
  ['km', 'Enter the odometer reading'],
  ['-1', 'The odometer can’t be below 0'],
  ['412,07', 'Is a digit missing? Enter it like 412,078'],
  ['412.07', 'Is a digit missing? Enter it like 412,078'],
  ['1,412,0', 'Enter the reading like 412,078'],
  ['41,2078', 'Enter the reading like 412,078'],
  ['412,078.456', 'Enter the reading like 412,078'],
  ['412k', 'Enter the reading like 412,078'],
  ['1e5', 'Enter the reading like 412,078'],
  ['41207800', 'That’s too many digits. Check the odometer.'],
])('rejects "%s"', (text, expectedMessage) => {
  expect(parseText(text).issues?.[0].message).toBe(expectedMessage);
});
