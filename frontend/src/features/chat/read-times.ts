import { z } from 'zod';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { createUserValue } from '@/platform/storage/user-value';

/** The timestamp of the newest message seen on this phone, by chat id. */
const getReadTimesStore = createUserValue('chat-read-times', z.record(z.string(), z.number()), {});

export function useReadTimes(): Record<string, number> {
  return useStoredValue(getReadTimesStore(useUserId()));
}

export function markChatRead(userId: string, chatId: string, readAt: number): void {
  const store = getReadTimesStore(userId);
  if (readAt > (store.get()[chatId] ?? 0)) store.set({ ...store.get(), [chatId]: readAt });
}
