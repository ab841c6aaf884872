import type { UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { readBody } from '../../api/client';
import {
  readInspection,
  readInspectionHistory,
  type InspectionHistory,
  type SavedInspection,
} from '../../db/repositories/inspections';
import type { InspectionDraft } from '../../domain/inspections/draft';
import { useDriver } from '../useDriver';
import { useLocalQuery } from '../useLocalQuery';
import { useRuntime } from '../useRuntime';
import { useServerQuery } from '../useServerQuery';

// A signed URL expires after 15 minutes.
const PHOTO_URL_REFRESH_MS = minutesToMilliseconds(10);

export interface DefectPhoto {
  key: string;
  /** Null while neither this phone nor the server provides the photo. */
  uri: string | null;
}

export function useInspectionHistory(): UseQueryResult<InspectionHistory> {
  const driverId = useDriver().id;
  return useLocalQuery(['inspectionHistory'], (database) =>
    readInspectionHistory(database, driverId),
  );
}

export function useInspectionDownloadError(): unknown {
  return useStore(useRuntime().inspections.downloadStore, (state) => state.error);
}

export function useSavedInspection(inspectionId: string): UseQueryResult<SavedInspection> {
  return useLocalQuery(['inspection', inspectionId], (database) =>
    readInspection(database, inspectionId),
  );
}

/** Keeps returning a submitted or discarded draft, which its form shows while it closes. */
export function useInspectionDraft(draftId: string): InspectionDraft {
  const storedDraft = useStore(useRuntime().inspections.draftStore, ({ drafts }) =>
    drafts.find(({ id }) => id === draftId),
  );
  const [lastDraft, setLastDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft);
  if (!lastDraft) throw new Error(`draft ${draftId} does not exist`);
  return lastDraft;
}

export function useIsDraftUnsaved(draftId: string): boolean {
  const { draftStore } = useRuntime().inspections;
  return useStore(draftStore, ({ unsavedIds }) => unsavedIds.includes(draftId));
}

export function useServerSignature(inspectionId: string): UseQueryResult<string> {
  const params = { path: { inspection_id: inspectionId } };
  return useServerQuery(
    'inspections',
    ['signature', inspectionId],
    async (api) => (await readBody(api.GET('/inspections/{inspection_id}', { params }))).signature,
    { gcTime: 0 },
  );
}

/** Requests the URLs only when a photo was taken on another phone. */
export function useDefectPhotos(defectId: string, photoKeys: readonly string[]): DefectPhoto[] {
  const { photoStorage } = useRuntime().services;
  const localPhotos = useMemo(
    () => photoKeys.map((key) => ({ key, uri: photoStorage.getUri(key) })),
    [photoKeys, photoStorage],
  );
  const params = { path: { defect_id: defectId } };
  const { data: links } = useServerQuery(
    'inspections',
    ['photos', defectId],
    (api) => readBody(api.GET('/defects/{defect_id}/photos', { params })),
    {
      enabled: localPhotos.some(({ uri }) => !uri),
      gcTime: 0,
      refetchInterval: PHOTO_URL_REFRESH_MS,
    },
  );
  return localPhotos.map(({ key, uri }) => ({
    key,
    uri: uri ?? links?.find((link) => link.key === key)?.url ?? null,
  }));
}
