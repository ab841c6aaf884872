import { containsDate, type DateRange } from '../dateRange';
import { getIsoDate, type IsoDate } from '../timeZone';

export interface EventComment {
  id: string;
  text: string;
  createdAt: string;
}

export interface DrivingEvent {
  id: string;
  occurredAt: string;
  durationSec: number;
  behaviours: string[];
  lat: number;
  lon: number;
  speedMph: number;
  viewedAt: string | null;
  thumbKey: string;
  thumbnailEtag: string | null;
  /** Signed anew in each response, so it is no cache key. */
  thumbnailUrl: string;
  comments: EventComment[];
}

export interface EventFilter {
  onlyNew?: boolean;
  behaviour?: string;
  range?: DateRange;
}

export function getEventDate(event: DrivingEvent, timezone: string): IsoDate {
  return getIsoDate(Date.parse(event.occurredAt), timezone);
}

/** The filter of `GET /events`, for events that are already on the phone. */
export function matchesFilter(
  event: DrivingEvent,
  { onlyNew, behaviour, range }: EventFilter,
  timezone: string,
): boolean {
  if (onlyNew && event.viewedAt !== null) return false;
  if (behaviour && !event.behaviours.includes(behaviour)) return false;
  return !range || containsDate(range, getEventDate(event, timezone));
}

/** Returns the union of both lists, oldest first. */
export function mergeComments(
  serverComments: EventComment[],
  localComments: EventComment[],
): EventComment[] {
  const commentsById = new Map(
    [...localComments, ...serverComments].map((comment) => [comment.id, comment]),
  );
  return [...commentsById.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
