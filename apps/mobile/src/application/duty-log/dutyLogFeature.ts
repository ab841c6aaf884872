import type { StoreApi } from 'zustand/vanilla';

import { hasHeldEntitlement, type Driver } from '../../domain/driver';
import { draftClaim, type ClaimAnswer } from '../../domain/eld/changes/claims';
import {
  draftEdit,
  draftProposalAnswer,
  findEditRefusal,
  listOpenProposals,
  type RecordEdit,
} from '../../domain/eld/changes/edits';
import { canSelectStatus, getAllowedCategory } from '../../domain/eld/changes/statusChange';
import { draftPastTripDetails } from '../../domain/eld/changes/tripDetails';
import type { DutyStatus, LogEvent, SpecialCategory, TripDetails } from '../../domain/eld/events';
import type { ResolvedLog } from '../../domain/eld/log';
import type { LogProfile } from '../../domain/eld/logProfile';
import type { VehicleState } from '../../domain/eld/vehicleState';
import { getDayBounds, getIsoDate, type IsoDate } from '../../domain/timeZone';
import type { Core, Feature } from '../core';
import { createAsyncListeners } from '../listeners';
import { createClockCorrector } from './clockCorrector';
import type { AppendHook } from './eventWriter';
import { createLogDownloader } from './logDownload';
import { createLogRetention, type LogRetention } from './logRetention';
import {
  createLogStorage,
  type DraftSource,
  type DutyLogState,
  type LogStorage,
} from './logStorage';

export interface StatusChange {
  status: DutyStatus;
  specialCategory?: SpecialCategory | null;
  note?: string;
  /** Stored only when there is no valid position. */
  locationText?: string;
}

export interface DutyLogFeature extends Pick<Feature, 'start'>, LogRetention {
  store: StoreApi<DutyLogState>;
  /** The recorder writes it, and each new event reads it. */
  vehicleStore: StoreApi<VehicleState>;
  /** Stores and enqueues events in one transaction. It waits for neither GPS nor the network. */
  append(profile: LogProfile, drafts: DraftSource, onStored?: AppendHook): Promise<LogEvent[]>;
  prepareAppend: LogStorage['prepareAppend'];
  getPositionContext: LogStorage['getPositionContext'];
  /** `changeStatus` waits for `listener`, so that the recorder can store what precedes the change. */
  onBeforeStatusChange(listener: () => Promise<void>): () => void;
  /** Records the signed-in driver's own choice of status. */
  changeStatus(change: StatusChange): Promise<void>;
  /** Replaces or adds a record. Rejects if `findEditRefusal` does not allow it. */
  editRecord(edit: RecordEdit): Promise<void>;
  /** Moves future-dated records into the past. Call it once the driver confirms the clock. */
  correctFutureRecords(): Promise<void>;
  /** Does nothing if the proposal is already answered. Rejects like `editRecord`. */
  answerProposal(proposalId: string, isAccepted: boolean): Promise<void>;
  /** Applies from now on, or only to `date` if that is a past log day. */
  saveTripDetails(details: TripDetails, date?: IsoDate): Promise<void>;
  /** Claims or declines a drive of `readDeviceLog` for the signed-in driver. */
  answerUnidentifiedDriving(answer: ClaimAnswer): Promise<void>;
  /** Reads a driver's log from `fromMs` on, with the earlier events that lead up to `fromMs`. */
  readLog(driverId: string, fromMs: number): Promise<ResolvedLog>;
  /** Reads the unidentified profile's log, with this device's claims and malfunctions. */
  readDeviceLog(fleetId: string, fromMs?: number): Promise<ResolvedLog>;
  /** Downloads the signed-in driver's new events. Rejects when the server does not respond. */
  download(): Promise<void>;
}

export function createDutyLogFeature(core: Core): DutyLogFeature {
  const { logClock, session, services, vehicleMotion } = core;
  const storage = createLogStorage(core);
  const { store, vehicleStore, append, readLog, readDeviceLog } = storage;
  const statusChangeListeners = createAsyncListeners<void>(core.reportError);

  async function recordSession(driver: Driver, action: 'login' | 'logout'): Promise<void> {
    if (hasHeldEntitlement(driver, 'eld')) await append(driver, [{ type: 'session', action }]);
  }

  function requireAllowedEdit(log: ResolvedLog, edit: RecordEdit): void {
    const refusal = findEditRefusal(log, edit, logClock.getNowMs());
    if (refusal) throw new Error(`The edit with startAt ${edit.startAt} is refused: ${refusal}`);
  }

  session.onSignIn(async (driver) => {
    await Promise.all([storage.load(), recordSession(driver, 'login')]);
  });
  session.onBeforeSignOut((driver) => recordSession(driver, 'logout'));

  return {
    store,
    vehicleStore,
    append,
    readLog,
    readDeviceLog,
    prepareAppend: storage.prepareAppend,
    getPositionContext: storage.getPositionContext,
    onBeforeStatusChange: statusChangeListeners.add,
    start: storage.load,
    download: createLogDownloader(core, storage),
    correctFutureRecords: createClockCorrector(core, storage),
    ...createLogRetention(core, storage),

    async changeStatus(change) {
      const driver = session.requireDriver();
      const { status, specialCategory } = change;
      if (specialCategory && specialCategory !== getAllowedCategory(driver, status)) {
        throw new Error(`specialCategory ${specialCategory} is not allowed with status ${status}`);
      }
      await statusChangeListeners.notify();
      await append(driver, (log) => {
        if (!canSelectStatus(log, status, vehicleMotion.store.getState().isMoving)) {
          throw new Error(`status ${status} cannot be selected during a drive`);
        }
        return [{ ...change, type: 'status', origin: 'driver' }];
      });
    },

    async editRecord(edit) {
      await append(session.requireDriver(), (log) => {
        requireAllowedEdit(log, edit);
        return draftEdit(log, edit);
      });
    },

    async answerProposal(proposalId, isAccepted) {
      await append(session.requireDriver(), (log) => {
        const proposal = listOpenProposals(log).find(({ id }) => id === proposalId);
        if (!proposal) return [];
        if (isAccepted) requireAllowedEdit(log, proposal);
        return draftProposalAnswer(proposalId, isAccepted);
      });
    },

    async saveTripDetails(details, date) {
      const driver = session.requireDriver();
      const isPastDay = date && date < getIsoDate(logClock.getNowMs(), driver.timezone);
      await append(driver, (log) => [
        isPastDay
          ? draftPastTripDetails(log, details, getDayBounds(date, driver.timezone))
          : { ...details, type: 'tripDetails', origin: 'driver' },
      ]);
    },

    async answerUnidentifiedDriving(answer) {
      const driver = session.requireDriver();
      await append(driver, async (log) =>
        draftClaim(answer, await readDeviceLog(driver.fleetId), log, services.generateId()),
      );
    },
  };
}
