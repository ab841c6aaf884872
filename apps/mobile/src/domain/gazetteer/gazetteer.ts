import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { getBearingDeg, getDistanceM } from '../geometry';
import type { Position } from '../location';
import { METERS_PER_MILE } from '../units';

// Appendix A 7.29: the distance has at most two digits.
const MAX_DISTANCE_KM = (99.4 * METERS_PER_MILE) / 1000;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

interface Gazetteer {
  /** Each value is `name,lat,lon` rows, separated by semicolons. */
  placesByState: Record<string, string>;
}

interface Place extends Position {
  name: string;
  state: string;
}

interface NearestPlace {
  name: string;
  /** Two-letter postal abbreviation. */
  state: string;
  /** Whole miles; 0 within half a mile. */
  distanceMi: number;
  /** One of 16 compass points, from the place to the position. */
  direction: string;
}

interface PlaceIndex {
  places: Place[];
  tree: KDBush;
}

// Loaded and built on first use, to keep 16,000 rows out of start-up.
let placeIndex: PlaceIndex | undefined;

function buildPlaceIndex(): PlaceIndex {
  const gazetteer: Gazetteer = require('../../../assets/gazetteer.json');
  const places = Object.entries(gazetteer.placesByState).flatMap(([state, rows]) =>
    rows.split(';').map((row) => {
      const [name = '', lat, lon] = row.split(',');
      return { name, state, lat: Number(lat), lon: Number(lon) };
    }),
  );
  const tree = new KDBush(places.length);
  for (const { lon, lat } of places) tree.add(lon, lat);
  return { places, tree: tree.finish() };
}

function getCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round((bearingDeg / 360) * COMPASS_POINTS.length)] ?? 'N';
}

/** Returns null where no US city, town or village is within 99 miles. */
export function findNearestPlace(position: Position): NearestPlace | null {
  placeIndex ??= buildPlaceIndex();
  const [index] = around(placeIndex.tree, position.lon, position.lat, 1, MAX_DISTANCE_KM);
  const place = index === undefined ? undefined : placeIndex.places[index];
  if (!place) return null;
  return {
    name: place.name,
    state: place.state,
    distanceMi: Math.round(getDistanceM(place, position) / METERS_PER_MILE),
    direction: getCompassPoint(getBearingDeg(place, position)),
  };
}

/** For example "53.55N 113.49W". */
function formatCoordinates({ lat, lon }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(2)}${lat < 0 ? 'S' : 'N'}`;
  return `${latitude} ${Math.abs(lon).toFixed(2)}${lon < 0 ? 'W' : 'E'}`;
}

/**
 * The geo-location text of Appendix A 7.29: "3mi SW IL Joliet", or "IL Joliet" at the place itself.
 * Far from every US place it is the coordinates.
 */
export function describePosition(position: Position): string {
  const place = findNearestPlace(position);
  if (!place) return formatCoordinates(position);
  const { name, state, distanceMi, direction } = place;
  return distanceMi === 0 ? `${state} ${name}` : `${distanceMi}mi ${direction} ${state} ${name}`;
}
