import { MINUTE_MS } from '../constants';
import type { PackView } from './pack-document';
import type { PackMember } from './pack-member';
import { applyChunks, filterPack, type PackState, TAIL_DURATION_MS } from './pack-state';
import type { TrackChunk } from './track-chunk';

/** A listener's result only grows, so it is replaced at this interval by one with a later cut-off. */
const WINDOW_RENEWAL_INTERVAL_MS = 2 * MINUTE_MS;

export interface ChunkChanges {
  changedChunks: TrackChunk[];
  removedChunks: TrackChunk[];
}

/** The queries of one run. The app implements them with the client SDK and the server with the Admin SDK. */
export interface ChunkSource {
  listenToTrackers(onTrackers: (trackers: PackMember[]) => void): () => void;
  listenToChunks(minEndAt: number, onChanges: (changes: ChunkChanges) => void): () => void;
  fetchLastChunk(userId: string): Promise<TrackChunk | undefined>;
}

interface ChunkWatcherOptions {
  source: ChunkSource;
  initialPack: PackState;
  getNow(): number;
  /** `isComplete` is false while the last positions of silent runners are being fetched. */
  onView(view: PackView, isComplete: boolean): void;
  onError(error: unknown): void;
}

/** Follows the pack through its recent chunks, and fetches the last chunk of each runner who has no recent one. */
export function watchChunks({
  source,
  initialPack,
  getNow,
  onView,
  onError,
}: ChunkWatcherOptions): () => void {
  let pack = initialPack;
  let hashNamesById: Map<string, string> | null = null;
  let minEndAt = 0;
  let isWindowLoaded = false;
  let pendingFetchCount = 0;
  let isStopped = false;
  const fetchedUserIds = new Set<string>();

  function isSilent(userId: string): boolean {
    const runner = pack.get(userId);
    return !runner || (runner.activity !== 'finished' && runner.position.t < minEndAt);
  }

  async function fetchLastChunks(userIds: string[]): Promise<void> {
    userIds.forEach((userId) => fetchedUserIds.add(userId));
    pendingFetchCount += 1;
    const chunks = await Promise.all(userIds.map((userId) => source.fetchLastChunk(userId)));
    pendingFetchCount -= 1;
    pack = applyChunks(
      pack,
      chunks.filter((chunk) => chunk !== undefined),
    );
    emitView();
  }

  function emitView(): void {
    const trackerNames = hashNamesById;
    if (isStopped || !trackerNames || !isWindowLoaded) return;
    const silentUserIds = [...trackerNames.keys()].filter(
      (userId) => !fetchedUserIds.has(userId) && isSilent(userId),
    );
    if (silentUserIds.length > 0) fetchLastChunks(silentUserIds).catch(onError);
    const view = {
      pack: filterPack(pack, (userId) => trackerNames.has(userId)),
      hashNamesById: trackerNames,
    };
    onView(view, pendingFetchCount === 0);
  }

  function handleChunkChanges({ changedChunks, removedChunks }: ChunkChanges): void {
    // A chunk leaves the result only when its owner's track is deleted or concealed.
    for (const chunk of removedChunks) pack = filterPack(pack, (userId) => userId !== chunk.userId);
    pack = applyChunks(pack, changedChunks);
    isWindowLoaded = true;
    emitView();
  }

  function listenToWindow(): () => void {
    minEndAt = getNow() - TAIL_DURATION_MS;
    isWindowLoaded = false;
    // Silent runners are fetched again, because a late upload can end before `minEndAt`.
    fetchedUserIds.clear();
    return source.listenToChunks(minEndAt, handleChunkChanges);
  }

  const stopTrackerListener = source.listenToTrackers((trackers) => {
    hashNamesById = new Map(trackers.map(({ userId, hashName }) => [userId, hashName]));
    emitView();
  });
  let stopChunkListener = listenToWindow();
  const renewalTimer = setInterval(() => {
    stopChunkListener();
    stopChunkListener = listenToWindow();
  }, WINDOW_RENEWAL_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(renewalTimer);
    stopTrackerListener();
    stopChunkListener();
  };
}
