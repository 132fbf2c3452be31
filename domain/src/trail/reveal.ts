import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { mapMarkSchema, type Mark } from '../marks/mark';
import { getRunStatus, type RunTimes } from '../runs/run-status';
import { symbolSchema } from '../symbols/symbol';
import { mapLineSchema } from './trail-line';

export const REVEAL_MODES = ['now', 'progressive', 'afterRun'] as const;
export type RevealMode = (typeof REVEAL_MODES)[number];

/** `runs/{run}/trailState/current`, written by the server. A run without one has the defaults. */
export const trailStateSchema = z.object({
  revealMode: z.enum(REVEAL_MODES).default('now'),
  isAtMarkLimit: z.boolean().default(false),
});
export type TrailState = z.infer<typeof trailStateSchema>;

export const DEFAULT_TRAIL_STATE: TrailState = trailStateSchema.parse({});
export const getTrailStatePath = (runId: string): string => `runs/${runId}/trailState/current`;

/** How much of the official trail a viewer may read. Hazards and the pack's own marks are always readable. */
export type TrailAccess = 'all' | 'uncovered' | 'none';

/** The access of the pack, the TV and share links. The security rules enforce the same condition. */
export function getTrailAccess(run: RunTimes, revealMode: RevealMode, now: number): TrailAccess {
  if (revealMode === 'now' || getRunStatus(run, now) === 'finished') return 'all';
  return revealMode === 'progressive' ? 'uncovered' : 'none';
}

export const isAlwaysVisible = (mark: Mark): boolean => !mark.official || mark.meaning === 'hazard';

export function isMarkVisible(mark: Mark, access: TrailAccess, until = Infinity): boolean {
  if (mark.at > until) return false;
  if (access === 'all' || isAlwaysVisible(mark)) return true;
  return access === 'uncovered' && mark.uncoveredAt !== undefined && mark.uncoveredAt <= until;
}

/** A trail as an anonymous viewer gets it. */
export const visibleTrailSchema = z.object({
  marks: z.array(mapMarkSchema),
  symbols: z.array(symbolSchema),
  lines: z.array(mapLineSchema),
});
export type VisibleTrail = z.infer<typeof visibleTrailSchema>;

const runInputSchema = z.object({ runId: idSchema });

export const setRevealModeEndpoint = {
  name: 'setRevealMode',
  input: runInputSchema.extend({ revealMode: z.enum(REVEAL_MODES) }),
  output: z.null(),
} satisfies Endpoint;

/** Uncovers what the caller's uploaded track has reached from the time `since` on. */
export const uncoverTrailEndpoint = {
  name: 'uncoverTrail',
  input: runInputSchema.extend({ since: z.number() }),
  /** A runner near the front should ask again soon. */
  output: z.object({ isNearFront: z.boolean() }),
} satisfies Endpoint;

/** Empties `concealedHareIds` once the run has finished, which can happen without any write. */
export const releaseConcealedHaresEndpoint = {
  name: 'releaseConcealedHares',
  input: runInputSchema,
  output: z.null(),
} satisfies Endpoint;
