import * as v from 'valibot';

import { MAX_FIELD_LENGTHS, type TextField } from '../domain/eld/fieldLimits';

/** Rejects text that the output file would truncate in `field`. */
export function limitFieldLength(field: TextField): v.MaxLengthAction<string, number, string> {
  return v.maxLength(
    MAX_FIELD_LENGTHS[field],
    `Use at most ${MAX_FIELD_LENGTHS[field]} characters`,
  );
}
