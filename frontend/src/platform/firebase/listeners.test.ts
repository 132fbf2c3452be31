import { deleteApp, initializeApp } from 'firebase/app';
import { deleteDoc, disableNetwork, doc, getFirestore, setDoc } from 'firebase/firestore';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { listenToQueries } from './listeners';

const SPEC = { collection: 'items', schema: z.object({ id: z.string(), value: z.number() }) };
const POLL_OPTIONS = { timeout: 30_000 };

let db, observer, stopListening;

const getLatestItems = () => observer.onCacheData.mock.lastCall?.[0];
const getLatestValues = () => getLatestItems()?.map(({ value }) => value);

// Without a network the SDK reports each write to its listeners, and its promise stays pending.
const writeValue = (id, value) => void setDoc(doc(db, 'items', id), { value });

beforeEach(async () => {
  db = getFirestore(initializeApp({ projectId: 'demo-listeners' }));
  await disableNetwork(db);
  observer = { onServerData: vi.fn(), onCacheData: vi.fn(), onError: vi.fn() };
  stopListening = listenToQueries(db, [SPEC], observer);
  writeValue('first', 1);
  writeValue('second', 2);
  await vi.waitUntil(() => getLatestItems()?.length === 2, POLL_OPTIONS);
});

afterEach(() => {
  stopListening();
  return deleteApp(db.app);
});

test('a changed document is parsed again', async () => {
  writeValue('second', 3);
  await expect.poll(getLatestValues, POLL_OPTIONS).toEqual([1, 3]);
});

test('an unchanged document is not parsed again', async () => {
  const [firstItem] = getLatestItems();
  void deleteDoc(doc(db, 'items', 'second'));
  await expect.poll(getLatestValues, POLL_OPTIONS).toEqual([1]);
  expect(getLatestItems()[0]).toBe(firstItem);
});

test('a document that becomes invalid is reported', async () => {
  writeValue('second', 'text');
  await expect.poll(() => observer.onError.mock.lastCall?.[0], POLL_OPTIONS).toBeInstanceOf(z.ZodError);
});
