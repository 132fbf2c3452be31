import { getKennelChatId, getRunChatId } from '@packhorn/domain/chat/chat';
import { indexById } from '@packhorn/domain/collections';
import { MINUTE_MS } from '@packhorn/domain/constants';
import { formatRunTitle, type Run, runSchema } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { useNow } from '@/platform/clock';
import { createDocumentLookup } from '@/platform/firebase/document-lookup';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useUserId } from '@/platform/session';
import { useHistory } from '../history/use-history';
import { useKennels } from '../kennels/use-kennels';
import { useFollowedKennelIds, useOwnMemberships } from '../memberships/use-memberships';
import { useFollowedRuns } from '../runs/use-followed-runs';
import { useGoingRunIds } from '../runs/use-rsvps';

const HISTORY_MAX_AGE_MS = 5 * MINUTE_MS;

export interface GroupChat {
  id: string;
  title: string;
  /** Null for a kennel's chat. */
  run: RunSummary | null;
}

export interface GroupChatSection {
  title: string;
  data: GroupChat[];
}

type RunSummary = Pick<Run, 'id' | 'kennelId' | 'title' | 'number' | 'startAt' | 'finishedAt' | 'tz'>;

const useRunLookup = createDocumentLookup('runs', runSchema);

/** The runs that the user is going to, is haring or was at, earliest first. */
function useOwnRuns(): RunSummary[] {
  const userId = useUserId();
  const goingRunIds = useGoingRunIds();
  const runsById = useRunLookup(goingRunIds);
  const attendedRuns = useHistory(HISTORY_MAX_AGE_MS).data?.runs ?? [];
  const haredRuns = useFollowedRuns().data?.filter((run) => run.hareIds.includes(userId)) ?? [];
  const goingRuns = goingRunIds.flatMap((runId) => runsById.get(runId) ?? []);
  const runs = indexById<RunSummary>([...goingRuns, ...attendedRuns, ...haredRuns]);
  return [...runs.values()].sort((a, b) => a.startAt - b.startAt);
}

function buildRunChat(run: RunSummary): GroupChat {
  return { id: getRunChatId(run.id), title: formatRunTitle(run), run };
}

/** The user's group chats, in sections. An empty section is left out. */
export function useGroupChats(): Remote<GroupChatSection[]> {
  const now = useNow();
  const followedKennelIds = useFollowedKennelIds();
  const kennels = useKennels(followedKennelIds.data ?? []);
  const memberships = useOwnMemberships().data ?? [];
  const barredKennelIds = memberships.filter(({ isBarred }) => isBarred).map(({ kennelId }) => kennelId);
  const runs = useOwnRuns().filter((run) => !barredKennelIds.includes(run.kennelId));

  return mapRemote(followedKennelIds, (kennelIds) => {
    const allowedKennelIds = kennelIds.filter((kennelId) => !barredKennelIds.includes(kennelId));
    const kennelChats = allowedKennelIds.map((kennelId): GroupChat => ({
      id: getKennelChatId(kennelId),
      title: kennels.get(kennelId)?.name ?? 'Kennel chat',
      run: null,
    }));
    const upcomingRuns = runs.filter((run) => now < getFinishTime(run));
    const pastRuns = runs.filter((run) => now >= getFinishTime(run)).reverse();
    return [
      { title: 'Kennels', data: kennelChats.sort((a, b) => a.title.localeCompare(b.title)) },
      { title: 'Now and next', data: upcomingRuns.map(buildRunChat) },
      { title: 'Past runs', data: pastRuns.map(buildRunChat) },
    ].filter((section) => section.data.length > 0);
  });
}
