import { getOrCreateLinkToken } from '../../backend/src/share/links';
import { buildRecordedChunks, saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { MINUTE_MS, RUN_MAX_DURATION_MS } from '../../domain/src/constants';
import { getLinkUrl } from '../../domain/src/share/link';
import { admin, environment, factory } from './backend';

/** A run that started ten minutes ago, in a kennel of its own. */
export async function createStartedRun(overrides = {}) {
  const kennel = await factory.createKennel();
  return factory.createRun({ kennelId: kennel.id, startAt: Date.now() - 10 * MINUTE_MS, ...overrides });
}

/** A new member who has been tracking for the last three minutes, unless `overrides` say otherwise. */
export async function createTrackedMember(run, hashName, overrides = {}) {
  const user = await factory.createMember(run.kennelId, ['member'], { hashName });
  const now = Date.now();
  const track = { userId: user.id, hashName, startAt: now - 3 * MINUTE_MS, endAt: now, ...overrides };
  await saveRecordedTrack(admin.db, run.id, track);
  return user;
}

export const createLinkToken = (run, kind) => getOrCreateLinkToken(admin.db, run.id, kind);

export async function createLinkUrl(run, kind) {
  return getLinkUrl(environment.urls.hosting, kind, await createLinkToken(run, kind));
}

/** A run that has finished without any write, so its hare's track is still private. */
export async function createTimedOutRun(hareId) {
  const startAt = Date.now() - RUN_MAX_DURATION_MS - 10 * MINUTE_MS;
  const run = await createStartedRun({ startAt, hareIds: [hareId], concealedHareIds: [hareId] });
  const packMember = { id: hareId, userId: hareId, hashName: 'Flour Power', hasTracked: true };
  await factory.saveDocument(`runs/${run.id}/packMembers`, packMember);
  const [chunk] = buildRecordedChunks({ userId: hareId, startAt, endAt: startAt + MINUTE_MS });
  await factory.saveDocument(`runs/${run.id}/privateTrackPoints`, chunk);
  return run;
}
