import { getPriorRunsId, type PriorRuns, priorRunsSchema } from '@packhorn/domain/history/prior-runs';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import type { Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { requireOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useUserId } from '@/platform/session';

function getReference(kennelId: string, userId: string) {
  return doc(getServices().firebase.db, 'priorRuns', getPriorRunsId(kennelId, userId));
}

export function usePriorRuns(): Remote<PriorRuns[]> {
  const userId = useUserId();
  return useQuery(
    { collection: 'priorRuns', schema: priorRunsSchema, where: [['userId', '==', userId]] },
    { cacheKey: 'prior-runs' },
  );
}

export async function savePriorRuns(kennelId: string, userId: string, runCount: number): Promise<void> {
  requireOnline();
  await setDoc(getReference(kennelId, userId), { kennelId, userId, runCount });
}

export async function deletePriorRuns(kennelId: string, userId: string): Promise<void> {
  requireOnline();
  await deleteDoc(getReference(kennelId, userId));
}
