import { z } from 'zod';
import { idSchema } from '../ids';

/** `runs/{run}/trackingRefusals/{userId}`: why the server keeps a user's track private. */
export const trackingRefusalSchema = z.object({
  userId: idSchema,
  reason: z.enum(['tooFar', 'noStart', 'full']),
});
export type TrackingRefusalReason = z.infer<typeof trackingRefusalSchema>['reason'];
