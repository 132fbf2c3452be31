import { z } from 'zod';
import { photoSchema } from '../photos/photo';
import { runSchema } from '../runs/run';
import { runnerTelemetrySchema } from '../tracking/track-chunk';
import { trackPointSchema } from '../tracking/track-point';
import { visibleTrailSchema } from '../trail/reveal';
import type { LinkRefusal } from './link';

const sharedRunnerSchema = runnerTelemetrySchema.pick({ distanceM: true, activity: true }).extend({
  /** An alias that holds for this run only. */
  id: z.string(),
  hashName: z.string(),
  isHare: z.boolean(),
  position: trackPointSchema,
  /** Each is the output of `encodeTrackPoints`. */
  segments: z.array(z.string()),
});

/** All that a follower receives. The server parses its response with this, which strips every other field. */
export const sharedRunSchema = runSchema.pick({ start: true }).extend({
  status: z.literal('open'),
  /** With the run's number. */
  title: z.string(),
  kennelName: z.string(),
  /** Nothing in the response is newer than this. */
  cutoffAt: z.number(),
  isFinished: z.boolean(),
  runners: z.array(sharedRunnerSchema),
  trail: visibleTrailSchema,
  /** Newest first. */
  photos: z.array(photoSchema.omit({ userId: true })),
});
export type SharedRun = z.infer<typeof sharedRunSchema>;

export type SharedRunResponse = SharedRun | LinkRefusal;
