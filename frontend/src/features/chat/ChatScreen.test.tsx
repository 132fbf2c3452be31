import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { createId } from '../../../../dev/seed/builders';
import { seedCache, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { ChatScreen } from './ChatScreen';

setUpOfflineServices();

async function renderChat(authorIds = []) {
  const chatId = createId('kennel_');
  seedCache(
    `messages-${chatId}`,
    authorIds.map((userId) => ({ id: userId, userId, body: `From ${userId}`, at: 1 })),
  );
  renderScreen(<ChatScreen chatId={chatId} />);
  await screen.findByLabelText('Message');
}

function sendMessage(body) {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('shows a message written offline as unsent', async () => {
  await renderChat();
  sendMessage('On my way');
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('keeps an overlong draft and says how much to cut', async () => {
  await renderChat();
  sendMessage('a'.repeat(2_003));
  expect(screen.getByText("That's 3 characters too long for one message.")).toBeOnTheScreen();
});

test('withdraws an unsent message after the system alert is confirmed', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons.at(-1).onPress());
  await renderChat();
  sendMessage('Wrong chat');
  fireEvent.press(await screen.findByText('Wrong chat'));
  fireEvent.press(screen.getByRole('button', { name: 'Delete message' }));
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test("offers to report another user's message", async () => {
  await renderChat(['ann']);
  fireEvent.press(screen.getByText('From ann'));
  fireEvent.press(screen.getByRole('button', { name: 'Report message' }));
  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test("hides a blocked user's messages in a group", async () => {
  const settings = { id: TEST_USER_ID, authSubject: TEST_USER_ID, email: null, distanceUnit: 'km' };
  seedCache('settings', { ...settings, blockedUserIds: ['bob'] });
  await renderChat(['ann', 'bob']);
  expect(screen.getByText(/^From /)).toHaveTextContent('From ann');
});
