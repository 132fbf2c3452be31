import { getOrCreateLinkToken } from '../../backend/src/share/links';
import { saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { MINUTE_MS } from '../../domain/src/constants';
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
