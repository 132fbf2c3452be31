import { type Message, MESSAGE_PAGE_SIZE, messageSchema } from '@packhorn/domain/chat/message';
import type { QuerySpec } from '@/platform/firebase/query-spec';

export function buildLatestPageQuery(chatId: string): QuerySpec<Message> {
  return {
    collection: `chats/${chatId}/messages`,
    schema: messageSchema,
    orderBy: [['at', 'desc']],
    limit: MESSAGE_PAGE_SIZE,
  };
}

export function buildOlderPageQuery(chatId: string, oldestMessage: Message): QuerySpec<Message> {
  return { ...buildLatestPageQuery(chatId), where: [['at', '<=', oldestMessage.at]] };
}
