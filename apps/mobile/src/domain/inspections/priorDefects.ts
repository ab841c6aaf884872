import type { Component } from './checklist';
import { normalizeTrailerNumber, type InspectionDraft } from './draft';
import type { Defect, Inspection } from './inspection';

/** A defect that the next pre-trip must review (49 CFR 396.13). */
export interface PriorDefect extends Defect {
  vehicleId: string;
  reportedAt: string;
  isSafeToOperate: boolean;
}

/** The phone's copy of the fleet's unreviewed defects, as of the change `lastSequence`. */
export interface DefectSnapshot {
  defects: PriorDefect[];
  lastSequence: number;
}

export const EMPTY_DEFECT_SNAPSHOT: DefectSnapshot = { defects: [], lastSequence: 0 };

export function applyDefectChanges(
  snapshot: DefectSnapshot,
  { defects, reviewedIds, lastSequence }: DefectSnapshot & { reviewedIds: string[] },
): DefectSnapshot {
  const defectsById = new Map(
    [...snapshot.defects, ...defects].map((defect) => [defect.id, defect]),
  );
  for (const id of reviewedIds) defectsById.delete(id);
  return { defects: [...defectsById.values()], lastSequence };
}

/** Applies the driver's own `inspections`, which may be unsent, to the server's last list. */
export function listUnreviewedDefects(
  downloadedDefects: readonly PriorDefect[],
  inspections: readonly Inspection[],
): PriorDefect[] {
  const downloadedIds = new Set(downloadedDefects.map(({ id }) => id));
  const unsentDefects = inspections
    .filter(({ state }) => state === null)
    .flatMap(({ defects, vehicleId, signedAt, isSafeToOperate }) =>
      defects.map((defect) => ({ ...defect, vehicleId, reportedAt: signedAt, isSafeToOperate })),
    )
    .filter(({ id }) => !downloadedIds.has(id));
  const closedIds = new Set(
    inspections
      .flatMap(({ reviewedDefects }) => reviewedDefects)
      .filter(({ status }) => status !== 'open')
      .map(({ id }) => id),
  );
  return [...downloadedDefects, ...unsentDefects].filter(({ id }) => !closedIds.has(id));
}

/** A trailer's defects follow the trailer, whichever vehicle pulls it. */
export function selectPriorDefects(
  { type, vehicle, trailers }: InspectionDraft,
  unreviewedDefects: readonly PriorDefect[],
): PriorDefect[] {
  if (type !== 'pre') return [];
  const trailerNumbers = trailers.map(({ number }) => normalizeTrailerNumber(number));
  return unreviewedDefects.filter(({ trailerNumber, vehicleId }) =>
    trailerNumber === null ? vehicleId === vehicle?.id : trailerNumbers.includes(trailerNumber),
  );
}

/** `trailerNumber` is null for the vehicle itself. */
export function listUnrepairedComponents(
  priorDefects: readonly PriorDefect[],
  trailerNumber: string | null,
): Component[] {
  return priorDefects
    .filter((defect) => defect.status === 'open' && defect.trailerNumber === trailerNumber)
    .map(({ component }) => component);
}

export function signDraft(
  draft: InspectionDraft,
  signature: string | null,
  priorDefects: readonly PriorDefect[],
): InspectionDraft {
  const reviewedDefects = priorDefects.map(({ id, component, trailerNumber, note, status }) => ({
    id,
    component,
    trailerNumber,
    note,
    status,
  }));
  return { ...draft, signature, reviewedDefects };
}

/** False when a defect was added, removed or certified after the driver signed. */
export function isReviewCurrent(
  { reviewedDefects }: InspectionDraft,
  priorDefects: readonly PriorDefect[],
): boolean {
  const reviewedStatuses = new Map(reviewedDefects.map(({ id, status }) => [id, status]));
  return (
    reviewedStatuses.size === priorDefects.length &&
    priorDefects.every(({ id, status }) => reviewedStatuses.get(id) === status)
  );
}
