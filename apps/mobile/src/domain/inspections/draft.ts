import type { Vehicle } from '../recorder/vehicle';
import { TRAILER_COMPONENTS, VEHICLE_COMPONENTS, type Component } from './checklist';
import type { InspectionType, ReviewedDefect } from './inspection';
import type { OdometerInput } from './odometer';

export const MAX_PHOTOS_PER_DEFECT = 4;

/** `note` and `photoKeys` outlive a change to OK, so that the driver can undo it. */
export interface DraftItem {
  /** Becomes the ID of the item's defect. */
  id: string;
  component: Component;
  trailerId: string | null;
  ok: boolean | null;
  note: string;
  photoKeys: string[];
}

export interface DraftTrailer {
  id: string;
  /** As typed. */
  number: string;
}

export interface InspectionDraft {
  id: string;
  type: InspectionType;
  vehicle: Vehicle | null;
  trailers: DraftTrailer[];
  odometer: OdometerInput;
  items: DraftItem[];
  /** Null until the driver chooses. */
  isSafeToOperate: boolean | null;
  signature: string | null;
  reviewedDefects: ReviewedDefect[];
  /** Null until the first change. Such a draft is neither stored nor listed. */
  editedAtMs: number | null;
}

export interface DraftDefaults extends Pick<InspectionDraft, 'type' | 'vehicle' | 'odometer'> {
  trailerNumbers: string[];
}

/** The defect that a picker's photos belong to. */
export interface PhotoTarget {
  draftId: string;
  itemId: string;
}

export type DraftChange = (draft: InspectionDraft) => InspectionDraft;

function createItems(
  components: readonly Component[],
  trailerId: string | null,
  generateId: () => string,
): DraftItem[] {
  return components.map((component) => ({
    id: generateId(),
    component,
    trailerId,
    ok: null,
    note: '',
    photoKeys: [],
  }));
}

export function createDraft(
  { trailerNumbers, ...defaults }: DraftDefaults,
  generateId: () => string,
): InspectionDraft {
  const vehicleDraft: InspectionDraft = {
    ...defaults,
    id: generateId(),
    trailers: [],
    items: createItems(VEHICLE_COMPONENTS, null, generateId),
    isSafeToOperate: null,
    signature: null,
    reviewedDefects: [],
    editedAtMs: null,
  };
  return trailerNumbers.reduce(
    (draft, number) => addTrailer(draft, number, generateId),
    vehicleDraft,
  );
}

export function addTrailer(
  draft: InspectionDraft,
  number: string,
  generateId: () => string,
): InspectionDraft {
  const id = generateId();
  return {
    ...draft,
    trailers: [...draft.trailers, { id, number }],
    items: [...draft.items, ...createItems(TRAILER_COMPONENTS, id, generateId)],
  };
}

export function removeTrailer(draft: InspectionDraft, trailerId: string): InspectionDraft {
  return {
    ...draft,
    trailers: draft.trailers.filter(({ id }) => id !== trailerId),
    items: draft.items.filter((item) => item.trailerId !== trailerId),
  };
}

export function replaceTrailer(draft: InspectionDraft, trailer: DraftTrailer): InspectionDraft {
  const trailers = draft.trailers.map((current) => (current.id === trailer.id ? trailer : current));
  return { ...draft, trailers };
}

/** Two drivers type one trailer as "tr 5310" and "#TR-5310", and its defects must reach both. */
export function normalizeTrailerNumber(number: string): string {
  return number.toUpperCase().replace(/^\s*TRAILER\b|[^A-Z0-9]/g, '');
}

export function updateItem(
  draft: InspectionDraft,
  itemId: string,
  getChanges: (item: DraftItem) => Partial<DraftItem>,
): InspectionDraft {
  const items = draft.items.map((item) =>
    item.id === itemId ? { ...item, ...getChanges(item) } : item,
  );
  return { ...draft, items };
}

/** A new defect resets `isSafeToOperate`, so that the driver assesses it too. */
export function answerItem(draft: InspectionDraft, itemId: string, ok: boolean): InspectionDraft {
  const isSafeToOperate = !ok && draft.isSafeToOperate ? null : draft.isSafeToOperate;
  return { ...updateItem(draft, itemId, () => ({ ok })), isSafeToOperate };
}

export function passItems(draft: InspectionDraft, itemIds: readonly string[]): InspectionDraft {
  const items = draft.items.map((item) =>
    itemIds.includes(item.id) ? { ...item, ok: item.ok ?? true } : item,
  );
  return { ...draft, items };
}

export function updateOdometer(
  draft: InspectionDraft,
  changes: Partial<OdometerInput>,
): InspectionDraft {
  return { ...draft, odometer: { ...draft.odometer, ...changes } };
}

/** A reading typed before any vehicle was chosen is kept. Another vehicle's reading is not. */
export function replaceVehicle(draft: InspectionDraft, vehicle: Vehicle): InspectionDraft {
  const isOtherVehicle = draft.vehicle !== null && draft.vehicle.id !== vehicle.id;
  const changes = isOtherVehicle ? { typedText: null, recordedMi: null } : {};
  return { ...updateOdometer(draft, changes), vehicle };
}

export function addPhoto(draft: InspectionDraft, itemId: string, key: string): InspectionDraft {
  return updateItem(draft, itemId, ({ photoKeys }) => ({
    photoKeys: [...photoKeys, key].slice(0, MAX_PHOTOS_PER_DEFECT),
  }));
}

export function removePhoto(draft: InspectionDraft, itemId: string, key: string): InspectionDraft {
  return updateItem(draft, itemId, ({ photoKeys }) => ({
    photoKeys: photoKeys.filter((photoKey) => photoKey !== key),
  }));
}

export function countAnsweredItems(items: readonly DraftItem[]): number {
  return items.filter(({ ok }) => ok !== null).length;
}

export function countDefects(items: readonly DraftItem[]): number {
  return items.filter(({ ok }) => ok === false).length;
}

export function hasDetails({ note, photoKeys }: DraftItem): boolean {
  return note.trim() !== '' || photoKeys.length > 0;
}

/** Without a defect the vehicle is safe. With one, it is null until the driver chooses. */
export function getIsSafeToOperate({ isSafeToOperate, items }: InspectionDraft): boolean | null {
  return isSafeToOperate ?? (countDefects(items) > 0 ? null : true);
}
