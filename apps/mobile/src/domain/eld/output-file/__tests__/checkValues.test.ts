// The first case of each table is the worked example of FMCSA's ELD development handbook. The other
// expected values were computed with an independent implementation, fmcsa-eld-logbook-toolkit.
import { calculateEventCheck, calculateFileCheck, calculateLineCheck } from '../checkValues';

it.each([
  ['1,1,051217,134410,123,2.4,34.21,-87.07,ZZZZZ12345,Jon_Doe', '99'],
  ['1,3,010827,063000,0,0.5,41.49,-88.12,214,testdriver', '26'],
  ['2,2,010227,180600,,,41.5,-93.2,214,testdriver', '96'],
  ['1,4,123126,235959,9999,99.9,M,M,TRK-09z,a.b_c@fleet', '03'],
])('the event check of %s is %s', (fields, expected) => {
  expect(calculateEventCheck(fields.split(','))).toBe(expected);
});

it.each([
  ['1,D,DOE,JON', '33'],
  [',,', '96'],
  ['Driver,Test,testdriver,IL,D1234567', '79'],
  ["0009,testdriver,Fuel; lunch at Bob's [I-80] ~ {exit 9},010827,100000,", '78'],
  ['FFFF,3,3,1,2,010827,054500,,,X,X,6,1,3,1,1,0A', 'E1'],
])('the line check of %s is %s', (line, expected) => {
  expect(calculateLineCheck(line)).toBe(expected);
});

it.each([
  { sum: 2470, lineChecks: Array(10).fill('F7'), expected: 'DEA9' },
  { sum: 16, lineChecks: ['01', '0F'], expected: '961C' },
  { sum: 76_500, lineChecks: Array(300).fill('FF'), expected: 'C73A' },
])('the file check of line checks with the sum $sum is $expected', ({ lineChecks, expected }) => {
  expect(calculateFileCheck(lineChecks)).toBe(expected);
});
