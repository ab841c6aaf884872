import { Mutex } from 'async-mutex';

import { listUnusedPhotoKeys, storedPhotoTarget } from '../../db/repositories/inspections';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { addPhoto, MAX_PHOTOS_PER_DEFECT, type PhotoTarget } from '../../domain/inspections/draft';
import { listPhotoKeys } from '../../domain/inspections/inspection';
import type { Core } from '../core';
import type { DraftStorage } from './draftStorage';

export type PhotoSource = 'camera' | 'library';
export type PickerOutcome = 'done' | 'cameraDenied';

export interface DefectPhotos {
  /** Opens the picker, and adds its photos to the draft. */
  pickPhotos(target: PhotoTarget, source: PhotoSource): Promise<PickerOutcome>;
  /** Adds the photos of a picker during which Android killed the process. */
  recoverPendingPhotos(): Promise<void>;
  deleteUnusedPhotos(): Promise<void>;
}

export function createDefectPhotos({ services }: Core, drafts: DraftStorage): DefectPhotos {
  const { database, generateId, imagePicker, photoStorage } = services;
  // A file that is saved, but not yet in its draft, would otherwise be deleted as unused.
  const mutex = new Mutex();

  function attachPhoto({ draftId, itemId }: PhotoTarget, uri: string): Promise<void> {
    return mutex.runExclusive(async () => {
      const photoKey = generateId();
      await photoStorage.savePhoto(photoKey, uri);
      await drafts.updateDraft(draftId, (draft) => addPhoto(draft, itemId, photoKey));
    });
  }

  /** Rejects with the first failure, but only after the other photos are attached. */
  async function attachPhotos(target: PhotoTarget, uris: string[]): Promise<void> {
    const results = await Promise.allSettled(uris.map((uri) => attachPhoto(target, uri)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  function countRemainingPhotos({ draftId, itemId }: PhotoTarget): number {
    const item = drafts.findDraft(draftId)?.items.find(({ id }) => id === itemId);
    return MAX_PHOTOS_PER_DEFECT - (item?.photoKeys.length ?? 0);
  }

  return {
    async pickPhotos(target, source) {
      if (source === 'camera' && !(await imagePicker.requestCameraAccess())) return 'cameraDenied';
      // Writes run in order, so every change of the draft is stored before the picker opens.
      await storedPhotoTarget.write(database, DEVICE_OWNER_ID, target);
      const uris = await (source === 'camera'
        ? imagePicker.takePhoto()
        : imagePicker.choosePhotos(countRemainingPhotos(target)));
      await attachPhotos(target, uris);
      return 'done';
    },

    async recoverPendingPhotos() {
      const target = await storedPhotoTarget.read(database, DEVICE_OWNER_ID);
      if (target && drafts.findDraft(target.draftId)) {
        await attachPhotos(target, await imagePicker.getPendingPhotos());
      }
    },

    deleteUnusedPhotos: () =>
      mutex.runExclusive(async () => {
        const unusedKeys = await listUnusedPhotoKeys(database, photoStorage.listKeys());
        // After a failed write, a draft in memory has photos that are not in SQLite.
        const draftKeys = listPhotoKeys(
          drafts.store.getState().drafts.flatMap(({ items }) => items),
        );
        for (const key of unusedKeys) {
          if (!draftKeys.includes(key)) photoStorage.deletePhoto(key);
        }
      }),
  };
}
