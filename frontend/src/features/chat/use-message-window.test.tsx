import { MESSAGE_PAGE_SIZE } from '@packhorn/domain/chat/message';
import { act, renderHook } from '@testing-library/react-native';
import { listenToQueries } from '@/platform/firebase/listeners';
import { createId } from '../../../../dev/seed/builders';
import { setUpOfflineServices } from '../../../testing/render-app';
import { useMessageWindow } from './use-message-window';

jest.mock('@/platform/firebase/listeners');

setUpOfflineServices();

/** Newest first. */
const MESSAGES = Array.from({ length: MESSAGE_PAGE_SIZE + 5 }, (_, index) => ({
  id: `message${index}`,
  userId: 'ann',
  body: 'On on',
  at: 100 - index,
}));

const limitsByObserver = new Map();
let result;

function publishMessages(messages) {
  act(() => limitsByObserver.forEach((limit, observer) => observer.onServerData(messages.slice(0, limit))));
}

beforeEach(async () => {
  listenToQueries.mockImplementation((_db, [{ limit }], observer) => {
    limitsByObserver.set(observer, limit);
    return () => limitsByObserver.delete(observer);
  });
  const chatId = createId('kennel_');
  ({ result } = renderHook(() => useMessageWindow(chatId)));
  publishMessages(MESSAGES);
  await act(result.current.loadOlderPage.run);
});

test('the latest page stays while older messages load', () => {
  expect(result.current.messages).toEqual(MESSAGES.slice(0, MESSAGE_PAGE_SIZE));
});

test('the first message of the chat ends the paging', () => {
  publishMessages(MESSAGES);
  expect(result.current).toMatchObject({ messages: MESSAGES, hasOlder: false });
});

test('a deleted message that is older than the latest page disappears', () => {
  publishMessages(MESSAGES);
  publishMessages(MESSAGES.slice(0, -1));
  expect(result.current.messages).toEqual(MESSAGES.slice(0, -1));
});
