import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { SyncState } from '../syncState';
import type { InspectedPart } from './checklist';

export type InspectionType = 'pre' | 'post';
export type DefectStatus = 'open' | 'repaired' | 'no_repair_needed';

/** An earlier defect, as the driver saw it when signing. */
export interface ReviewedDefect extends InspectedPart {
  id: string;
  note: string;
  status: DefectStatus;
}

export interface Defect extends ReviewedDefect {
  photoKeys: string[];
  certification: { certifiedBy: string; certifiedAt: string; note: string } | null;
}

/** A signed report. Afterwards only the fleet's certification of its defects changes. */
export interface Inspection {
  id: string;
  type: InspectionType;
  vehicleId: string;
  unitNumber: string;
  trailerNumbers: string[];
  /** In miles. */
  odometer: number;
  items: (InspectedPart & { ok: boolean })[];
  defects: Defect[];
  reviewedDefects: ReviewedDefect[];
  isSafeToOperate: boolean;
  signedAt: string;
  /** The server's state, `synced` once it has every photo. Null until it is downloaded. */
  state: 'submitted' | 'synced' | null;
}

export const INSPECTION_TYPE_LABELS: Record<InspectionType, string> = {
  pre: 'Pre-trip',
  post: 'Post-trip',
};

const MAX_SHIFT_MS = hoursToMilliseconds(16);

export function formatInspectionTitle(type: InspectionType, unitNumber?: string): string {
  return unitNumber
    ? `${INSPECTION_TYPE_LABELS[type]} · Unit ${unitNumber}`
    : INSPECTION_TYPE_LABELS[type];
}

export function predictInspectionType(
  lastInspection: Inspection | undefined,
  nowMs: number,
): InspectionType {
  const isInShift =
    lastInspection?.type === 'pre' && nowMs - Date.parse(lastInspection.signedAt) < MAX_SHIFT_MS;
  return isInShift ? 'post' : 'pre';
}

export function listPhotoKeys(parts: readonly { photoKeys: string[] }[]): string[] {
  return parts.flatMap(({ photoKeys }) => photoKeys);
}

/** An inspection is synced only when its photos are, including those on another phone. */
export function getInspectionSyncState(
  inspection: Inspection,
  getRecordState: (recordId: string) => SyncState | undefined,
): SyncState | undefined {
  const states = [inspection.id, ...listPhotoKeys(inspection.defects)].map(getRecordState);
  if (states.includes(undefined)) return undefined;
  if (states.includes('rejected')) return 'rejected';
  return states.includes('pending') || inspection.state === 'submitted' ? 'pending' : 'synced';
}
