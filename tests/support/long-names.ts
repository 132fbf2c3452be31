import { buildAttendance } from '../../dev/seed/attendance';
import { savePicture } from '../../dev/seed/pictures';
import { saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { buildMark } from '../../dev/seed/trail-builders';
import { getKennelChatId } from '../../domain/src/chat/chat';
import { DAY_MS, MINUTE_MS } from '../../domain/src/constants';
import { admin, factory } from './backend';
import { createProduct } from './officers';

export const LONG_NAMES = {
  kennel: 'The Llanfairpwllgwyngyllgogerychwyrndrobwll Full Moon Hash House Harriers',
  run: 'The Annual Red Dress Midsummer Shiggy Spectacular and General Meeting',
  officer: 'Sir Wanders-a-Lot of the Endless Detour',
  member: 'Donaudampfschifffahrtskapitänsmütze Jr',
  product: 'Commemorative long-sleeved technical shirt',
};

/** Gives `run` attendees, a track, a mark and a photo. */
function populateRun(run, officer, member) {
  const track = { userId: member.id, hashName: member.hashName, startAt: run.startAt };
  return Promise.all([
    ...[officer, member].flatMap(({ id }) => [
      factory.createRsvp(run.id, id),
      factory.saveDocument('attendance', buildAttendance(run, id)),
    ]),
    saveRecordedTrack(admin.db, run.id, { ...track, endAt: run.startAt + 3 * MINUTE_MS }),
    factory.saveDocument(`runs/${run.id}/marks`, buildMark({ userId: member.id, at: run.startAt })),
    savePicture(admin.db, run.id, { userId: member.id, caption: LONG_NAMES.run }),
  ]);
}

/** A kennel with a past, a live and a planned run, where every name is near its length limit. */
export async function createLongNamedKennel() {
  const kennel = await factory.createKennel({ name: LONG_NAMES.kennel });
  const [officer, member] = await Promise.all([
    factory.createMember(kennel.id, ['member', 'admin', 'songmeister'], { hashName: LONG_NAMES.officer }),
    factory.createMember(kennel.id, ['member'], { hashName: LONG_NAMES.member }),
    createProduct(kennel.id, { name: LONG_NAMES.product }),
  ]);
  const [pastRun, liveRun, plannedRun] = await Promise.all(
    [-7 * DAY_MS, -3 * MINUTE_MS, 7 * DAY_MS].map((offsetMs, index) =>
      factory.createRun({
        kennelId: kennel.id,
        title: LONG_NAMES.run,
        number: 12_345 + index,
        startAt: Date.now() + offsetMs,
        startName: 'The overflow car park behind the Old Slaughterhouse and Railway Tavern',
        hareIds: [officer.id],
      }),
    ),
  );
  await Promise.all([
    populateRun(pastRun, officer, member),
    populateRun(liveRun, officer, member),
    admin.db
      .collection(`chats/${getKennelChatId(kennel.id)}/messages`)
      .add({ userId: member.id, body: LONG_NAMES.run, at: Date.now() }),
  ]);
  return { kennel, officer, member, pastRun, liveRun, plannedRun };
}
