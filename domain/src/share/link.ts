import { z } from 'zod';
import type { Endpoint } from '../api';
import { SHARE_LINK_VALID_AFTER_FINISH_MS } from '../constants';
import { idSchema } from '../ids';
import type { Run } from '../runs/run';
import { getFinishTime, type RunTimes } from '../runs/run-status';

/** Also the first segment of the link's path. */
const linkKindSchema = z.enum(['follow', 'tv']);
export type LinkKind = z.infer<typeof linkKindSchema>;

/** `runs/{run}/links/{kind}`: only the server reads and writes it. */
export const linkSchema = z.object({ id: linkKindSchema, token: idSchema });

/** Resolves to the link's token, creating it on the first call. `follow` is for the pack and `tv` for admins. */
export const getLinkTokenEndpoint = {
  name: 'getLinkToken',
  input: z.object({ runId: idSchema, kind: linkKindSchema }),
  output: idSchema,
} satisfies Endpoint;

export const getLinkUrl = (origin: string, kind: LinkKind, token: string): string =>
  `${origin}/${kind}/${token}`;

export const linkRefusalSchema = z.union([
  z.object({ status: z.literal('notYet'), startAt: z.number(), tz: z.string() }),
  z.object({ status: z.enum(['expired', 'cancelled', 'unknown']) }),
]);
export type LinkRefusal = z.infer<typeof linkRefusalSchema>;

/** Returns null while the link is valid. A TV link also opens before the start, so that the screen can be set up. */
export function findLinkRefusal(
  kind: LinkKind,
  run: RunTimes & Pick<Run, 'tz'>,
  now: number,
): LinkRefusal | null {
  if (run.cancelledAt !== null) return { status: 'cancelled' };
  if (now > getFinishTime(run) + SHARE_LINK_VALID_AFTER_FINISH_MS) return { status: 'expired' };
  const hasStarted = now >= Math.min(run.startAt, run.startedAt ?? Infinity);
  return hasStarted || kind === 'tv' ? null : { status: 'notYet', startAt: run.startAt, tz: run.tz };
}

export function hasLinkLapsed(run: RunTimes & Pick<Run, 'tz'>, now: number): boolean {
  const status = findLinkRefusal('follow', run, now)?.status;
  return status === 'expired' || status === 'cancelled';
}
