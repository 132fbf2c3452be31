import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';

const MESSAGE_MAX_LENGTH = 1_000;

export const claimFormSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Say what you do in the kennel, and how we can check.')
    .max(MESSAGE_MAX_LENGTH, `Keep it to ${MESSAGE_MAX_LENGTH} characters.`),
});

export const claimKennelEndpoint = {
  name: 'claimKennel',
  input: claimFormSchema.extend({ kennelId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

/** `kennelClaims/{kennelId}_{userId}`: read by the claimant and the operator. */
export const claimSchema = claimKennelEndpoint.input.extend({
  id: z.string(),
  userId: idSchema,
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
  at: z.number(),
});
export type Claim = z.infer<typeof claimSchema>;
