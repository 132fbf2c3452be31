import { z } from 'zod';
import { idSchema } from '../ids';

export const MESSAGE_MAX_LENGTH = 2_000;
/** Opening a chat reads one page, and at most one profile for each message on it. */
export const MESSAGE_PAGE_SIZE = 25;

/** `chats/{chatId}/messages/{id}`. */
export const messageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  body: z.string(),
  at: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

/** `readAt` is the timestamp of the newest message that the user has seen in the chat. */
export function isUnread(message: Message, userId: string, readAt = 0): boolean {
  return message.userId !== userId && message.at > readAt;
}
