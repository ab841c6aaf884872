import * as v from 'valibot';

import { DUTY_STATUSES } from '../domain/eld/events';
import { limitFieldLength } from './fieldLength';

// The lengths are those of 49 CFR 395 subpart B, appendix A, 7.6 and 7.12.
const MIN_ANNOTATION_LENGTH = 4;
const MIN_LOCATION_LENGTH = 5;

const LOCATION_MESSAGE = 'Type the nearest town and state, like Joliet, IL';

const singleLineSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s\0]+/g, ' ').trim()),
);
const noteSchema = v.pipe(singleLineSchema, limitFieldLength('comment'));
const locationSchema = v.pipe(singleLineSchema, limitFieldLength('location'));

const recordEntries = {
  status: v.picklist(DUTY_STATUSES),
  specialCategory: v.nullable(v.picklist(['PC', 'YM'])),
  locationText: locationSchema,
};

export const statusChangeSchema = v.pipe(
  v.object({ ...recordEntries, hasPosition: v.boolean(), note: noteSchema }),
  v.forward(
    v.check(
      ({ hasPosition, locationText }) => hasPosition || locationText.length >= MIN_LOCATION_LENGTH,
      LOCATION_MESSAGE,
    ),
    ['locationText'],
  ),
  v.forward(
    v.check(
      ({ specialCategory, note }) => !specialCategory || note.length >= MIN_ANNOTATION_LENGTH,
      `Say why you are moving the truck, in at least ${MIN_ANNOTATION_LENGTH} characters`,
    ),
    ['note'],
  ),
);

export const recordEditSchema = v.object({
  ...recordEntries,
  editedFrom: v.nullable(v.string()),
  startAt: v.number(),
  endAt: v.nullable(v.number()),
  locationText: v.pipe(locationSchema, v.minLength(MIN_LOCATION_LENGTH, LOCATION_MESSAGE)),
  note: v.pipe(
    noteSchema,
    v.minLength(
      MIN_ANNOTATION_LENGTH,
      `Give a reason of at least ${MIN_ANNOTATION_LENGTH} characters`,
    ),
  ),
});

export const adverseConditionsSchema = v.pick(recordEditSchema, ['note']);

export type StatusChangeForm = v.InferInput<typeof statusChangeSchema>;
export type RecordEditForm = v.InferInput<typeof recordEditSchema>;
