import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlSession } from '../../db/database';
import { deleteDraft, listDrafts, saveDraft } from '../../db/repositories/inspections';
import {
  createDraft,
  type DraftChange,
  type DraftDefaults,
  type InspectionDraft,
} from '../../domain/inspections/draft';
import type { Core } from '../core';

export interface DraftState {
  /** The signed-in driver's drafts. */
  drafts: InspectionDraft[];
  /** The drafts whose last change is in memory only. */
  unsavedIds: string[];
}

export interface DraftStorage {
  store: StoreApi<DraftState>;
  loadDrafts(): Promise<void>;
  findDraft(draftId: string): InspectionDraft | undefined;
  /** Returns the ID of a new draft, which is stored at its first change. */
  startDraft(defaults: DraftDefaults): string;
  /** Changes the store immediately, then SQLite. A failed write adds the draft to `unsavedIds`. */
  updateDraft(draftId: string, applyChange: DraftChange): Promise<void>;
  /** `storeReplacement` runs in the transaction that deletes the draft. */
  removeDraft(
    draftId: string,
    storeReplacement?: (transaction: SqlSession) => Promise<void>,
  ): Promise<void>;
}

export function createDraftStorage({ services, session, reportError }: Core): DraftStorage {
  const { clock, database, generateId } = services;
  const store = createStore<DraftState>(() => ({ drafts: [], unsavedIds: [] }));
  // A write that is queued behind a removal would store the draft again.
  const removingIds = new Set<string>();

  function findDraft(draftId: string): InspectionDraft | undefined {
    return store.getState().drafts.find(({ id }) => id === draftId);
  }

  function listOtherDrafts(draftId: string): InspectionDraft[] {
    return store.getState().drafts.filter(({ id }) => id !== draftId);
  }

  function listOtherUnsavedIds(draftId: string): string[] {
    return store.getState().unsavedIds.filter((id) => id !== draftId);
  }

  async function loadDrafts(): Promise<void> {
    const driverId = session.getDriver()?.id;
    store.setState(store.getInitialState());
    if (!driverId) return;
    const drafts = await listDrafts(database, driverId);
    if (session.getDriver()?.id === driverId) store.setState({ drafts });
  }

  session.onDriverChange(() => void loadDrafts().catch(reportError));

  return {
    store,
    loadDrafts,
    findDraft,

    startDraft(defaults) {
      const draft = createDraft(defaults, generateId);
      store.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
      return draft.id;
    },

    async updateDraft(draftId, applyChange) {
      const currentDraft = findDraft(draftId);
      if (!currentDraft || removingIds.has(draftId)) return;
      const draft = { ...applyChange(currentDraft), editedAtMs: clock.getNowMs() };
      store.setState({ drafts: [...listOtherDrafts(draftId), draft] });
      try {
        await saveDraft(database, session.requireDriver().id, draft);
        store.setState({ unsavedIds: listOtherUnsavedIds(draftId) });
      } catch (error) {
        reportError(error);
        store.setState({ unsavedIds: [...listOtherUnsavedIds(draftId), draftId] });
      }
    },

    async removeDraft(draftId, storeReplacement) {
      removingIds.add(draftId);
      try {
        await database.runTransaction(async (transaction) => {
          await storeReplacement?.(transaction);
          await deleteDraft(transaction, draftId);
        });
        store.setState({
          drafts: listOtherDrafts(draftId),
          unsavedIds: listOtherUnsavedIds(draftId),
        });
      } finally {
        removingIds.delete(draftId);
      }
    },
  };
}
