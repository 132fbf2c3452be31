import { z } from 'zod';
import { idSchema } from '../ids';

/** `rsvps/{runId}_{userId}`. */
export const rsvpSchema = z.object({
  id: idSchema,
  runId: idSchema,
  userId: idSchema,
  state: z.enum(['going', 'notGoing']),
  updatedAt: z.number(),
});
export type Rsvp = z.infer<typeof rsvpSchema>;

export const getRsvpId = (runId: string, userId: string): string => `${runId}_${userId}`;
