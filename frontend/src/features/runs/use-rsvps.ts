import { indexById } from '@packhorn/domain/collections';
import { getRsvpId, type Rsvp, rsvpSchema } from '@packhorn/domain/runs/rsvp';
import { getNow } from '@/platform/clock';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getLaneSender, usePendingPayloads } from '@/platform/outbox/outbox';
import { useSession } from '@/platform/session';
import { rsvpLane } from './rsvp-lane';

const MAX_OWN_RSVPS = 200;

function listGoing(stored: Rsvp[], pending: Rsvp[]): Rsvp[] {
  return [...indexById([...stored, ...pending]).values()].filter((rsvp) => rsvp.state === 'going');
}

export function saveRsvp(runId: string, userId: string, state: Rsvp['state']): void {
  const id = getRsvpId(runId, userId);
  getLaneSender(rsvpLane, userId).enqueue(id, { id, runId, userId, state, updatedAt: getNow() });
}

/** The runs that the signed-in user said they are going to, latest RSVP first, past runs included. */
export function useGoingRunIds(): string[] {
  const userId = useSession((session) => session.userId);
  const stored = useQuery(
    userId
      ? {
          collection: 'rsvps',
          schema: rsvpSchema,
          where: [['userId', '==', userId]],
          orderBy: [['updatedAt', 'desc']],
          limit: MAX_OWN_RSVPS,
        }
      : null,
    { cacheKey: 'rsvps' },
  );
  return listGoing(stored.data ?? [], usePendingPayloads(rsvpLane))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map((rsvp) => rsvp.runId);
}

export function useGoingUserIds(runId: string): Remote<string[]> {
  const pending = usePendingPayloads(rsvpLane).filter((rsvp) => rsvp.runId === runId);
  const stored = useQuery(
    {
      collection: 'rsvps',
      schema: rsvpSchema,
      where: [
        ['runId', '==', runId],
        ['state', '==', 'going'],
      ],
    },
    { cacheKey: `rsvps-${runId}` },
  );
  return mapRemote(stored, (rsvps) => listGoing(rsvps, pending).map((rsvp) => rsvp.userId));
}
