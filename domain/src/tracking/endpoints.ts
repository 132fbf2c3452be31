import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';

/** Deletes the caller's own track of a run. */
export const deleteTrackEndpoint = {
  name: 'deleteTrack',
  input: z.object({ runId: idSchema }),
  output: z.null(),
} satisfies Endpoint;
