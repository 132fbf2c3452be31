import type { Message } from '@packhorn/domain/chat/message';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { messageLane } from './message-lane';

/** The newest message in the outbox for each chat id. */
export function usePendingMessages(): Map<string, Message> {
  const sends = usePendingPayloads(messageLane).filter(({ operation }) => operation === 'send');
  return new Map(sends.map(({ chatId, message }) => [chatId, message]));
}
