import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';

/** Deletes the caller's own track of a run. */
export const deleteTrackEndpoint = {
  name: 'deleteTrack',
  input: z.object({ runId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

/** The input of the `publishPack` callable, which runs for minutes and is therefore not served by `api`. */
export const publishPackInputSchema = z.object({ runId: idSchema });
export type PublishPackInput = z.infer<typeof publishPackInputSchema>;
