import { syncMarkLimit } from '@packhorn/backend/marks/mark-limit';
import { readTrailState } from '@packhorn/backend/trail/trail-state';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { createId } from '../../dev/seed/builders';
// Points the Admin SDK at the emulator.
import '../support/backend';

// A project without Functions, so that thousands of marks set off no triggers.
const db = getFirestore(initializeApp({ projectId: 'demo-mark-limit' }, 'mark-limit'));

test.each([
  [1_999, false],
  [2_000, true],
])('a run with %i marks has isAtMarkLimit %s', async (markCount, expected) => {
  const runId = createId('run');
  const batch = db.batch();
  for (let index = 0; index < markCount; index++) batch.set(db.doc(`runs/${runId}/marks/${index}`), {});
  await batch.commit();

  await syncMarkLimit(db, runId);
  expect((await readTrailState(db, runId)).isAtMarkLimit).toBe(expected);
});
