import * as v from 'valibot';

/** In characters of the data URL. The server accepts no longer one. */
const MAX_SIGNATURE_LENGTH = 200_000;

/** The value of a `SignatureField`. */
export const signatureSchema = v.pipe(
  v.nullable(v.string()),
  v.string('Sign in the box first'),
  v.maxLength(
    MAX_SIGNATURE_LENGTH,
    'This signature has too many strokes. Clear it and sign again.',
  ),
);
