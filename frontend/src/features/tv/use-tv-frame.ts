import { indexById } from '@packhorn/domain/collections';
import { removeConcealedPosition } from '@packhorn/domain/photos/photo';
import { buildRecordings } from '@packhorn/domain/replay/recording';
import { buildTimeline, getRunnersAt, type TrackedRunner } from '@packhorn/domain/replay/timeline';
import type { Run } from '@packhorn/domain/runs/run';
import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import { type PackMember, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { DEFAULT_TRAIL_STATE, getTrailAccess, type VisibleTrail } from '@packhorn/domain/trail/reveal';
import type { Firestore } from 'firebase/firestore';
import { useMemo } from 'react';
import type { MediaStore } from '@/platform/media/media-store';
import { addPhotoUrls } from '../photos/displayed-photo';
import { getPhotosSpec } from '../photos/photo-query';
import type { RunFrame } from '../share/RunMap';
import { getSymbolsSpec, getTrailStateSpec, listLineSpecs, listMarkSpecs } from '../trail/trail-queries';
import { useTvChunks, useTvClock, useTvDocument, useTvPack, useTvQueries } from './use-tv-sources';

const NO_ITEMS: never[] = [];

export interface TvSource {
  db: Firestore;
  run: Run;
  getNow: () => number;
  getMediaUrl: MediaStore['url'];
}

/** Always the pack's view of the trail, even when a hare opens the TV view, because the whole pub sees it. */
function useTvTrail({ db, run }: TvSource, now: number): VisibleTrail {
  const state = useTvDocument(
    db,
    useMemo(() => getTrailStateSpec(run.id), [run.id]),
  ).data;
  const access =
    state === undefined ? 'none' : getTrailAccess(run, (state ?? DEFAULT_TRAIL_STATE).revealMode, now);
  const specs = useMemo(
    () => ({
      marks: listMarkSpecs(run.id, access),
      lines: listLineSpecs(run.id, access),
      symbols: [getSymbolsSpec(run.kennelId)],
    }),
    [run.id, run.kennelId, access],
  );
  const marks = useTvQueries(db, specs.marks).data ?? NO_ITEMS;
  const lines = useTvQueries(db, specs.lines).data ?? NO_ITEMS;
  const symbols = useTvQueries(db, specs.symbols).data ?? NO_ITEMS;
  return useMemo(
    () => ({ marks: [...indexById(marks).values()], lines, symbols: addBuiltInSymbols(symbols) }),
    [marks, lines, symbols],
  );
}

/** Whole tracks come from the polled chunks, and current positions from the live pack. */
function useTvRunners({ db, run, getNow }: TvSource, members: PackMember[]): TrackedRunner[] {
  const livePack = useTvPack(db, run.id, getNow);
  const chunks = useTvChunks(db, run.id, getNow) ?? NO_ITEMS;
  const recordedById = useMemo(() => {
    const timelines = buildRecordings(run, members, chunks).map((recording) => buildTimeline(recording));
    return indexById(getRunnersAt(timelines, Infinity));
  }, [run, members, chunks]);

  return useMemo(
    () =>
      members.flatMap(({ userId, hashName }) => {
        const recorded = recordedById.get(userId);
        const state = livePack?.get(userId) ?? recorded;
        if (!state || run.concealedHareIds.includes(userId)) return [];
        return {
          ...state,
          hashName,
          isHare: run.hareIds.includes(userId),
          segments: recorded?.segments ?? [],
        };
      }),
    [run, members, recordedById, livePack],
  );
}

export function useTvFrame(source: TvSource): { frame: RunFrame; isConnected: boolean } {
  const { db, run, getNow, getMediaUrl } = source;
  const time = useTvClock(getNow);
  const specs = useMemo(
    () => ({
      members: [{ collection: `runs/${run.id}/packMembers`, schema: packMemberSchema }],
      photos: [getPhotosSpec(run.id)],
    }),
    [run.id],
  );
  const members = useTvQueries(db, specs.members);
  const storedPhotos = useTvQueries(db, specs.photos).data ?? NO_ITEMS;
  const photos = useMemo(
    () =>
      storedPhotos.map((photo) =>
        addPhotoUrls(removeConcealedPosition(photo, run.concealedHareIds), getMediaUrl),
      ),
    [storedPhotos, run.concealedHareIds, getMediaUrl],
  );
  const runners = useTvRunners(source, members.data ?? NO_ITEMS);
  const trail = useTvTrail(source, time);
  return { frame: { time, start: run.start, runners, trail, photos }, isConnected: !members.isStale };
}
