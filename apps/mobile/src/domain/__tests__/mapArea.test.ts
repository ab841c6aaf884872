import { formatBoundingBox } from '../geometry';
import { snapToGrid } from '../mapArea';

it.each([
  { name: 'a city', west: -97.6, south: 35.4, east: -97.4, north: 35.6, expected: '-98,35,-97,36' },
  { name: 'a state', west: -103, south: 33.6, east: -94.4, north: 37, expected: '-104,32,-92,40' },
  {
    name: 'a view across the antimeridian',
    west: -200,
    south: 40,
    east: -140,
    north: 85,
    expected: '-180,32,-128,90',
  },
])('snaps the bounds of $name to $expected', ({ west, south, east, north, expected }) => {
  expect(formatBoundingBox(snapToGrid({ west, south, east, north }))).toBe(expected);
});
