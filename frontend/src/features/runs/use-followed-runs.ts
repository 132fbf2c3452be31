import type { Run } from '@packhorn/domain/runs/run';
import { chainRemote, type Remote } from '@/platform/firebase/remote';
import { useFollowedKennelIds } from '../memberships/use-memberships';
import { useUpcomingRuns } from './use-runs';

export function useFollowedRuns(): Remote<Run[]> {
  const kennelIds = useFollowedKennelIds();
  return chainRemote(kennelIds, useUpcomingRuns(kennelIds.data, 'followed-runs'));
}
