import { z } from 'zod';
import { idSchema } from '../ids';
import { linkRefusalSchema } from './link';

export const TV_SESSION_PATH = '/api/tv';

export const tvSessionRequestSchema = z.object({ token: z.string() });

const tvSessionSchema = z.object({
  status: z.literal('open'),
  runId: idSchema,
  /** Carries the `tvRunId` claim, which reads that run's map and photos and nothing else. */
  customToken: z.string(),
  followToken: idSchema,
  /** The clock of a TV is often wrong. */
  serverTime: z.number(),
});
export type TvSession = z.infer<typeof tvSessionSchema>;

export const tvSessionResponseSchema = z.union([tvSessionSchema, linkRefusalSchema]);
export type TvSessionResponse = z.infer<typeof tvSessionResponseSchema>;
