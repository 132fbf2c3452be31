import { getDirectChatId, getKennelChatId, getRunChatId } from '@packhorn/domain/chat/chat';
import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import { DAY_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { emailHistoryEndpoint } from '@packhorn/domain/history/history-export';
import { setSelfAttendanceEndpoint } from '@packhorn/domain/history/self-attendance';
import { claimKennelEndpoint } from '@packhorn/domain/kennels/claim';
import { createKennelEndpoint } from '@packhorn/domain/kennels/listing';
import { createReportEndpoint } from '@packhorn/domain/reports/report';
import { BUILT_IN_SONGS } from '@packhorn/domain/songs/built-in-songs';
import { leadSongEndpoint } from '@packhorn/domain/songs/song-state';
import { encodePackView, getPackDocumentPath } from '@packhorn/domain/tracking/pack-document';
import { buildUncoveredLine } from '@packhorn/domain/trail/uncovered-line';
import {
  draftWriteUpEndpoint,
  saveWriteUpEndpoint,
  sendWriteUpEndpoint,
} from '@packhorn/domain/write-ups/write-up';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createHttpMediaStore } from '@/platform/media/http-media-store';
import { buildKennel, DEFAULT_POSITION } from '../../dev/seed/builders';
import { buildCashPayment, buildCheckIn } from '../../dev/seed/check-in-builders';
import { buildMark, buildTrailLine } from '../../dev/seed/trail-builders';
import { admin, environment, factory } from './backend';
import { callAs, getClient } from './functions';
import { createJpeg } from './images';
import { buildLostAlert, buildRunner, getPositionFromStart } from './pack-builders';
import { buildChunk } from './tracks';

async function writeAs(user, collectionPath, { id, ...fields }) {
  await setDoc(doc((await getClient(user)).db, collectionPath, id), fields);
}

function uploadChunk(user, run) {
  const chunk = { ...buildChunk(user.id), uploadedAt: serverTimestamp() };
  return writeAs(user, `runs/${run.id}/privateTrackPoints`, chunk);
}

async function addPositions(user, run) {
  const userId = user.id;
  const line = buildTrailLine([[DEFAULT_POSITION, getPositionFromStart(0, 500)]], { userId });
  await uploadChunk(user, run);
  await writeAs(user, `runs/${run.id}/marks`, buildMark({ userId, official: true }));
  await writeAs(user, `runs/${run.id}/lostAlerts`, buildLostAlert(userId));
  await factory.saveDocument(`runs/${run.id}/trailLines`, line);
  await factory.saveDocument(
    `runs/${run.id}/uncoveredLines`,
    buildUncoveredLine(line, undefined, [{ startM: 0, endM: 100 }], Date.now()),
  );

  // A track that starts too far from a run stays private.
  const distantRun = await factory.createRun({
    kennelId: 'distant',
    startAt: run.startAt,
    start: { lat: 1, lng: 1 },
  });
  await uploadChunk(user, distantRun);

  const runners = encodePackView({
    pack: new Map([[userId, buildRunner(userId, DEFAULT_POSITION)]]),
    hashNamesById: new Map([[userId, user.hashName]]),
  });
  await admin.db.doc(getPackDocumentPath(run.id)).set({ runners, publishedAt: 1, leaseExpiresAt: 1 });
}

async function addPhoto(user, run) {
  const photoId = randomUUID();
  const mediaStore = createHttpMediaStore(environment.urls.hosting, (await getClient(user)).auth);
  const key = await mediaStore.put({ runId: run.id, photoId, bytes: await createJpeg() });
  const photo = {
    id: photoId,
    userId: user.id,
    key,
    ...DEFAULT_POSITION,
    caption: 'Mud',
    takenAt: run.startAt,
    postedAt: Date.now(),
  };
  await writeAs(user, `runs/${run.id}/photos`, photo);
}

async function addClubActivity(user, run, friend) {
  const { id: runId, kennelId } = run;
  const userId = user.id;
  for (const chatId of [getKennelChatId(kennelId), getRunChatId(runId), getDirectChatId(userId, friend.id)]) {
    await writeAs(user, `chats/${chatId}/messages`, {
      id: randomUUID(),
      userId,
      body: 'On on',
      at: Date.now(),
    });
  }
  await writeAs(user, 'rsvps', {
    id: `${runId}_${userId}`,
    runId,
    userId,
    state: 'going',
    updatedAt: Date.now(),
  });
  await writeAs(user, 'priorRuns', { id: `${kennelId}_${userId}`, kennelId, userId, runCount: 9 });
  await callAs(user, leadSongEndpoint, { runId, songId: BUILT_IN_SONGS[0].id });
  await callAs(user, emailHistoryEndpoint, null);

  const otherKennel = await factory.createKennel({ isClaimed: false });
  const pastRun = await factory.createRun({ kennelId: otherKennel.id, startAt: Date.now() - DAY_MS });
  await callAs(user, setSelfAttendanceEndpoint, { runId: pastRun.id, hasAttended: true });
  await callAs(user, claimKennelEndpoint, { kennelId: otherKennel.id, message: 'I run it.' });
  await callAs(user, createReportEndpoint, {
    target: { kind: 'listing', kennelId: otherKennel.id },
    reason: 'Moved',
  });
  await factory.saveDocument('runNotices', { id: `${runId}_${userId}`, runId, userId });
}

async function addOfficerActivity(user, run, friend) {
  const runId = run.id;
  const checkIn = buildCheckIn(user.id);
  const operations = [
    checkIn,
    buildCashPayment(checkIn),
    buildCheckIn(user.id, checkIn.at + 1),
    buildCheckIn(friend.id),
  ];
  await callAs(user, syncCheckInsEndpoint, { runId, operations });
  await factory.saveDocument('kennelSettings', { id: run.kennelId, mailingList: [user.email, friend.email] });
  const text = await callAs(user, draftWriteUpEndpoint, { runId, notes: 'It rained.' });
  await callAs(user, saveWriteUpEndpoint, { runId, text });
  await callAs(user, sendWriteUpEndpoint, { runId });
}

/** A user who has used every feature, as the sole admin of a kennel and the hare of its live run. */
export async function createFullyUsedAccount() {
  const user = await factory.createUser({ hashName: `Hare ${randomUUID().slice(0, 8)}` });
  const kennelId = randomUUID();
  await callAs(user, createKennelEndpoint, { kennelId, listing: buildKennel({ contact: user.email }) });
  const friend = await factory.createMember(kennelId);
  const run = await factory.createRun({ kennelId, startAt: Date.now() - MINUTE_MS, hareIds: [user.id] });
  await writeAs(friend, `chats/${getKennelChatId(kennelId)}/messages`, {
    id: 'welcome',
    userId: friend.id,
    body: 'Welcome',
    at: run.startAt,
  });

  await addPositions(user, run);
  await addPhoto(user, run);
  await addClubActivity(user, run, friend);
  await addOfficerActivity(user, run, friend);
  return { user, friend, run };
}
