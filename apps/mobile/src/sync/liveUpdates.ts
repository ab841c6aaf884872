import * as v from 'valibot';

import {
  createLiveConnection,
  type LiveConnection,
  type LiveConnectionDependencies,
} from './liveConnection';

export const TOPICS = [
  'driver',
  'flags',
  'vehicles',
  'logs',
  'transfers',
  'inspections',
  'events',
  'scores',
] as const;

export type Topic = (typeof TOPICS)[number];

const updateSchema = v.object({
  topic: v.picklist(TOPICS),
  notification: v.optional(v.object({ title: v.string(), body: v.string(), eventId: v.string() })),
});

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('update'), update: updateSchema }),
  ]),
);

export type LiveUpdate = v.InferOutput<typeof updateSchema>;

export interface LiveUpdates extends LiveConnection {
  /**
   * Calls `listener` when the server's data of `topic` changed, or may have changed unnoticed.
   * Returns the unsubscriber.
   */
  subscribe(topic: Topic, listener: (update: LiveUpdate) => void): () => void;
  /** Notifies the listeners of every topic, after a period in which updates could be missed. */
  catchUp(): void;
}

export function createLiveUpdates(dependencies: LiveConnectionDependencies): LiveUpdates {
  const subscriptions = new Set<{ topic: Topic; listener: (update: LiveUpdate) => void }>();

  function notifyTopic(update: LiveUpdate): void {
    for (const { topic, listener } of subscriptions) {
      if (topic === update.topic) listener(update);
    }
  }

  function notifyAllTopics(): void {
    for (const topic of TOPICS) notifyTopic({ topic });
  }

  const connection = createLiveConnection(dependencies, {
    onMessage(text) {
      const { success, output } = v.safeParse(messageSchema, text);
      // A heartbeat, or a topic that a newer server added, needs no action.
      if (!success) return;
      if (output.type === 'ready') notifyAllTopics();
      else notifyTopic(output.update);
    },
    // Refetching the driver sets the session's `tokenStatus`.
    onTokenRefused: () => notifyTopic({ topic: 'driver' }),
  });

  return {
    ...connection,
    subscribe(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    catchUp: notifyAllTopics,
  };
}
