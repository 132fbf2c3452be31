import { screen } from '@testing-library/react-native';
import { buildRun } from '../../../../dev/seed/builders';
import { seedCache, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { GroupChatList } from './GroupChatList';

setUpOfflineServices();

// SectionList renders further rows from a timer.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('lists no chat of a kennel that has barred the user', async () => {
  const follow = { userId: TEST_USER_ID, following: true };
  seedCache('memberships', [
    { ...follow, id: 'elk', kennelId: 'elk' },
    { ...follow, id: 'fox', kennelId: 'fox', isBarred: true },
  ]);
  seedCache('history', { runs: [{ ...buildRun({ kennelId: 'fox' }), isHare: false }], kennelNamesById: {} });

  renderScreen(<GroupChatList />);

  const rows = await screen.findAllByTestId(/^chat-/);
  expect(rows.map(({ props }) => props.testID)).toEqual(['chat-kennel_elk']);
});
