import * as v from 'valibot';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your email'),
  v.rfcEmail('Enter an email like name@example.com'),
);

const MAX_PASSWORD_LENGTH = 256;

export const passwordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password'),
  v.maxLength(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: passwordSchema,
});
