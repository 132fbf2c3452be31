import { SECOND_MS } from '@packhorn/domain/constants';
import { type Mark, markSchema } from '@packhorn/domain/marks/mark';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { z } from 'zod';
import { reportError } from '@/platform/crash-reports';
import { fetchQuery } from '@/platform/firebase/query-spec';
import type { FixConsumer } from '@/platform/location/background-location';
import { isOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { createCacheEntry } from '@/platform/storage/cache';
import { getTrackedRunId } from '../tracking/use-tracked-run-id';
import { getHazardsSpec, getMarksCacheKey } from '../trail/trail-queries';
import { visitNearbyMarks } from './mark-visits';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

const uncheckedFixes: Fix[] = [];
let snapshot: { userId: string; runId: string; marks: Mark[]; expiresAt: number } | null = null;

const getMarksCache = (userId: string, runId: string) =>
  createCacheEntry(userId, getMarksCacheKey(runId), z.array(markSchema));

/** Replaces the hazards among the cached marks with the server's, and returns the result. */
async function refreshHazards(userId: string, runId: string): Promise<Mark[]> {
  const hazards = await fetchQuery(getServices().firebase.db, getHazardsSpec(runId));
  const cache = getMarksCache(userId, runId);
  const marks = [...(cache.read() ?? []).filter((mark) => mark.meaning !== 'hazard'), ...hazards];
  cache.write(marks);
  return marks;
}

async function checkFixes(userId: string, runId: string, fixes: Fix[]): Promise<void> {
  if (snapshot?.userId === userId && snapshot.runId === runId && Date.now() < snapshot.expiresAt) {
    return visitNearbyMarks(userId, runId, snapshot.marks, fixes);
  }
  const marks = getMarksCache(userId, runId).read() ?? [];
  const nextSnapshot = { userId, runId, marks, expiresAt: Date.now() + REFRESH_INTERVAL_MS };
  snapshot = nextSnapshot;
  // The warning must not wait for a slow network.
  await visitNearbyMarks(userId, runId, marks, fixes);
  if (isOnline()) nextSnapshot.marks = await refreshHazards(userId, runId);
}

/** Checks a tracking phone's fixes against the marks on disk, also when no screen is listening to them. */
export const hazardFixConsumer: FixConsumer = {
  isActive: () => getTrackedRunId() !== null,
  handleFixes(fixes) {
    uncheckedFixes.push(...fixes);
  },
  async syncInBackground() {
    const fixes = uncheckedFixes.splice(0);
    const { userId } = useSession.getState();
    const runId = getTrackedRunId();
    if (userId && runId) await checkFixes(userId, runId, fixes).catch(reportError);
  },
};
