import { type Message, MESSAGE_PAGE_SIZE } from './message';

/** The loaded part of a chat: contiguous messages, newest first. */
export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
}

export const EMPTY_MESSAGE_WINDOW: MessageWindow = { messages: [], hasOlder: false };

/** Keeps the older messages that connect to `latestPage`, and drops them if a gap could lie between. */
export function applyLatestPage(window: MessageWindow, latestPage: Message[]): MessageWindow {
  if (latestPage.length < MESSAGE_PAGE_SIZE) return { messages: latestPage, hasOlder: false };
  const boundaryIndex = window.messages.findIndex(({ id }) => id === latestPage.at(-1)?.id);
  if (boundaryIndex === -1) return { messages: latestPage, hasOlder: true };
  const olderMessages = excludeMessages(window.messages.slice(boundaryIndex), latestPage);
  return { ...window, messages: [...latestPage, ...olderMessages] };
}

/** `olderPage` overlaps the window, so that messages with equal timestamps are not skipped. */
export function appendOlderPage(window: MessageWindow, olderPage: Message[]): MessageWindow {
  return {
    messages: [...window.messages, ...excludeMessages(olderPage, window.messages)],
    hasOlder: olderPage.length === MESSAGE_PAGE_SIZE,
  };
}

function excludeMessages(messages: Message[], excluded: Message[]): Message[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return messages.filter(({ id }) => !excludedIds.has(id));
}
