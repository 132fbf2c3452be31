import { z } from 'zod';
import { useUserId } from '@/platform/session';
import { createStoredValue, type StoredValue, useStoredValue } from '@/platform/storage/stored-value';

/** The timestamp of the newest message seen on this phone, by chat id. */
const readTimesSchema = z.record(z.string(), z.number());
type ReadTimes = z.infer<typeof readTimesSchema>;

const storesByUserId = new Map<string, StoredValue<ReadTimes>>();

function getReadTimesStore(userId: string): StoredValue<ReadTimes> {
  const store =
    storesByUserId.get(userId) ?? createStoredValue(`${userId}.chat-read-times`, readTimesSchema, {});
  storesByUserId.set(userId, store);
  return store;
}

export function useReadTimes(): ReadTimes {
  return useStoredValue(getReadTimesStore(useUserId()));
}

export function markChatRead(userId: string, chatId: string, readAt: number): void {
  const store = getReadTimesStore(userId);
  if (readAt > (store.get()[chatId] ?? 0)) store.set({ ...store.get(), [chatId]: readAt });
}
