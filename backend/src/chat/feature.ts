import { onDocumentWritten } from 'firebase-functions/firestore';
import type { BackendFeature } from '../platform/feature';
import { updateChatSummary } from './update-chat-summary';

export const chatFeature: BackendFeature = {
  createFunctions: (getContext) => ({
    onMessageWritten: onDocumentWritten(
      { document: 'chats/{chatId}/messages/{messageId}', retry: true },
      (event) => updateChatSummary(getContext().db, event.params.chatId),
    ),
  }),
};
