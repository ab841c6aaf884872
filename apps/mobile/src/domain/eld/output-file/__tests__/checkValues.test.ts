import { calculateEventCheck, calculateFileCheck, calculateLineCheck } from '../checkValues';
import cases from './checkValueCases.json';

it.each(Object.entries(cases.eventChecks))('the event check of %s is %s', (fields, expected) => {
  expect(calculateEventCheck(fields.split(','))).toBe(expected);
});

it.each(Object.entries(cases.lineChecks))('the line check of %s is %s', (line, expected) => {
  expect(calculateLineCheck(line)).toBe(expected);
});

it.each(Object.entries(cases.fileChecks))('reproduces file check %#', (lineChecks, expected) => {
  expect(calculateFileCheck(lineChecks.split(' '))).toBe(expected);
});
