import { z } from 'zod';

export const OAUTH_APP_REDIRECT_URL = 'packhorn://oauth';

export const PASSWORD_MIN_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as you@example.com.'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = signInSchema.extend({
  password: z.string().min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`),
});
