import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { applyRunDetails, buildNewRun, type RunDetails } from '@packhorn/domain/officers/run-editor';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { RequestContext } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readDocument, readMembership, readProfile, requireKennel, requireRun } from '../platform/documents';
import { findTimeZone } from '../platform/time-zone';
import { readConcealedHareIds } from '../trail/trail-state';
import { announceRunChange } from './announce-run-change';
import { requireManagedRun } from './require-managed-run';

function locateRun({ start }: RunDetails, kennel: Kennel) {
  return start ? { position: start, tz: findTimeZone(start) } : { position: kennel, tz: kennel.tz };
}

async function requireEligibleHares(db: Firestore, kennelId: string, hareIds: string[]): Promise<void> {
  await Promise.all(
    hareIds.map(async (hareId) => {
      const [profile, membership] = await Promise.all([
        readProfile(db, hareId),
        readMembership(db, kennelId, hareId),
      ]);
      if (!profile) throw new HttpsError('not-found', 'One of the hares no longer has an account.');
      if (membership?.isBarred) {
        throw new HttpsError(
          'failed-precondition',
          `${profile.hashName} is barred, so they can't be a hare.`,
        );
      }
    }),
  );
}

/** Applies `update` in a transaction, because tracking and the hares' trail also write the run. */
export async function changeRun(
  context: RequestContext,
  runId: string,
  update: (run: Run) => Run,
): Promise<void> {
  const { db } = context;
  const change = await db.runTransaction(async (transaction) => {
    const before = await requireRun(db, runId, transaction);
    const after = update(before);
    const { id, ...fields } = after;
    const concealedHareIds = await readConcealedHareIds(db, id, after.hareIds, transaction);
    transaction.update(db.doc(`runs/${id}`), { ...fields, concealedHareIds });
    return { before, after };
  });
  await announceRunChange(context, change.before, change.after);
}

export async function updateRun(context: RequestContext, runId: string, details: RunDetails): Promise<void> {
  const { kennelId, hareIds } = await requireManagedRun(context, runId, 'admin');
  const addedHareIds = details.hareIds.filter((hareId) => !hareIds.includes(hareId));
  await requireEligibleHares(context.db, kennelId, addedHareIds);
  const location = locateRun(details, await requireKennel(context.db, kennelId));
  await changeRun(context, runId, (run) => applyRunDetails(run, details, location));
}

export async function createRun(
  context: RequestContext,
  { runId, kennelId, details }: { runId: string; kennelId: string; details: RunDetails },
): Promise<void> {
  const { db, now } = context;
  await requireRole(context, kennelId, 'admin');
  const isRetry = (await readDocument(db.doc(`runs/${runId}`), runSchema)) !== null;
  if (isRetry) return updateRun(context, runId, details);

  await requireEligibleHares(db, kennelId, details.hareIds);
  const kennel = await requireKennel(db, kennelId);
  const identity = { id: runId, kennelId, currency: kennel.currency, createdAt: now };
  const { id, ...fields } = buildNewRun(identity, details, locateRun(details, kennel));
  await db.doc(`runs/${id}`).create(fields);
}
