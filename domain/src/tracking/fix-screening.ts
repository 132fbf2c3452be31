import { z } from 'zod';
import { MAX_CLOCK_SKEW_MS, SECOND_MS } from '../constants';
import { type Fix, fixSchema, isGap, isReachable } from './track-point';

export const MAX_USABLE_ACCURACY_M = 250;
const MIN_FIX_INTERVAL_MS = 400;
const NULL_ISLAND_RADIUS_DEG = 0.001;
/** How much faster than the current speed the step to a fix may be. */
const MAX_SPEED_INCREASE_MPS = 10;
const MIN_RELOCATION_FIX_COUNT = 3;
const MAX_RELOCATION_DELAY_MS = 30 * SECOND_MS;

export type RejectionReason =
  | 'invalid'
  | 'nullIsland'
  | 'future'
  | 'inaccurate'
  | 'outOfOrder'
  | 'duplicate'
  | 'spike'
  | 'unconfirmed'
  | 'tooSoon'
  | 'standing'
  | 'driving';

export const screeningSchema = z.object({
  lastFix: fixSchema.nullable(),
  segmentStartAt: z.number(),
  /** Consecutive fixes that agree with each other but do not continue from `lastFix`. */
  candidates: z.array(fixSchema),
});
export type Screening = z.infer<typeof screeningSchema>;

export const INITIAL_SCREENING: Screening = { lastFix: null, segmentStartAt: 0, candidates: [] };

interface ScreeningResult {
  screening: Screening;
  acceptedFixes: Fix[];
  /** Whether `acceptedFixes` begin a new segment. */
  startsSegment: boolean;
  /** One entry for each fix rejected by this call, including earlier candidates. */
  rejections: RejectionReason[];
}

/** Finds a defect that needs no other fix for comparison. */
export function findFixDefect(fix: Fix, now: number): RejectionReason | null {
  if (!fixSchema.safeParse(fix).success) return 'invalid';
  if (Math.hypot(fix.lat, fix.lng) < NULL_ISLAND_RADIUS_DEG) return 'nullIsland';
  if (fix.t > now + MAX_CLOCK_SKEW_MS) return 'future';
  return fix.accuracy > MAX_USABLE_ACCURACY_M ? 'inaccurate' : null;
}

function findOrderDefect({ lastFix, candidates }: Screening, fix: Fix): RejectionReason | null {
  const recentFixes = [lastFix, candidates.at(-1)];
  if (recentFixes.some((recent) => recent && Math.abs(fix.t - recent.t) < MIN_FIX_INTERVAL_MS))
    return 'duplicate';
  return lastFix && fix.t < lastFix.t ? 'outOfOrder' : null;
}

/** Two fixes start a segment. To overrule a current segment they must also outlast it, or last 30 s. */
function confirmsCandidates({ lastFix, segmentStartAt, candidates }: Screening, fix: Fix): boolean {
  if (!lastFix || isGap(lastFix, fix)) return true;
  const requiredDurationMs = Math.min(lastFix.t - segmentStartAt, MAX_RELOCATION_DELAY_MS);
  const durationMs = fix.t - (candidates[0] ?? fix).t;
  return candidates.length + 1 >= MIN_RELOCATION_FIX_COUNT && durationMs >= requiredDurationMs;
}

/** Accepts `fix`, rejects it, or holds it as a candidate until later fixes confirm or contradict it. */
export function screenFix(screening: Screening, fix: Fix, speedMps: number, now: number): ScreeningResult {
  const unchanged: ScreeningResult = { screening, acceptedFixes: [], startsSegment: false, rejections: [] };
  const defect = findFixDefect(fix, now) ?? findOrderDefect(screening, fix);
  if (defect) return { ...unchanged, rejections: [defect] };

  const { lastFix, candidates } = screening;
  const rejections = candidates.map((): RejectionReason => 'spike');
  if (lastFix && !isGap(lastFix, fix) && isReachable(lastFix, fix, speedMps + MAX_SPEED_INCREASE_MPS)) {
    return {
      ...unchanged,
      screening: { ...screening, lastFix: fix, candidates: [] },
      acceptedFixes: [fix],
      rejections,
    };
  }

  const lastCandidate = candidates.at(-1);
  if (!lastCandidate || fix.t < lastCandidate.t || !isReachable(lastCandidate, fix)) {
    return { ...unchanged, screening: { ...screening, candidates: [fix] }, rejections };
  }
  if (!confirmsCandidates(screening, fix)) {
    return { ...unchanged, screening: { ...screening, candidates: [...candidates, fix] } };
  }
  return {
    screening: { lastFix: fix, segmentStartAt: (candidates[0] ?? fix).t, candidates: [] },
    acceptedFixes: [...candidates, fix],
    startsSegment: true,
    rejections: [],
  };
}
