import type { ApiSchemas } from '../../api/client';
import type { BehaviourStats } from '../../domain/check-in/behaviourStats';
import type { DailyScore } from '../../domain/check-in/scoreTrend';
import { buildDriver } from '../builders/driver';
import { buildErrorResponse, type FakeServer } from './fakeServer';

type EventResponse = ApiSchemas['EventResponse'];

export interface CheckInData {
  events?: EventResponse[];
  scores?: DailyScore[];
  stats?: BehaviourStats['stats'];
  pageSize?: number;
}

export function buildEvent(overrides: Partial<EventResponse> = {}): EventResponse {
  return {
    id: 'event-1',
    driverId: buildDriver().id,
    occurredAt: '2027-01-08T09:14:00-06:00',
    durationSec: 12,
    behaviours: ['hard_braking'],
    lat: 41.68,
    lon: -92.96,
    speedMph: 61,
    viewedAt: null,
    videoKey: 'video.mp4',
    thumbKey: 'thumbnail.jpg',
    thumbnailEtag: 'etag-1',
    thumbnailUrl: 'https://storage.test/thumbnail.jpg?signature=1',
    comments: [],
    ...overrides,
  };
}

/** Serves the Check-in reads. `events` is read on each request, so a test can mutate it. */
export function serveCheckIn(
  server: FakeServer,
  { events = [], scores = [], stats = [], pageSize = 30 }: CheckInData,
): void {
  server.route('GET /events', ({ url: { searchParams } }): ApiSchemas['EventPage'] => {
    const newEvents = events.filter((event) => event.viewedAt === null);
    const behaviour = searchParams.get('behaviour');
    const matches = (searchParams.get('onlyNew') === 'true' ? newEvents : events).filter(
      (event) => !behaviour || event.behaviours.includes(behaviour),
    );
    const startIndex = Number(searchParams.get('cursor'));
    const endIndex = startIndex + pageSize;
    return {
      events: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      newCount: newEvents.length,
      newEventIds: newEvents.map(({ id }) => id),
    };
  });
  server.route(
    'GET /events/:id',
    ({ url }) =>
      events.find(({ id }) => url.pathname === `/events/${id}`) ?? buildErrorResponse(404),
  );
  server.route('GET /events/:id/media', () => {
    const signature = server.getRequests('GET /events/:id/media').length;
    return { videoUrl: `https://storage.test/video.mp4?signature=${signature}` };
  });
  server.route('GET /scores', () => scores);
  server.route('GET /stats', ({ url }) => ({ ...Object.fromEntries(url.searchParams), stats }));
}
