import gazetteer from '../../../../assets/gazetteer.json';
import { getDestination } from '../../geometry';
import { METERS_PER_MILE } from '../../units';
import { describePosition, findNearestPlace } from '../gazetteer';

// No other listed place is within 15 miles of Rawlins, Wyoming.
const RAWLINS = { lat: 41.791, lon: -107.239 };

it.each([
  [3, 225, '3mi SW WY Rawlins'],
  [2, 112, '2mi ESE WY Rawlins'],
  [11, 338, '11mi NNW WY Rawlins'],
  [4, 355, '4mi N WY Rawlins'],
  [0.4, 90, 'WY Rawlins'],
])('describes %d miles at bearing %d as "%s"', (distanceMi, bearingDeg, expectedText) => {
  const position = getDestination(RAWLINS, distanceMi * METERS_PER_MILE, bearingDeg);

  expect(describePosition(position)).toBe(expectedText);
});

it('returns the parts of the nearest place', () => {
  const position = getDestination(RAWLINS, 5 * METERS_PER_MILE, 270);

  expect(findNearestPlace(position)).toEqual({
    name: 'Rawlins',
    state: 'WY',
    distanceMi: 5,
    direction: 'W',
  });
});

it('returns coordinates where no place is within 99 miles', () => {
  expect(describePosition({ lat: 53.546, lon: -113.494 })).toBe('53.55N 113.49W');
});

it('holds only ASCII names that fit the 60-character field', () => {
  const rows = Object.values(gazetteer.placesByState).flatMap((places) => places.split(';'));

  const invalidRows = rows.filter((row) => !/^[ -+\--~]{2,48},[\d.]+,-?[\d.]+$/.test(row));

  expect(invalidRows).toEqual([]);
});
