import { z } from 'zod';
import { idSchema } from '../ids';
import { messageSchema } from './message';

/** `chats/{id}`: a summary that the server keeps for as long as the chat has a message. */
export const chatSchema = z.object({
  id: idSchema,
  kind: z.enum(['run', 'kennel', 'direct']),
  /** The run or the kennel of a group chat. */
  refId: idSchema.nullable(),
  /** The two users of a direct chat. A group's members follow from its run or kennel. */
  memberIds: z.array(idSchema),
  lastMessage: messageSchema,
});
export type Chat = z.infer<typeof chatSchema>;

export type ChatScope =
  | { kind: 'run' | 'kennel'; refId: string; memberIds: [] }
  | { kind: 'direct'; refId: null; memberIds: [string, string] };

// The security rules derive a chat's members from its id, so the first message needs no chat document.
export const getRunChatId = (runId: string): string => `run_${runId}`;
export const getKennelChatId = (kennelId: string): string => `kennel_${kennelId}`;

/** The ids are sorted, so two users share one chat whichever of them starts it. */
export function getDirectChatId(userId: string, otherUserId: string): string {
  return `direct_${[userId, otherUserId].sort().join('_')}`;
}

/** Returns null for a malformed `chatId`. */
export function parseChatId(chatId: string): ChatScope | null {
  if (!idSchema.safeParse(chatId).success) return null;
  const [kind, ...segments] = chatId.split('_');
  const [firstId, secondId] = segments;
  if (!firstId) return null;
  if (kind === 'run' || kind === 'kennel') return { kind, refId: segments.join('_'), memberIds: [] };
  if (kind !== 'direct' || segments.length !== 2 || !secondId || firstId >= secondId) return null;
  return { kind, refId: null, memberIds: [firstId, secondId] };
}

export function getOtherMemberId(memberIds: readonly string[], userId: string): string {
  return memberIds.find((memberId) => memberId !== userId) ?? userId;
}
