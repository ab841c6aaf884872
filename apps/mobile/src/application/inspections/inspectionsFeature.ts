import { millisecondsInDay } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';

import {
  deleteSyncedInspections,
  saveInspection,
  storedInspectionDownload,
} from '../../db/repositories/inspections';
import type { InspectionDraft } from '../../domain/inspections/draft';
import { listPhotoKeys } from '../../domain/inspections/inspection';
import { createPhotoUploader, INSPECTION_UPLOADER } from '../../sync/inspections';
import { parseDraft } from '../../validation/inspection';
import type { Core, Feature } from '../core';
import { createDefectPhotos, type DefectPhotos } from './defectPhotos';
import { createDraftStorage, type DraftState, type DraftStorage } from './draftStorage';
import { createInspectionDownloader, type InspectionDownloader } from './inspectionDownload';

// 49 CFR 396.11(a)(4): three months.
const RETAINED_HISTORY_MS = 92 * millisecondsInDay;

export interface InspectionsFeature
  extends
    Required<Pick<Feature, 'start' | 'deleteLocalData'>>,
    InspectionDownloader,
    Pick<DraftStorage, 'startDraft' | 'updateDraft'>,
    Pick<DefectPhotos, 'pickPhotos' | 'recoverPendingPhotos'> {
  draftStore: StoreApi<DraftState>;
  /** Replaces a valid draft with its signed inspection, without waiting for the upload. */
  submitDraft(draft: InspectionDraft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
}

export function createInspectionsFeature(core: Core): InspectionsFeature {
  const { logClock, outbox, session, reportError } = core;
  const { appLifecycle, clock, database, photoStorage } = core.services;
  const drafts = createDraftStorage(core);
  const photos = createDefectPhotos(core, drafts);
  const downloader = createInspectionDownloader(core);
  const inspectionQueue = outbox.createQueue(INSPECTION_UPLOADER);
  // The download sets the state `synced` even where a network blocks the WebSocket.
  const photoQueue = outbox.createQueue(
    createPhotoUploader(photoStorage, () => void downloader.download().catch(reportError)),
  );

  // After a headless restart, Android delivers the picker's result when the app is opened.
  appLifecycle.onForeground(() => void photos.recoverPendingPhotos().catch(reportError));

  return {
    ...downloader,
    draftStore: drafts.store,
    startDraft: drafts.startDraft,
    updateDraft: drafts.updateDraft,
    pickPhotos: photos.pickPhotos,
    recoverPendingPhotos: photos.recoverPendingPhotos,

    async start() {
      await drafts.loadDrafts();
      const driver = session.getDriver();
      if (!driver) return;
      await deleteSyncedInspections(database, driver.id, clock.getNowMs() - RETAINED_HISTORY_MS);
      // Not awaited: the first screen does not need the files.
      photos.recoverPendingPhotos().then(photos.deleteUnusedPhotos).catch(reportError);
    },

    async deleteLocalData(driverId) {
      await database.runTransaction(async (transaction) => {
        await deleteSyncedInspections(transaction, driverId);
        await storedInspectionDownload.delete(transaction, driverId);
      });
      await photos.deleteUnusedPhotos();
    },

    async submitDraft(draft) {
      const owner = { driverId: session.requireDriver().id };
      const { inspection, signature } = parseDraft(draft, logClock.getNowMs());
      const { id } = inspection;
      await drafts.removeDraft(id, async (transaction) => {
        await saveInspection(transaction, owner.driverId, { inspection, signature });
        await inspectionQueue.enqueue(transaction, {
          id,
          owner,
          payload: { ...inspection, signature },
        });
        for (const photoKey of listPhotoKeys(inspection.defects)) {
          const payload = { inspectionId: id, photoKey };
          await photoQueue.enqueue(transaction, { id: photoKey, owner, payload, parentId: id });
        }
      });
    },

    async discardDraft(draftId) {
      await drafts.removeDraft(draftId);
      photos.deleteUnusedPhotos().catch(reportError);
    },
  };
}
