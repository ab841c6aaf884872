import CheapRuler from 'cheap-ruler';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getDistanceM } from './geometry';
import type { Position } from './location';
import { isNearby, sortByDistance } from './proximity';
import { formatCount } from './text';

export const MAX_REPORT_AGE_HOURS = 2;
// A report dated further ahead has an unknown age: the feed's clock or the phone's is wrong.
const MAX_CLOCK_SKEW_MS = minutesToMilliseconds(15);

type RoadCondition = 'dry' | 'wet' | 'snow' | 'ice';
export type DisplayedCondition = RoadCondition | 'unknown';

export interface RoadSegment {
  segmentId: string;
  roadName: string | null;
  condition: RoadCondition;
  updatedAt: string;
  /** Lines of `[lon, lat]` positions. */
  geometry: number[][][];
}

/** A segment with the position of its point that is nearest to an origin. */
export type NearbySegment = RoadSegment & Position;

export const CONDITION_LABELS: Record<DisplayedCondition, string> = {
  dry: 'Dry',
  wet: 'Wet',
  snow: 'Snow',
  ice: 'Ice',
  unknown: 'Unknown',
};

export const DISPLAYED_CONDITIONS: DisplayedCondition[] = ['dry', 'wet', 'snow', 'ice', 'unknown'];

export function getDisplayedCondition(segment: RoadSegment, nowMs: number): DisplayedCondition {
  const ageMs = nowMs - Date.parse(segment.updatedAt);
  const isCurrent =
    ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= hoursToMilliseconds(MAX_REPORT_AGE_HOURS);
  return isCurrent ? segment.condition : 'unknown';
}

/** For example "Reported 12 min ago". */
export function formatReportAge(segment: RoadSegment, nowMs: number): string {
  const ageMs = nowMs - Date.parse(segment.updatedAt);
  if (ageMs < -MAX_CLOCK_SKEW_MS) return 'Report time unknown';
  const ageMin = Math.floor(ageMs / minutesToMilliseconds(1));
  const ageHours = Math.floor(ageMin / 60);
  if (ageMin < 1) return 'Reported just now';
  if (ageHours < 1) return `Reported ${ageMin} min ago`;
  if (ageHours < 24) return `Reported ${formatCount(ageHours, 'hour')} ago`;
  return `Reported ${formatCount(Math.floor(ageHours / 24), 'day')} ago`;
}

/** Returns the point of `segment` that is nearest to `origin`. It can lie between two vertices. */
function findNearestPoint(segment: RoadSegment, origin: Position): Position {
  const ruler = new CheapRuler(origin.lat);
  return segment.geometry
    .map((line) => {
      const points = line.map(([lon = 0, lat = 0]): [number, number] => [lon, lat]);
      const [lon, lat] = ruler.pointOnLine(points, [origin.lon, origin.lat]).point;
      return { lat, lon };
    })
    .reduce((nearestPoint, point) =>
      getDistanceM(origin, point) < getDistanceM(origin, nearestPoint) ? point : nearestPoint,
    );
}

/** Returns the segments that pass within `NEARBY_RADIUS_M` of `origin`, nearest first. */
export function listNearbySegments(segments: RoadSegment[], origin: Position): NearbySegment[] {
  const nearbySegments = segments
    .map((segment) => ({ ...segment, ...findNearestPoint(segment, origin) }))
    .filter((segment) => isNearby(origin, segment));
  return sortByDistance(nearbySegments, origin);
}
