import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { type Photo, photoSchema } from '@packhorn/domain/photos/photo';
import type { Recording } from '@packhorn/domain/replay/recording';
import { buildTimelineUntil, getRunnersAt } from '@packhorn/domain/replay/timeline';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { SHARE_DELAY_MS } from '@packhorn/domain/share/following';
import { type SharedRun, sharedRunSchema } from '@packhorn/domain/share/shared-run';
import { encodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import type { Firestore } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';
import { readDocument, readQuery } from '../platform/documents';
import { readVisibleTrail } from '../trail/read-visible-trail';

const ALIAS_LENGTH = 12;

function listSharedRunners(runId: string, recordings: Recording[], cutoffAt: number): SharedRun['runners'] {
  const timelines = recordings.map((recording) => buildTimelineUntil(recording, cutoffAt));
  return getRunnersAt(timelines, cutoffAt).map((runner) => ({
    ...runner,
    id: hash('sha256', `${runId}/${runner.id}`).slice(0, ALIAS_LENGTH),
    distanceM: Math.round(runner.distanceM),
    segments: runner.segments.map((segment) => encodeTrackPoints(segment)),
  }));
}

async function readSharedPhotos(db: Firestore, run: Run, cutoffAt: number): Promise<Photo[]> {
  const query = db
    .doc(`runs/${run.id}`)
    .collection('photos')
    .where('postedAt', '<=', cutoffAt)
    .orderBy('postedAt', 'desc');
  const photos = await readQuery(query, photoSchema);
  return photos.filter(({ userId }) => !run.concealedHareIds.includes(userId));
}

/** The run as it was `SHARE_DELAY_MS` before `now`. */
export async function buildSharedRun(
  db: Firestore,
  run: Run,
  recordings: Recording[],
  now: number,
): Promise<SharedRun> {
  const cutoffAt = now - SHARE_DELAY_MS;
  const [kennel, trail, photos] = await Promise.all([
    readDocument(db.doc(`kennels/${run.kennelId}`), kennelSchema),
    readVisibleTrail(db, run, cutoffAt),
    readSharedPhotos(db, run, cutoffAt),
  ]);
  return sharedRunSchema.parse({
    status: 'open',
    title: formatRunTitle(run),
    start: run.start,
    kennelName: kennel?.name ?? '',
    cutoffAt,
    isFinished: cutoffAt >= getFinishTime(run),
    runners: listSharedRunners(run.id, recordings, cutoffAt),
    trail,
    photos,
  } satisfies SharedRun);
}
