import * as v from 'valibot';

import type { TripDetails } from '../domain/eld/events';
import { MAX_FIELD_LENGTHS, MAX_TRAILER_COUNT } from '../domain/eld/fieldLimits';
import { limitFieldLength } from './fieldLength';

// The limits are those of 49 CFR 395 subpart B, appendix A, section 7.
const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.minLength(2, 'Enter the name as it is on the license'),
  limitFieldLength('personName'),
);

const coDriverSchema = v.variant('isPresent', [
  v.object({ isPresent: v.literal(false) }),
  v.object({
    isPresent: v.literal(true),
    firstName: nameSchema,
    lastName: nameSchema,
    eldUsername: v.pipe(
      v.string(),
      v.trim(),
      v.regex(/^[\w.@-]{4,60}$/, 'Enter their ELD username: 4 to 60 characters, no spaces'),
    ),
  }),
]);

export const tripDetailsSchema = v.pipe(
  v.object({
    trailerNumbers: v.pipe(
      v.string(),
      // "TR 5310" can be one trailer or two, and the output file separates trailers with spaces.
      v.check(
        (text) => !/[^\s,;]\s+[^\s,;]/.test(text),
        'Put a comma between trailers, and no space inside a number',
      ),
      v.transform((text) => text.replace(/\s/g, '').split(/[,;]/).filter(Boolean)),
      v.maxLength(MAX_TRAILER_COUNT, `Enter at most ${MAX_TRAILER_COUNT} trailers`),
      v.everyItem(
        (trailerNumber) => trailerNumber.length <= MAX_FIELD_LENGTHS.trailerNumber,
        `A trailer number has at most ${MAX_FIELD_LENGTHS.trailerNumber} characters`,
      ),
    ),
    shippingDocument: v.pipe(v.string(), v.trim(), limitFieldLength('shippingDocument')),
    coDriver: coDriverSchema,
  }),
  v.transform(({ coDriver, ...load }): TripDetails => {
    if (!coDriver.isPresent) return { ...load, coDriver: null };
    const { firstName, lastName, eldUsername } = coDriver;
    return { ...load, coDriver: { firstName, lastName, eldUsername } };
  }),
);
