import { updateChatSummary } from '@packhorn/backend/chat/update-chat-summary';
import { requireRun } from '@packhorn/backend/platform/documents';
import { getDirectChatId, getKennelChatId, getRunChatId } from '@packhorn/domain/chat/chat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { getPriorRunsId } from '@packhorn/domain/history/prior-runs';
import type { Run } from '@packhorn/domain/runs/run';
import { getTimestamp, getWallClock } from '@packhorn/domain/time/zoned-time';
import { DEMO_FINISHED_RUN_IDS, DEMO_KENNEL_ID, DEMO_LIVE_RUN_ID, DEMO_LOGINS } from '../../demo';
import { buildAttendance } from '../attendance';
import { getRoutePosition } from '../../route';
import type { SeedContext } from '../seed-demo';

type DemoMessage = [userId: string, ageMinutes: number, body: string];

const MESSAGES_BY_CHAT_ID: Record<string, DemoMessage[]> = {
  [getKennelChatId(DEMO_KENNEL_ID)]: [
    ['admin', 2_900, 'We still need a hare for the Mystery Trail. First-timers get a co-hare and the flour.'],
    ['simulated2', 2_890, 'I can do it if somebody brings the drink stop.'],
    ['hasher', 2_885, "I'll bring it. Whether I find it is another matter."],
    ['cashier', 190, 'The new shirts are in. Find me at check-in.'],
    ['songmeister', 180, 'And learn The Elk Song. It has one verse, so no excuses.'],
  ],
  [getRunChatId(DEMO_LIVE_RUN_ID)]: [
    ['hare', 55, 'Trail is laid. Flat and dry, as always.'],
    ['simulated0', 52, 'Spare socks it is, then.'],
    ['simulated8', 12, "Tram's stuck. Mark the checks for me!"],
  ],
  [getDirectChatId('hasher', 'hare')]: [
    ['hasher', 1_500, 'Any hints for tomorrow?'],
    ['hare', 1_495, 'Follow the flour this time.'],
  ],
  [getDirectChatId('admin', 'cashier')]: [['cashier', 300, 'I have the float. Can you bring the cups?']],
};

const KENNEL_SONG = {
  id: 'demo-song',
  kennelId: DEMO_KENNEL_ID,
  title: 'The Elk Song',
  lyrics:
    "Has anybody seen our elk?\nHe's tall and brown and shy.\nWe've chased him round the park for years\nAnd no one here knows why!",
};

const EARLIER_RUN_COUNT = 50;
const TITLE_PREFIXES = ['Muddy', 'Moonlit', 'Uphill', 'Backwards', 'Windswept', 'Cinnamon Bun', 'Birthday'];
const TITLE_SUFFIXES = ['Scramble', 'Shuffle', 'Dash', 'Detour', 'Stampede', 'Wander', 'Trot', 'Loop'];
/** A login attends a run where this sequence, offset for each login, has a 1. */
const ATTENDANCE_PATTERN = '11101100111110100110001';

async function seedChats({ db, now }: SeedContext): Promise<void> {
  for (const [chatId, messages] of Object.entries(MESSAGES_BY_CHAT_ID)) {
    const batch = db.batch();
    for (const [userId, ageMinutes, body] of messages) {
      batch.create(db.collection(`chats/${chatId}/messages`).doc(), {
        userId,
        body,
        at: now - ageMinutes * MINUTE_MS,
      });
    }
    await batch.commit();
    await updateChatSummary(db, chatId);
  }
}

/** The run `weekCount` weeks before `laterRun`. */
function buildEarlierRun(laterRun: Run, weekCount: number, { route }: SeedContext): Run {
  const { tz } = laterRun;
  const { date } = getWallClock(laterRun.startAt - weekCount * 7 * DAY_MS, tz);
  const startAt = getTimestamp({ date, time: getWallClock(laterRun.startAt, tz).time }, tz);
  return {
    ...laterRun,
    id: `demo-earlier-${weekCount}`,
    number: laterRun.number && laterRun.number - weekCount,
    title: [TITLE_PREFIXES, TITLE_SUFFIXES].map((words) => words[weekCount % words.length]).join(' '),
    start: getRoutePosition(route, weekCount * 97),
    hareIds: [DEMO_LOGINS[weekCount % 12]?.id ?? `simulated${weekCount % 12}`],
    concealedHareIds: [],
    startAt,
    startedAt: null,
    finishedAt: startAt + HOUR_MS,
  };
}

async function seedHistory(context: SeedContext): Promise<void> {
  const { db } = context;
  const latestRun = await requireRun(db, DEMO_FINISHED_RUN_IDS[0]);
  const oldestRun = await requireRun(db, DEMO_FINISHED_RUN_IDS[2]);
  const batch = db.batch();
  const addDocument = (collection: string, { id, ...fields }: { id: string }) =>
    batch.set(db.doc(`${collection}/${id}`), fields);

  for (let weekCount = 1; weekCount <= EARLIER_RUN_COUNT; weekCount++) {
    const run = buildEarlierRun(oldestRun, weekCount, context);
    const attendees = DEMO_LOGINS.filter(
      (_, index) => ATTENDANCE_PATTERN[(weekCount + index * 5) % ATTENDANCE_PATTERN.length] === '1',
    );
    addDocument('runs', run);
    attendees.forEach(({ id }) => addDocument('attendance', buildAttendance(run, id)));
  }
  // The other recent runs are left for trying "I was there".
  DEMO_LOGINS.forEach(({ id }) => addDocument('attendance', buildAttendance(latestRun, id)));
  await batch.commit();
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  await Promise.all([
    seedChats(context),
    context.factory.createRsvp(DEMO_LIVE_RUN_ID, 'hasher'),
    seedHistory(context),
    context.factory.saveDocument('songs', KENNEL_SONG),
    context.factory.saveDocument('priorRuns', {
      id: getPriorRunsId(DEMO_KENNEL_ID, 'hasher'),
      kennelId: DEMO_KENNEL_ID,
      userId: 'hasher',
      runCount: 118,
    }),
  ]);
}
