import { z } from 'zod';
import { positionSchema } from '../geo/position';

/** A position at epoch milliseconds `t`, with its horizontal `accuracy` in metres. */
export const trackPointSchema = positionSchema.extend({ t: z.number(), accuracy: z.number() });
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** An unfiltered reading from the location provider. */
export type Fix = TrackPoint;
