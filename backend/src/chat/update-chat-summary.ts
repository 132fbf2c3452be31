import { chatSchema, parseChatId } from '@packhorn/domain/chat/chat';
import { messageSchema } from '@packhorn/domain/chat/message';
import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { readDocument, readQuery } from '../platform/documents';

/** Recomputes the chat document from the newest message, so repeated and reordered events are harmless. */
export async function updateChatSummary(db: Firestore, chatId: string): Promise<void> {
  const scope = parseChatId(chatId);
  if (!scope) return;
  const chatReference = db.doc(`chats/${chatId}`);
  await db.runTransaction(async (transaction) => {
    const chat = await readDocument(chatReference, chatSchema, transaction);
    const [lastMessage] = await readQuery(
      chatReference.collection('messages').orderBy('at', 'desc').limit(1),
      messageSchema,
      transaction,
    );
    if (isDeepStrictEqual(chat?.lastMessage, lastMessage)) return;
    if (lastMessage) transaction.set(chatReference, { ...scope, lastMessage });
    else transaction.delete(chatReference);
  });
}
