import type { ApiClient, ApiSchemas } from '../api/client';
import { ApiError } from '../api/errors';
import type { OutboxEntry } from '../db/repositories/outbox';

export type RecordResult = ApiSchemas['RecordResult'];

/** Sends one kind of record to its endpoint. */
export interface Uploader<Payload> {
  /** Stored with each entry, so renaming it needs a migration. */
  kind: string;
  /** What the driver calls one record, such as "Inspection". */
  label: string;
  batchSize: number;
  /** Returns one result per entry ID. An entry without a result is sent again later. */
  upload(api: ApiClient, payloads: Payload[]): Promise<RecordResult[]>;
}

const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];
const CONTENT_TOO_LARGE_STATUS = 413;
// At 40 kbit/s, a batch of this many characters still arrives within the 15 s timeout.
const MAX_BATCH_LENGTH = 64_000;

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  // A proxy can answer 404 during a deployment. Only its 413 concerns the records.
  if (error.code === null) return error.status === CONTENT_TOO_LARGE_STATUS;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Returns the leading `entries` that fit in one request, and always the first. */
export function limitBatchLength(entries: OutboxEntry[]): OutboxEntry[] {
  let totalLength = 0;
  return entries.filter(({ payloadJson }, index) => {
    totalLength += payloadJson.length;
    return index === 0 || totalLength <= MAX_BATCH_LENGTH;
  });
}

/** Uploads `entries`. Rejects when the failure is temporary and all of them must be sent again. */
export async function uploadBatch(
  uploader: Uploader<unknown>,
  api: ApiClient,
  entries: OutboxEntry[],
): Promise<RecordResult[]> {
  try {
    return await uploader.upload(
      api,
      entries.map((entry): unknown => JSON.parse(entry.payloadJson)),
    );
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (entries.length === 1) {
      return entries.map(({ id }) => ({ id, status: 'rejected', detail: error.detail }));
    }
    // The whole request was refused. Halving it isolates the entry that caused that.
    const middleIndex = Math.ceil(entries.length / 2);
    return [
      ...(await uploadBatch(uploader, api, entries.slice(0, middleIndex))),
      ...(await uploadBatch(uploader, api, entries.slice(middleIndex))),
    ];
  }
}
