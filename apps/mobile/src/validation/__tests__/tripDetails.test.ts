import * as v from 'valibot';

import { tripDetailsSchema } from '../tripDetails';

function parseTrailers(trailerNumbers: string) {
  const form = { trailerNumbers, shippingDocument: '', coDriver: { isPresent: false } };
  return v.parse(tripDetailsSchema, form).trailerNumbers;
}

it.each([
  ['', []],
  [' 5310 ', ['5310']],
  ['5310,5311', ['5310', '5311']],
  ['5310 , 5311; T-9,', ['5310', '5311', 'T-9']],
])('reads the trailers %j', (text, expectedNumbers) => {
  expect(parseTrailers(text)).toEqual(expectedNumbers);
});

it.each([
  ['TR 5310', 'Put a comma between trailers'],
  ['1,2,3,4', 'at most 3 trailers'],
  ['12345678901', 'at most 10 characters'],
])('refuses the trailers %j', (text, expectedMessage) => {
  expect(() => parseTrailers(text)).toThrow(expectedMessage);
});
