import { readBody, type ApiClient, type ApiSchemas } from '../api/client';
import type { LogEvent } from '../domain/eld/events';
import type { Uploader } from './uploadBatch';

export type ApiLogEvent = ApiSchemas['LogPage']['events'][number];

export interface LogPage {
  events: LogEvent[];
  lastSequence: number;
  hasMore: boolean;
}

export function serializeLogEvent(event: LogEvent): ApiLogEvent {
  return {
    ...event,
    startAt: new Date(event.startAt).toISOString(),
    recordedAt: new Date(event.recordedAt).toISOString(),
  };
}

function parseLogEvent(event: ApiLogEvent): LogEvent {
  return { ...event, startAt: Date.parse(event.startAt), recordedAt: Date.parse(event.recordedAt) };
}

export const LOG_EVENT_UPLOADER: Uploader<LogEvent> = {
  kind: 'logEvent',
  label: 'Log record',
  batchSize: 200,
  async upload(api, events) {
    const body = { records: events.map(serializeLogEvent) };
    const { results } = await readBody(api.POST('/duty', { body }));
    return results;
  },
};

export async function fetchLogPage(api: ApiClient, afterSequence: number): Promise<LogPage> {
  const page = await readBody(api.GET('/duty', { params: { query: { after: afterSequence } } }));
  return { ...page, events: page.events.map(parseLogEvent) };
}
