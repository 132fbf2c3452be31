import { SECOND_MS, TRACK_CHUNK_DURATION_MS } from '@packhorn/domain/constants';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { watchChunks } from '@packhorn/domain/tracking/chunk-watcher';
import {
  encodePackView,
  getPackDocumentPath,
  LARGE_PACK_SIZE,
  PACK_DOCUMENT_INTERVAL_MS,
  type PackView,
} from '@packhorn/domain/tracking/pack-document';
import { filterPack } from '@packhorn/domain/tracking/pack-state';
import { countActiveRunners } from '@packhorn/domain/tracking/runner-status';
import type { Firestore } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseDocument } from '../platform/documents';
import { createChunkSource } from './chunk-source';
import { acquireLease, isLeaseAvailable, type PackLease } from './pack-lease';

export const PUBLISHER_TIMEOUT_SECONDS = 540;
/** Lower than `LARGE_PACK_SIZE`, so that a pack near the threshold does not switch back and forth. */
const MIN_ACTIVE_RUNNER_COUNT = 10;

/** Between these two times a viewer starts the successor. Without a viewer, publishing ends. */
const HAND_OVER_AFTER_MS = 460 * SECOND_MS;
const STOP_AFTER_MS = 520 * SECOND_MS;

interface RunState {
  /** Undefined until loaded, and null when the run is deleted. */
  run?: Run | null;
  view?: PackView;
  error?: unknown;
}

interface RunWatcher {
  readState(): Promise<RunState>;
  stop(): void;
}

function watchRun(db: Firestore, runId: string): RunWatcher {
  const state: RunState = {};
  const onError = (error: unknown) => (state.error = error);
  const source = createChunkSource(db, runId);
  const stopFunctions = [
    db
      .doc(`runs/${runId}`)
      .onSnapshot((snapshot) => (state.run = parseDocument(snapshot, runSchema)), onError),
    watchChunks({
      source,
      initialPack: new Map(),
      getNow: Date.now,
      onView(view, isComplete) {
        // Viewers remove the runners that a document omits, so the first one must be complete.
        if (isComplete || state.view) state.view = view;
      },
      onError,
    }),
  ];
  return {
    async readState() {
      await source.pollChanges();
      return state;
    },
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}

function needsPackDocument(run: Run, { pack }: PackView, now: number): boolean {
  return isTrackingOpen(run, now) && countActiveRunners(pack, now) >= MIN_ACTIVE_RUNNER_COUNT;
}

async function publishUntil(stopAt: number, lease: PackLease, watcher: RunWatcher): Promise<void> {
  while (Date.now() < stopAt) {
    await sleep(PACK_DOCUMENT_INTERVAL_MS - (Date.now() % PACK_DOCUMENT_INTERVAL_MS));
    const { run, view, error } = await watcher.readState();
    if (error) throw error;
    if (run === undefined || view === undefined) continue;
    if (run === null || !needsPackDocument(run, view, Date.now())) return;

    const pack = filterPack(view.pack, (userId) => !run.concealedHareIds.includes(userId));
    if (!(await lease.publish(encodePackView({ ...view, pack })))) return;
  }
}

/** Each active runner starts one chunk per `TRACK_CHUNK_DURATION_MS`. */
async function estimateActiveRunnerCount(db: Firestore, runId: string): Promise<number> {
  const recentChunks = db
    .doc(`runs/${runId}`)
    .collection('trackPoints')
    .where('startAt', '>', Date.now() - TRACK_CHUNK_DURATION_MS);
  return (await recentChunks.count().get()).data().count;
}

/** Publishes the pack document while the pack is large. Returns at once if it is small or already has a publisher. */
export async function publishLargePack(db: Firestore, runId: string): Promise<void> {
  const startTime = Date.now();
  const snapshot = await db.doc(getPackDocumentPath(runId)).get();
  if (!isLeaseAvailable(snapshot, startTime)) return;
  if ((await estimateActiveRunnerCount(db, runId)) < LARGE_PACK_SIZE) return;
  const lease = await acquireLease(snapshot, startTime + HAND_OVER_AFTER_MS);
  if (!lease) return;

  const watcher = watchRun(db, runId);
  try {
    await publishUntil(startTime + STOP_AFTER_MS, lease, watcher);
  } finally {
    watcher.stop();
    await lease.release();
  }
}
