import { readBody, type ApiSchemas } from '../../api/client';
import type { FeedbackInput } from '../../validation/feedback';
import type { Core } from '../core';

type FeedbackRecord = ApiSchemas['FeedbackBatch']['records'][number];

export interface FeedbackFeature {
  /** Stores the feedback in the outbox, and resolves to its ID without waiting for the upload. */
  submitFeedback(input: FeedbackInput): Promise<string>;
}

export function createFeedbackFeature({ outbox, services, session }: Core): FeedbackFeature {
  const { clock, database, generateId } = services;
  const queue = outbox.createQueue<FeedbackRecord>({
    kind: 'feedback',
    label: 'Feedback',
    batchSize: 20,
    async upload(api, records) {
      const { results } = await readBody(api.POST('/feedback', { body: { records } }));
      return results;
    },
  });

  return {
    async submitFeedback(input) {
      const id = generateId();
      const owner = { driverId: session.requireDriver().id };
      const payload = { ...input, id, createdAt: new Date(clock.getNowMs()).toISOString() };
      await database.runTransaction((transaction) =>
        queue.enqueue(transaction, { id, owner, payload }),
      );
      return id;
    },
  };
}
