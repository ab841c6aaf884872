import { readBody, type ApiSchemas } from '../../api/client';
import {
  deleteSyncedCheckInRows,
  insertEventComment,
  insertViewedMark,
} from '../../db/repositories/checkIn';
import type { Core, Feature } from '../core';
import { createEventNotices, type EventNotices } from './eventNotices';

type CommentRecord = ApiSchemas['EventCommentBatch']['records'][number];

/**
 * Viewed marks and comments stay in SQLite after their upload, so a response that the server
 * built before the upload cannot revert them on screen.
 */
export interface CheckInFeature extends Feature {
  notices: EventNotices;
  markEventViewed(eventId: string): Promise<void>;
  addComment(eventId: string, text: string): Promise<void>;
}

export function createCheckInFeature(core: Core): CheckInFeature {
  const { outbox, reportError, session } = core;
  const { clock, database, generateId, imageCache } = core.services;
  const notices = createEventNotices(core);

  const viewedQueue = outbox.createQueue<{ eventId: string }>({
    kind: 'viewedMark',
    label: 'Viewed event',
    batchSize: 1,
    upload: (api, marks) =>
      Promise.all(
        marks.map(async ({ eventId }) => {
          await api.POST('/events/{event_id}/viewed', { params: { path: { event_id: eventId } } });
          return { id: eventId, status: 'stored' as const };
        }),
      ),
  });
  const commentQueue = outbox.createQueue<CommentRecord>({
    kind: 'eventComment',
    label: 'Event comment',
    batchSize: 20,
    async upload(api, records) {
      const { results } = await readBody(api.POST('/event-comments', { body: { records } }));
      return results;
    },
  });

  return {
    notices,
    start: async () => notices.watchMotion(),

    async markEventViewed(eventId) {
      const driverId = session.requireDriver().id;
      const viewedAt = new Date(clock.getNowMs()).toISOString();
      notices.cancelNotice(driverId, eventId).catch(reportError);
      await database.runTransaction(async (transaction) => {
        const isFirstView = await insertViewedMark(transaction, driverId, { eventId, viewedAt });
        if (!isFirstView) return;
        await viewedQueue.enqueue(transaction, {
          id: eventId,
          owner: { driverId },
          payload: { eventId },
        });
      });
    },

    async addComment(eventId, text) {
      const driverId = session.requireDriver().id;
      const id = generateId();
      const comment = { id, eventId, text, createdAt: new Date(clock.getNowMs()).toISOString() };
      await database.runTransaction(async (transaction) => {
        await insertEventComment(transaction, driverId, comment);
        await commentQueue.enqueue(transaction, { id, owner: { driverId }, payload: comment });
      });
    },

    async deleteLocalData(driverId) {
      await database.runTransaction((transaction) =>
        deleteSyncedCheckInRows(transaction, driverId),
      );
      await imageCache.clearImages();
    },
  };
}
