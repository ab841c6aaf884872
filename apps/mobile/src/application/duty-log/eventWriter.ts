import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import { storedEldDevice, upsertLogEvents } from '../../db/repositories/logEvents';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { PositionContext } from '../../domain/eld/eventLocation';
import type { LogEvent } from '../../domain/eld/events';
import type { ResolvedLog } from '../../domain/eld/log';
import { getDriverId, getEldUsername, type LogProfile } from '../../domain/eld/logProfile';
import { createEvents, type EventDraft, type RecordingContext } from '../../domain/eld/newEvents';
import { EMPTY_VEHICLE_STATE, type VehicleState } from '../../domain/eld/vehicleState';
import { LOG_EVENT_UPLOADER } from '../../sync/logEvents';
import type { Core } from '../core';

/** Runs in the transaction that stores `events`. */
export type AppendHook = (transaction: SqlSession, events: LogEvent[]) => Promise<void>;

export type EventContext = Omit<RecordingContext, 'deviceId' | 'eventCount'> & { fleetId: string };

/** Completes drafts, and stores them with their outbox entries. Writes must not overlap. */
interface EventWriter {
  vehicleStore: StoreApi<VehicleState>;
  getPositionContext(): PositionContext;
  captureContext(profile: LogProfile): EventContext;
  /** Resolves to the new events, and to `previousLog` with those events. */
  writeEvents(
    previousLog: ResolvedLog,
    drafts: readonly EventDraft[],
    context: EventContext,
    onStored?: AppendHook,
  ): Promise<{ events: LogEvent[]; log: ResolvedLog }>;
}

export function createEventWriter({ locationFeed, logClock, outbox, services }: Core): EventWriter {
  const { database, generateId } = services;
  const vehicleStore = createStore(() => EMPTY_VEHICLE_STATE);
  const queue = outbox.createQueue(LOG_EVENT_UPLOADER);

  function getPositionContext(): PositionContext {
    const { lastFix } = locationFeed.store.getState();
    return {
      nowMs: Math.floor(logClock.getNowMs()),
      lastFix: lastFix && {
        ...lastFix,
        timestampMs: logClock.convertPhoneTimeMs(lastFix.timestampMs),
      },
      vehicleState: vehicleStore.getState(),
    };
  }

  function enqueueEvent(transaction: SqlSession, fleetId: string, event: LogEvent): Promise<void> {
    return queue.enqueue(transaction, {
      id: event.id,
      owner: event.driverId ? { driverId: event.driverId } : { fleetId },
      payload: event,
      parentId: event.type === 'status' ? event.editedFrom : null,
    });
  }

  return {
    vehicleStore,
    getPositionContext,
    captureContext: (profile) => ({
      ...getPositionContext(),
      driverId: getDriverId(profile),
      fleetId: profile.fleetId,
      eldUsername: getEldUsername(profile),
      generateId,
    }),

    async writeEvents(previousLog, drafts, context, onStored) {
      const storedDevice = await storedEldDevice.read(database, DEVICE_OWNER_ID);
      const device = storedDevice ?? { deviceId: generateId(), eventCount: 0 };
      const { events, log } = createEvents(previousLog, drafts, { ...context, ...device });
      const eventCount = device.eventCount + events.length;

      await database.runTransaction(async (transaction) => {
        await storedEldDevice.write(transaction, DEVICE_OWNER_ID, { ...device, eventCount });
        await upsertLogEvents(transaction, context.fleetId, events);
        for (const event of events) await enqueueEvent(transaction, context.fleetId, event);
        await onStored?.(transaction, events);
      });
      return { events, log };
    },
  };
}
