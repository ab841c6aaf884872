import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { readBody, type ApiClient, type ApiSchemas } from '../api/client';
import type { Inspection } from '../domain/inspections/inspection';
import { applyDefectChanges, type DefectSnapshot } from '../domain/inspections/priorDefects';
import type { PhotoStorage } from '../platform/photoStorage';
import { fetchAllPages } from './pagination';
import type { RecordResult, Uploader } from './uploadBatch';

// 400 KB take 100 seconds at 32 kbit/s. The default timeout would fail every such attempt.
const PHOTO_TIMEOUT_MS = minutesToMilliseconds(2);

interface PhotoUpload {
  inspectionId: string;
  photoKey: string;
}

export const INSPECTION_UPLOADER: Uploader<ApiSchemas['InspectionBatch']['records'][number]> = {
  kind: 'inspection',
  label: 'Inspection',
  // Each has a signature of up to 200 KB.
  batchSize: 1,
  async upload(api, records) {
    const { results } = await readBody(api.POST('/inspections', { body: { records } }));
    return results;
  },
};

export function createPhotoUploader(
  photoStorage: PhotoStorage,
  onUploaded: () => void,
): Uploader<PhotoUpload> {
  async function uploadPhoto(
    api: ApiClient,
    { inspectionId, photoKey }: PhotoUpload,
  ): Promise<RecordResult> {
    const file = photoStorage.getFile(photoKey);
    if (!file) {
      return { id: photoKey, status: 'rejected', detail: 'The photo is no longer on this phone' };
    }
    const formData = new FormData();
    formData.append('photoKey', photoKey);
    formData.append('file', file);
    const result = await readBody(
      api.POST('/inspections/{inspection_id}/photos', {
        params: { path: { inspection_id: inspectionId } },
        // The generated type of a file is `string`, so the serializer supplies the real body.
        body: { photoKey, file: '' },
        bodySerializer: () => formData,
        timeoutMs: PHOTO_TIMEOUT_MS,
      }),
    );
    onUploaded();
    return result;
  }

  return {
    kind: 'inspectionPhoto',
    label: 'Inspection photo',
    batchSize: 1,
    upload: (api, uploads) => Promise.all(uploads.map((upload) => uploadPhoto(api, upload))),
  };
}

/** Fetches every inspection that was added or changed after `afterSequence`. */
export async function fetchInspections(
  api: ApiClient,
  afterSequence: number,
): Promise<{ inspections: Inspection[]; lastSequence: number }> {
  const pages = await fetchAllPages(
    (after) => readBody(api.GET('/inspections', { params: { query: { after } } })),
    afterSequence,
  );
  return {
    inspections: pages.flatMap((page) => page.inspections),
    lastSequence: pages.at(-1)?.lastSequence ?? afterSequence,
  };
}

/** Fetches only the changes since `previous`. */
export async function fetchDefectSnapshot(
  api: ApiClient,
  previous: DefectSnapshot,
): Promise<DefectSnapshot> {
  const pages = await fetchAllPages(
    (after) => readBody(api.GET('/defects', { params: { query: { after } } })),
    previous.lastSequence,
  );
  return pages.reduce<DefectSnapshot>(applyDefectChanges, previous);
}
