import type { InspectionDraft, PhotoTarget } from '../../domain/inspections/draft';
import type { Inspection } from '../../domain/inspections/inspection';
import {
  listUnreviewedDefects,
  type DefectSnapshot,
  type PriorDefect,
} from '../../domain/inspections/priorDefects';
import type { SqlSession } from '../database';
import { listJsonRows } from '../jsonRows';
import { defineStoredValue } from './storedValues';

export interface InspectionHistory {
  /** Newest first. */
  inspections: Inspection[];
  /** Of every vehicle and trailer of the fleet. */
  unreviewedDefects: PriorDefect[];
  /** Null before the first download. */
  downloadedAtMs: number | null;
}

export interface SavedInspection {
  inspection: Inspection;
  signature: string | null;
}

/** The defect for which the camera or the photo library was last opened. */
export const storedPhotoTarget = defineStoredValue<PhotoTarget>('photoTarget');

export const storedInspectionDownload = defineStoredValue<{
  lastSequence: number;
  defectSnapshot: DefectSnapshot;
  downloadedAtMs: number;
}>('inspectionDownload');

export function saveDraft(
  session: SqlSession,
  driverId: string,
  draft: InspectionDraft,
): Promise<void> {
  return session.run(
    'INSERT OR REPLACE INTO inspection_draft (id, driver_id, json) VALUES (?, ?, ?)',
    [draft.id, driverId, JSON.stringify(draft)],
  );
}

export function listDrafts(session: SqlSession, driverId: string): Promise<InspectionDraft[]> {
  return listJsonRows(session, 'SELECT json FROM inspection_draft WHERE driver_id = ?', [driverId]);
}

export function deleteDraft(session: SqlSession, draftId: string): Promise<void> {
  return session.run('DELETE FROM inspection_draft WHERE id = ?', [draftId]);
}

/** A stored signature is kept. */
export function saveInspection(
  session: SqlSession,
  driverId: string,
  { inspection, signature }: SavedInspection,
): Promise<void> {
  return session.run(
    `INSERT INTO inspection (id, driver_id, signed_at_ms, json, signature) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    [
      inspection.id,
      driverId,
      Date.parse(inspection.signedAt),
      JSON.stringify(inspection),
      signature,
    ],
  );
}

export async function readInspection(
  session: SqlSession,
  inspectionId: string,
): Promise<SavedInspection> {
  const [row] = await session.getAll<{ json: string; signature: string | null }>(
    'SELECT json, signature FROM inspection WHERE id = ?',
    [inspectionId],
  );
  if (!row) throw new Error(`inspection ${inspectionId} is not stored`);
  return { inspection: JSON.parse(row.json) as Inspection, signature: row.signature };
}

export async function readInspectionHistory(
  session: SqlSession,
  driverId: string,
): Promise<InspectionHistory> {
  const inspections = await listJsonRows<Inspection>(
    session,
    'SELECT json FROM inspection WHERE driver_id = ? ORDER BY signed_at_ms DESC',
    [driverId],
  );
  const download = await storedInspectionDownload.read(session, driverId);
  return {
    inspections,
    unreviewedDefects: listUnreviewedDefects(download?.defectSnapshot.defects ?? [], inspections),
    downloadedAtMs: download?.downloadedAtMs ?? null,
  };
}

/** Deletes only inspections that the server has confirmed with all of their photos. */
export function deleteSyncedInspections(
  session: SqlSession,
  driverId: string,
  signedBeforeMs = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  return session.run(
    `DELETE FROM inspection WHERE driver_id = ? AND signed_at_ms < ? AND json ->> 'state' = 'synced'`,
    [driverId, signedBeforeMs],
  );
}

/** Returns those of `photoKeys` that no draft, inspection or upload of any driver refers to. */
export async function listUnusedPhotoKeys(
  session: SqlSession,
  photoKeys: readonly string[],
): Promise<string[]> {
  const rows = await session.getAll<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT id FROM outbox
     EXCEPT SELECT photo.value FROM inspection_draft AS draft,
       json_each(draft.json, '$.items') AS item, json_each(item.value, '$.photoKeys') AS photo
     EXCEPT SELECT photo.value FROM inspection,
       json_each(inspection.json, '$.defects') AS defect,
       json_each(defect.value, '$.photoKeys') AS photo`,
    [JSON.stringify(photoKeys)],
  );
  return rows.map(({ value }) => value);
}
