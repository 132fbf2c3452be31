import { createId } from '../../dev/seed/builders';
import { admin, factory } from './backend';

/** A new kennel with one admin, one member and one run. */
export async function createManagedRun(runOverrides = {}) {
  const kennel = await factory.createKennel();
  const [run, officer, member] = await Promise.all([
    factory.createRun({ kennelId: kennel.id, ...runOverrides }),
    factory.createMember(kennel.id, ['member', 'admin']),
    factory.createMember(kennel.id),
  ]);
  return { kennel, run, officer, member };
}

export function createProduct(kennelId, overrides = {}) {
  const defaults = { name: 'Shirt', kind: 'merch', priceMinor: 1_200, currency: 'GBP', isActive: true };
  return factory.saveDocument('products', { id: createId('product'), kennelId, ...defaults, ...overrides });
}

/** Returns the list's addresses, which no other test uses. */
export async function createMailingList(kennelId, addressCount) {
  const mailingList = Array.from({ length: addressCount }, () => `${createId('reader')}@packhorn.test`);
  await factory.saveDocument('kennelSettings', { id: kennelId, mailingList });
  return mailingList;
}

export async function listRunDocuments(collection, runId) {
  const { docs } = await admin.db.collection(collection).where('runId', '==', runId).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() })).sort((a, b) => a.at - b.at);
}

export async function readFields(path) {
  return (await admin.db.doc(path).get()).data();
}

/** Runs a feature's handler in this process, for a test that needs other services than the dev entry's. */
export function callWithServices(services, user, feature, endpoint, input) {
  const caller = { userId: user.id, email: user.email, isEmailVerified: true };
  const handler = feature.handlers.find(({ name }) => name === endpoint.name);
  return handler.handle(input, { ...admin, ...services, caller, now: Date.now() });
}

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
