import { getDriverId, type LogProfile } from '../../domain/eld/logProfile';
import type { EventDraft } from '../../domain/eld/newEvents';
import type { CurrentRecord } from '../../domain/recorder/currentRecord';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import type { AppendHook } from '../duty-log/eventWriter';

interface PendingWrite {
  driverId: string | null;
  records: CurrentRecord[];
  storeEvents(): Promise<unknown>;
}

/** Keeps events in memory, with their time, position and reading, until storage accepts them. */
interface EventBuffer {
  addEvents(profile: LogProfile, drafts: EventDraft[], onStored: AppendHook): void;
  /** Stores the events in order. Rejects at the first failure, and keeps the unstored ones. */
  flush(): Promise<void>;
  /** The profile's latest status that is not stored yet. */
  findLatestRecord(driverId: string | null): CurrentRecord | undefined;
}

export function createEventBuffer(
  { logClock, services }: Core,
  dutyLog: DutyLogFeature,
  loadDeviceLog: () => Promise<void>,
): EventBuffer {
  const writes: PendingWrite[] = [];

  return {
    addEvents(profile, newDrafts, onStored) {
      const drafts = newDrafts.map((draft) => ({ ...draft, newId: services.generateId() }));
      const records = drafts
        .filter((draft) => draft.type === 'status')
        .map(({ newId, status, startAt = logClock.getNowMs() }): CurrentRecord => ({
          id: newId,
          status,
          startAt,
          specialCategory: null,
          origin: 'auto',
        }));
      const storeEvents = dutyLog.prepareAppend(profile, drafts, onStored);
      writes.push({ driverId: getDriverId(profile), records, storeEvents });
    },

    async flush() {
      for (const write of [...writes]) {
        await write.storeEvents();
        writes.shift();
        if (!write.driverId) await loadDeviceLog();
      }
    },

    findLatestRecord: (driverId) =>
      writes
        .filter((write) => write.driverId === driverId)
        .flatMap(({ records }) => records)
        .at(-1),
  };
}
