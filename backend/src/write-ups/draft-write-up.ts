import { MINUTE_MS } from '@packhorn/domain/constants';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import {
  EMPTY_DRAFT,
  MAX_DRAFTS_PER_RUN,
  WRITE_UP_MAX_LENGTH,
  writeUpDraftSchema,
} from '@packhorn/domain/write-ups/write-up';
import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../platform/api';
import { readDocument, readProfile, requireKennel } from '../platform/documents';
import type { DraftRequest, WriteUpDrafter } from './drafter';
import { readKennelSettings } from './kennel-settings';

/** Longer than the callable's timeout, so that only the reservation of a crashed request expires. */
const RESERVATION_DURATION_MS = 2 * MINUTE_MS;

async function buildDraftRequest(db: Firestore, run: Run, notes: string): Promise<DraftRequest> {
  const [kennel, settings, hares] = await Promise.all([
    requireKennel(db, run.kennelId),
    readKennelSettings(db, run.kennelId),
    Promise.all(run.hareIds.map((hareId) => readProfile(db, hareId))),
  ]);
  return {
    kennelName: kennel.name,
    houseStyle: settings.houseStyle,
    runTitle: formatRunTitle(run),
    date: getWallClock(run.startAt, run.tz).date,
    startName: run.startName,
    hareNames: hares.flatMap((hare) => hare?.hashName ?? []),
    notes,
  };
}

function reserveDraft(reference: DocumentReference, notes: string, now: number) {
  return reference.firestore.runTransaction(async (transaction) => {
    const stored = (await readDocument(reference, writeUpDraftSchema, transaction)) ?? EMPTY_DRAFT;
    const reservations = stored.reservations.filter(({ expiresAt }) => expiresAt > now);
    if (stored.draftCount + reservations.length >= MAX_DRAFTS_PER_RUN) {
      throw new HttpsError('resource-exhausted', `This run has had its ${MAX_DRAFTS_PER_RUN} drafts.`);
    }
    const reservation = { id: randomUUID(), expiresAt: now + RESERVATION_DURATION_MS };
    transaction.set(reference, { notes, reservations: [...reservations, reservation] }, { merge: true });
    return reservation;
  });
}

/** Returns an empty string on failure. */
async function requestDraft(drafter: WriteUpDrafter, request: DraftRequest): Promise<string> {
  try {
    return (await drafter.draftWriteUp(request)).trim().slice(0, WRITE_UP_MAX_LENGTH);
  } catch (error) {
    logger.error('WriteUpDrafter.draftWriteUp failed.', error);
    return '';
  }
}

export async function draftWriteUp(
  { db, drafter, now }: RequestContext,
  run: Run,
  notes: string,
): Promise<string> {
  if (!drafter)
    throw new HttpsError('failed-precondition', "Drafting isn't set up. Write it yourself below.");
  const request = await buildDraftRequest(db, run, notes);
  const reference = db.doc(`writeUpDrafts/${run.id}`);
  const reservation = await reserveDraft(reference, notes, now);
  const release = { reservations: FieldValue.arrayRemove(reservation) };

  const draft = await requestDraft(drafter, request);
  if (draft === '') {
    await reference.update(release);
    throw new HttpsError(
      'aborted',
      "Drafting failed, and wasn't counted. Try again, or write it yourself below.",
    );
  }
  await reference.update({ ...release, draft, draftCount: FieldValue.increment(1) });
  return draft;
}
