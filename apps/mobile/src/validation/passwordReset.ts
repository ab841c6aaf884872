import * as v from 'valibot';

import { emailSchema, passwordSchema } from './signIn';

export const MIN_PASSWORD_LENGTH = 8;

export const resetRequestSchema = v.object({ email: emailSchema });

export const resetCodeSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((code) => code.replace(/\D/g, '')),
    v.length(8, 'Enter the 8 digits from the email'),
  ),
});

export const newPasswordSchema = v.object({
  password: v.pipe(
    passwordSchema,
    // The server counts code points, where `length` counts UTF-16 units.
    v.check(
      (password) => [...password].length >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    ),
  ),
});
