import * as v from 'valibot';

import { MAX_FIELD_LENGTHS } from '../domain/eld/fieldLimits';
import type { InspectedPart } from '../domain/inspections/checklist';
import {
  countDefects,
  getIsSafeToOperate,
  normalizeTrailerNumber,
  type DraftItem,
  type DraftTrailer,
  type InspectionDraft,
} from '../domain/inspections/draft';
import type { Inspection } from '../domain/inspections/inspection';
import { isReviewCurrent, type PriorDefect } from '../domain/inspections/priorDefects';
import { parseOdometer } from './odometer';
import { signatureSchema } from './signature';

const MAX_NOTE_LENGTH = 500;
// NUL and lone surrogates, for which the server would reject the whole signed report.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Messages in the order of the form. A key is a field's name, or an item's or trailer's ID. */
export type DraftErrors = ReadonlyMap<string, string>;

type FieldError = [fieldId: string, message: string | undefined];

const trailerNumberSchema = v.pipe(
  v.string(),
  v.transform(normalizeTrailerNumber),
  v.nonEmpty('Enter the trailer’s number, or remove it'),
  v.maxLength(
    MAX_FIELD_LENGTHS.trailerNumber,
    `A trailer number has at most ${MAX_FIELD_LENGTHS.trailerNumber} characters`,
  ),
);

const noteSchema = v.pipe(
  v.string(),
  v.transform((note) => note.replace(UNSTORABLE_CHARACTERS, '')),
  v.trim(),
  v.nonEmpty('Describe the defect'),
  v.maxLength(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`),
);

function findError(schema: v.GenericSchema, input: unknown): string | undefined {
  return v.safeParse(schema, input).issues?.[0].message;
}

function listItemErrors({ items }: InspectionDraft, trailerId: string | null): FieldError[] {
  return items
    .filter((item) => item.trailerId === trailerId && !item.ok)
    .map(({ id, ok, note }) => [
      id,
      ok === null ? 'Answer this item' : findError(noteSchema, note),
    ]);
}

function findTrailerError(
  { trailers }: InspectionDraft,
  trailer: DraftTrailer,
): string | undefined {
  const number = normalizeTrailerNumber(trailer.number);
  const firstMatch = trailers.find((other) => normalizeTrailerNumber(other.number) === number);
  const repeatError = firstMatch === trailer ? undefined : 'This trailer is already listed';
  return findError(trailerNumberSchema, trailer.number) ?? repeatError;
}

function findConditionError(draft: InspectionDraft): string | undefined {
  const isSafeToOperate = getIsSafeToOperate(draft);
  if (isSafeToOperate === null) return 'Choose safe or unsafe to operate';
  if (isSafeToOperate || countDefects(draft.items) > 0) return undefined;
  return 'Mark the defect that makes it unsafe';
}

function findSignatureError(
  draft: InspectionDraft,
  priorDefects: readonly PriorDefect[],
): string | undefined {
  return draft.signature && !isReviewCurrent(draft, priorDefects)
    ? 'The earlier defects changed after you signed. Review them, then clear and sign again.'
    : findError(signatureSchema, draft.signature);
}

export function validateDraft(
  draft: InspectionDraft,
  priorDefects: readonly PriorDefect[],
): DraftErrors {
  const fieldErrors: FieldError[] = [
    ['vehicle', draft.vehicle ? undefined : 'Choose the truck you’re inspecting'],
    ['odometer', parseOdometer(draft.odometer).issues?.[0].message],
    ...listItemErrors(draft, null),
    ...draft.trailers.flatMap((trailer): FieldError[] => [
      [trailer.id, findTrailerError(draft, trailer)],
      ...listItemErrors(draft, trailer.id),
    ]),
    ['condition', findConditionError(draft)],
    ['signature', findSignatureError(draft, priorDefects)],
  ];
  return new Map(
    fieldErrors.flatMap(([fieldId, message]) => (message ? [[fieldId, message]] : [])),
  );
}

/** `draft` must have passed `validateDraft`. */
export function parseDraft(
  draft: InspectionDraft,
  signedAtMs: number,
): { inspection: Inspection; signature: string } {
  const { vehicle, signature, trailers, items } = draft;
  if (!vehicle || !signature) throw new Error(`draft ${draft.id} has no vehicle or no signature`);
  const trailerNumbersById = new Map<string | null, string>(
    trailers.map(({ id, number }) => [id, v.parse(trailerNumberSchema, number)]),
  );
  const getPart = ({ component, trailerId }: DraftItem): InspectedPart => ({
    component,
    trailerNumber: trailerNumbersById.get(trailerId) ?? null,
  });
  const inspection: Inspection = {
    id: draft.id,
    type: draft.type,
    vehicleId: vehicle.id,
    unitNumber: vehicle.unitNumber,
    trailerNumbers: [...trailerNumbersById.values()],
    odometer: v.parse(v.number(), parseOdometer(draft.odometer).output),
    items: items.map((item) => ({ ...getPart(item), ok: v.parse(v.boolean(), item.ok) })),
    defects: items
      .filter(({ ok }) => !ok)
      .map((item) => ({
        ...getPart(item),
        id: item.id,
        note: v.parse(noteSchema, item.note),
        photoKeys: item.photoKeys,
        status: 'open',
        certification: null,
      })),
    reviewedDefects: draft.reviewedDefects,
    isSafeToOperate: v.parse(v.boolean(), getIsSafeToOperate(draft)),
    signedAt: new Date(signedAtMs).toISOString(),
    state: null,
  };
  return { inspection, signature };
}
