import { listSearchPrefixes } from '@packhorn/domain/chat/hasher-search';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { getMembershipId, type Role } from '@packhorn/domain/kennels/membership';
import { getRsvpId } from '@packhorn/domain/runs/rsvp';
import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import type { Profile } from '@packhorn/domain/users/user';
import { getTestEmail, TEST_PASSWORD } from '../demo';
import type { AdminClient } from '../servers/clients';
import { buildKennel, buildRun, createId } from './builders';

export type Factory = ReturnType<typeof createFactory>;

/** Writes valid documents directly, for the demo, the tests and the benchmarks. */
export function createFactory({ db, auth }: AdminClient) {
  async function saveDocument<T extends { id: string }>(collection: string, document: T): Promise<T> {
    const { id, ...fields } = document;
    await db.collection(collection).doc(id).set(fields);
    return document;
  }

  async function createUser(overrides: Partial<Profile> = {}): Promise<Profile & { email: string }> {
    const id = overrides.id ?? createId('user');
    const email = getTestEmail(id);
    const hashName = overrides.hashName ?? `Just ${id}`;
    const profile = {
      id,
      hashName,
      searchName: normalizeSearchText(hashName),
      searchPrefixes: listSearchPrefixes(hashName),
      homeKennelId: null,
      createdAt: Date.now(),
      ...overrides,
    };
    await Promise.all([
      auth.createUser({ uid: id, email, password: TEST_PASSWORD, emailVerified: true }),
      saveDocument('users', profile),
      saveDocument('userSettings', { id, authSubject: id, email, distanceUnit: 'km', blockedUserIds: [] }),
    ]);
    return { ...profile, email };
  }

  const createMembership = (kennelId: string, userId: string, roles: Role[]) =>
    saveDocument('memberships', {
      id: getMembershipId(kennelId, userId),
      kennelId,
      userId,
      following: true,
      roles,
      isBarred: false,
    });

  return {
    saveDocument,
    createUser,
    createMembership,
    createKennel: (overrides?: Partial<Kennel>) => saveDocument('kennels', buildKennel(overrides)),
    createRun: (overrides: Parameters<typeof buildRun>[0]) => saveDocument('runs', buildRun(overrides)),
    createRsvp: (runId: string, userId: string) =>
      saveDocument('rsvps', {
        id: getRsvpId(runId, userId),
        runId,
        userId,
        state: 'going',
        updatedAt: Date.now(),
      }),

    /** A new user who follows the kennel and holds `roles` in it. */
    async createMember(kennelId: string, roles: Role[] = ['member'], overrides?: Partial<Profile>) {
      const user = await createUser({ homeKennelId: kennelId, ...overrides });
      await createMembership(kennelId, user.id, roles);
      return user;
    },
  };
}
