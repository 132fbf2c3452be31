import { type Message, messageSchema } from '@packhorn/domain/chat/message';
import { randomUUID } from 'expo-crypto';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { getNow } from '@/platform/clock';
import { getLaneSender } from '@/platform/outbox/outbox';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

const messageChangeSchema = z.object({
  operation: z.enum(['send', 'delete']),
  chatId: z.string(),
  message: messageSchema,
});

export const messageLane: OutboxLane<z.infer<typeof messageChangeSchema>> = {
  name: 'messages',
  schema: messageChangeSchema,
  batchSize: 1,
  describe: ({ operation, message }) =>
    `${operation === 'send' ? 'Your message' : 'Deleting your message'}: ${message.body}`,
  async send({ db }, changes) {
    for (const { operation, chatId, message } of changes) {
      const reference = doc(db, 'chats', chatId, 'messages', message.id);
      if (operation === 'delete') await deleteDoc(reference);
      // The timestamp is taken now, so that a delayed message arrives at the end of the chat, and unread.
      else await setDoc(reference, { userId: message.userId, body: message.body, at: getNow() });
    }
  },
};

export function sendMessage(chatId: string, userId: string, body: string): void {
  const message = { id: randomUUID(), userId, body, at: getNow() };
  getLaneSender(messageLane, userId).enqueue(message.id, { operation: 'send', chatId, message });
}

/** Also withdraws an unsent message, because the deletion supersedes it in the outbox. */
export function deleteMessage(chatId: string, message: Message): void {
  getLaneSender(messageLane, message.userId).enqueue(message.id, { operation: 'delete', chatId, message });
}
