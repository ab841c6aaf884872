import type { LogEvent } from '../domain/eld/events';
import type { Uploader } from './uploadBatch';

export const LOG_EVENT_UPLOADER: Uploader<LogEvent> = {
  kind: 'logEvent',
  label: 'Log record',
  batchSize: 200,
  upload: async () => [],
};
