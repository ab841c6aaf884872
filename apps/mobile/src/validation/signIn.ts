import * as v from 'valibot';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your email'),
  v.rfcEmail('Enter an email like name@example.com'),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});
