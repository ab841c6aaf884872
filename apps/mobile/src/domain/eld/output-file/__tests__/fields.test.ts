import { buildDriver } from '../../../../test-utils/builders/driver';
import { TEST_VEHICLE } from '../../../../test-utils/builders/vehicle';
import { EMPTY_LOCATION } from '../../eventLocation';
import { formatDateTime, formatPosition, formatText, formatVehicle, sanitizeText } from '../fields';
import { buildFileName } from '../fileName';

it.each([
  ['Smith, Jr.', 'Smith; Jr.'],
  ['one\r\ntwo\nthree\rfour', 'one;two;three;four'],
  ['José Muñoz', 'Jose Munoz'],
  ['O’Brien Groß Łukasz', "O'Brien Gross Lukasz"],
  ['Обед', 'Obed'],
  ['午饭', 'Wu Fan'],
  ['Jose\u0301', 'Jose'],
  ['Fuel 🚚', 'Fuel ?'],
  ['full-width，comma', 'full-width;comma'],
  ['tab\there', 'tab here'],
])('sanitizes %j to %j', (text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

it.each([
  ['comment', '=SUM(A1)', "'=SUM(A1)"],
  ['comment', '-10F and ice', "'-10F and ice"],
  ['location', '"Big Oak stop', `'"Big Oak stop`],
  ['routingCode', '-4821', '-4821'],
  ['username', '@driver', '@driver'],
] as const)('writes the %s %j as %j', (field, text, expected) => {
  expect(formatText(text, field)).toBe(expected);
});

it.each([
  ['2027-01-09T05:59:59Z', ['010827', '235959']],
  ['2027-01-09T06:00:00Z', ['010927', '000000']],
  ['2027-03-14T07:59:00Z', ['031427', '015900']],
  ['2027-03-14T08:00:00Z', ['031427', '030000']],
  ['2027-07-04T17:30:05Z', ['070427', '123005']],
  ['2027-11-08T05:30:00Z', ['110727', '233000']],
])('writes %s in Chicago as %j', (instant, expected) => {
  expect(formatDateTime(Date.parse(instant), 'America/Chicago')).toEqual(expected);
});

it.each([
  [{ locationSource: 'gps', lat: 38.9, lon: -77 }, ['38.90', '-77.00']],
  [{ locationSource: 'gps', lat: 38.9, lon: -77, isReducedPrecision: true }, ['38.9', '-77.0']],
  [{ locationSource: 'manual' }, ['M', 'M']],
  [{ locationSource: 'none' }, ['X', 'X']],
  [{ locationSource: 'malfunction' }, ['E', 'E']],
] as const)('writes the position %j as %j', (location, expected) => {
  expect(formatPosition({ ...EMPTY_LOCATION, ...location })).toEqual(expected);
});

it('prefixes a dash to a VIN that the engine did not report', () => {
  const [, vin] = formatVehicle({ ...TEST_VEHICLE, isVinFromEngine: false });

  expect(vin).toBe('-1M8GDM9AXKP042788');
});

it.each([
  ['Lee', 'L2046813', 'Lee__1324020513-000143005'],
  ['O’Núñez-Smith', 'A7', 'ONune0707020513-000143005'],
  ['Williams', '999999999999', 'Willi9908020513-000143005'],
])('names the file of %s with license %s', (lastName, licenseNumber, expected) => {
  const eldProfile = { ...buildDriver().eldProfile, lastName, licenseNumber };

  const name = buildFileName(buildDriver({ eldProfile }), Date.parse('2013-02-05T14:30:05-06:00'));

  expect(name).toBe(expected);
});
