import type { ApiSchemas } from '../../api/client';
import type { LogEvent } from '../../domain/eld/events';
import { serializeLogEvent, type ApiLogEvent } from '../../sync/logEvents';
import type { FakeServer } from './fakeServer';

interface DutyLogServer {
  /** Every stored event, in the order of arrival. */
  events: ApiLogEvent[];
  /** Stores events as another phone or the fleet would. */
  addEvents(events: readonly LogEvent[]): void;
}

/** Handles `POST /duty` and `GET /duty`, for any number of phones that share `server`. */
export function serveDutyLog(server: FakeServer, pageSize = 1000): DutyLogServer {
  const events: ApiLogEvent[] = [];

  function storeEvent(event: ApiLogEvent): ApiSchemas['RecordResult'] {
    if (events.some(({ id }) => id === event.id)) return { id: event.id, status: 'duplicate' };
    events.push({ ...event, serverSequence: events.length + 1 });
    return { id: event.id, status: 'stored' };
  }

  server.route<ApiSchemas['LogEventBatch']>('POST /duty', ({ body }) => ({
    results: body.records.map(storeEvent),
  }));
  server.route('GET /duty', ({ url, headers }): ApiSchemas['LogPage'] => {
    const afterSequence = Number(url.searchParams.get('after'));
    const newEvents = events
      .slice(afterSequence)
      .filter(({ driverId }) => headers.get('Authorization') === `Bearer token-${driverId}`);
    const pageEvents = newEvents.slice(0, pageSize);
    return {
      events: pageEvents,
      lastSequence: pageEvents.at(-1)?.serverSequence ?? afterSequence,
      hasMore: newEvents.length > pageSize,
    };
  });
  return { events, addEvents: (added) => added.map(serializeLogEvent).forEach(storeEvent) };
}
