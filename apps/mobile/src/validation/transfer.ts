import * as v from 'valibot';

import { MAX_COMMENT_LENGTH, sanitizeText } from '../domain/eld/output-file/fields';

export const transferSchema = v.object({
  method: v.picklist(['web_services', 'email']),
  // The confirmation step shows the code as the file will hold it.
  routingCode: v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.maxLength(MAX_COMMENT_LENGTH, `Use at most ${MAX_COMMENT_LENGTH} characters`),
  ),
});

export type TransferRequest = v.InferOutput<typeof transferSchema>;
