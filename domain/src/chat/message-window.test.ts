import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MESSAGE_PAGE_SIZE } from './message';
import { appendOlderPage, applyLatestPage, EMPTY_MESSAGE_WINDOW } from './message-window';

/** Newest first. Every three messages share a timestamp. */
function buildChat(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => ({
    id: `message${index}`,
    userId: 'ann',
    body: 'On on',
    at: Math.floor(index / 3),
  })).reverse();
}

const getLatestPage = (chat) => chat.slice(0, MESSAGE_PAGE_SIZE);

function loadOlderPage(window, chat) {
  return appendOlderPage(window, getLatestPage(chat.filter(({ at }) => at <= window.messages.at(-1).at)));
}

test('paging to the end yields every message once, whatever arrived between pages', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 * MESSAGE_PAGE_SIZE), { minLength: 1 }), (arrivalCounts) => {
      let chat = [];
      let window = EMPTY_MESSAGE_WINDOW;
      for (const arrivalCount of arrivalCounts) {
        chat = buildChat(chat.length + arrivalCount);
        window = applyLatestPage(window, getLatestPage(chat));
        if (window.hasOlder) window = loadOlderPage(window, chat);
      }
      while (window.hasOlder) window = loadOlderPage(window, chat);
      expect(window.messages).toEqual(chat);
    }),
  );
});

test('a new message does not evict the oldest loaded one', () => {
  const window = applyLatestPage(EMPTY_MESSAGE_WINDOW, getLatestPage(buildChat(100)));
  expect(applyLatestPage(window, getLatestPage(buildChat(101))).messages).toHaveLength(MESSAGE_PAGE_SIZE + 1);
});

test('a deletion in the latest page keeps the older pages', () => {
  const chat = buildChat(100);
  const window = loadOlderPage(applyLatestPage(EMPTY_MESSAGE_WINDOW, getLatestPage(chat)), chat);
  expect(applyLatestPage(window, getLatestPage(chat.slice(1))).messages).toEqual(window.messages.slice(1));
});
