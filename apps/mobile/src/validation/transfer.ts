import * as v from 'valibot';

import { sanitizeText } from '../domain/eld/output-file/fields';
import { limitFieldLength } from './fieldLength';

export const transferSchema = v.object({
  method: v.picklist(['web_services', 'email']),
  // The confirmation step shows the code as the file will hold it.
  routingCode: v.pipe(v.string(), v.transform(sanitizeText), limitFieldLength('routingCode')),
});

export type TransferRequest = v.InferOutput<typeof transferSchema>;
