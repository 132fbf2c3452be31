import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { buildRules } from '../../backend/scripts/firestore-config';
import { buildKennel, buildRun, createId } from '../../dev/seed/builders';
import { getEnvironment } from '../../dev/servers/environment';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

const ROLES_BY_USER_ID = {
  member: ['member'],
  cashier: ['cashier'],
  songmeister: ['songmeister'],
  admin: ['admin'],
  follower: [],
};

let testEnvironment;
const databases = new Map();

/** Writes documents, keyed by path, with the rules off. Fields merge into an existing document. */
export function seedDocuments(documentsByPath) {
  return testEnvironment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = db.batch();
    for (const [path, { id, ...fields }] of Object.entries(documentsByPath))
      batch.set(db.doc(path), fields, { merge: true });
    await batch.commit();
  });
}

/** Firestore as `userId` sees it, or as a signed-out visitor does for null. */
export function getDatabase(userId, claims = {}) {
  const key = JSON.stringify([userId, claims]);
  if (!databases.has(key)) {
    const context = userId
      ? testEnvironment.authenticatedContext(userId, claims)
      : testEnvironment.unauthenticatedContext();
    databases.set(key, context.firestore());
  }
  return databases.get(key);
}

/**
 * Gives each test the real rules and a fresh database with kennel `kennel` and its live run `run`, hared by `hare`.
 * The users `member`, `cashier`, `songmeister`, `admin`, `follower` and `barred` have memberships; `stranger` has none.
 */
export function setUpRulesTests() {
  beforeAll(async () => {
    setLogLevel('silent');
    const { host, ports } = getEnvironment('test');
    testEnvironment = await initializeTestEnvironment({
      projectId: createId('demo-rules-'),
      firestore: { host, port: ports.firestore, rules: buildRules() },
    });
  });

  beforeEach(async () => {
    await testEnvironment.clearFirestore();
    const memberships = Object.entries(ROLES_BY_USER_ID).map(([userId, roles]) => [
      `memberships/kennel_${userId}`,
      { kennelId: 'kennel', userId, following: true, roles },
    ]);
    await seedDocuments({
      'kennels/kennel': buildKennel(),
      'runs/run': buildRun({ kennelId: 'kennel', startAt: Date.now() - 600_000, hareIds: ['hare'] }),
      'memberships/kennel_barred': {
        kennelId: 'kennel',
        userId: 'barred',
        following: true,
        roles: ['member'],
        isBarred: true,
      },
      ...Object.fromEntries(memberships),
    });
  });

  afterAll(() => testEnvironment.cleanup());
}
