import type { Message } from '@packhorn/domain/chat/message';
import { getLaneSender, useLaneSnapshot } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { useBlockedUserIds } from '../account/user-settings';
import { messageLane } from './message-lane';

export type VisibleMessage =
  | { status: 'sent' | 'pending'; message: Message }
  | { status: 'refused'; message: Message; retry: () => void; discard: () => void };

/** Merges the chat's outbox into `storedMessages` and leaves out blocked users' messages. Newest first. */
export function useVisibleMessages(chatId: string, storedMessages: Message[]): VisibleMessage[] {
  const sender = getLaneSender(messageLane, useUserId());
  const blockedUserIds = useBlockedUserIds();
  const outbox = useLaneSnapshot(messageLane);
  const pendingChanges = outbox.pending.filter((change) => change.chatId === chatId);
  const refusedEntries = outbox.refused.filter(
    ({ payload: { payload: change } }) => change.chatId === chatId && change.operation === 'send',
  );
  const outboxIds = new Set([
    ...pendingChanges.map(({ message }) => message.id),
    ...refusedEntries.map(({ key }) => key),
  ]);

  const pending = pendingChanges
    .filter(({ operation }) => operation === 'send')
    .map(({ message }): VisibleMessage => ({ status: 'pending', message }))
    .reverse();
  const refused = refusedEntries.map((entry): VisibleMessage => ({
    status: 'refused',
    message: entry.payload.payload.message,
    retry: () => sender.retryRefused(entry),
    discard: () => sender.discardRefused(entry),
  }));
  const sent = storedMessages
    .filter(({ id, userId }) => !outboxIds.has(id) && !blockedUserIds.includes(userId))
    .map((message): VisibleMessage => ({ status: 'sent', message }));
  return [...pending, ...[...refused, ...sent].sort((a, b) => b.message.at - a.message.at)];
}
