import { z } from 'zod';
import { keychain } from '../../../testing/fakes/expo-secure-store';
import { clearUserCache, createCacheEntry } from './cache';
import { files } from './files';
import { secureStorage } from './secure-storage';
import { createStoredValue } from './stored-value';

describe('secureStorage', () => {
  const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
  const LONG_VALUE = `x${'🐇'.repeat(3_000)}`;

  beforeEach(() => {
    keychain.items.clear();
    keychain.isLocked = false;
  });

  test('stores a long value under a Firebase key', async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  test('is readable while the phone is locked', async () => {
    await secureStorage.setItem(FIREBASE_KEY, 'token');
    keychain.isLocked = true;
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('token');
  });

  test('leaves no part behind after a replacement and a removal', async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
    await secureStorage.setItem(FIREBASE_KEY, 'short');
    await secureStorage.removeItem(FIREBASE_KEY);
    expect(keychain.items.size).toBe(0);
  });
});

describe('createStoredValue', () => {
  const openValue = () => createStoredValue('count', z.number(), 0);

  test('opens a version 1 file', () => {
    files.write('count.json', '{"version":1,"value":7}');
    expect(openValue().get()).toBe(7);
  });

  test('keeps the previous value when a write is torn', () => {
    openValue().set(3);
    files.write('count.json', '{"version":1,"val');
    expect(openValue().get()).toBe(3);
  });
});

test("clearing a user's cache keeps their outbox", () => {
  createCacheEntry('ann', 'runs', z.number()).write(1);
  files.append('ann.outbox.points.jsonl', 'record');
  clearUserCache('ann');
  expect(files.list().filter((name) => name.startsWith('ann.'))).toEqual(['ann.outbox.points.jsonl']);
});
