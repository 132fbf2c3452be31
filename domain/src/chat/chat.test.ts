import { expect, test } from 'vitest';
import { getDirectChatId, getKennelChatId, parseChatId } from './chat';

test('two users get the same direct chat id in either order', () => {
  expect(getDirectChatId('bob', 'Ann')).toBe(getDirectChatId('Ann', 'bob'));
});

test('a direct chat id parses to its two members', () => {
  expect(parseChatId(getDirectChatId('bob', 'ann')).memberIds).toEqual(['ann', 'bob']);
});

test('a kennel id keeps its underscores', () => {
  expect(parseChatId(getKennelChatId('elk_h3')).refId).toBe('elk_h3');
});

test.each(['', 'run', 'run_', 'other_a', 'direct_b_a', 'direct_a_a', 'direct_a_b_c', 'run_a/b'])(
  'the malformed id "%s" parses to null',
  (chatId) => expect(parseChatId(chatId)).toBeNull(),
);
