import { getDirectChatId, getKennelChatId } from '../../domain/src/chat/chat';
import { MESSAGE_PAGE_SIZE } from '../../domain/src/chat/message';
import { admin, factory } from '../support/backend';
import { expect, expectAccessible, setOffline, test } from '../support/devices';

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function createKennelChat() {
  const kennel = await factory.createKennel();
  const chatId = getKennelChatId(kennel.id);
  return {
    kennel,
    user: await factory.createMember(kennel.id, []),
    path: `/chat/${chatId}`,
    messages: admin.db.collection(`chats/${chatId}/messages`),
  };
}

test('a message to a hasher found by part of their name arrives unread', async ({ openDevice }) => {
  const { kennel, user } = await createKennelChat();
  const friend = await factory.createUser({ hashName: `Lady Åsa ${user.id}`, homeKennelId: kennel.id });
  const sender = await openDevice({ user, path: '/chats' });
  await sender.getByRole('button', { name: 'Find a hasher' }).click();
  await sender.getByLabel('Search by hash name').fill(`ASA ${user.id}`);
  await sender.getByText(`${kennel.name} · Gothenburg`).click();
  await sendMessage(sender, 'See you on Monday');

  const receiver = await openDevice({ user: friend, path: '/chats' });
  await receiver.getByRole('tab', { name: 'Friends' }).click();
  await expect(receiver.getByLabel('Unread')).toBeVisible();
  await expectAccessible(receiver);
  await receiver.getByText('See you on Monday').click();
  await expect(receiver.getByTestId('message')).toHaveText('See you on Monday');
  await expectAccessible(receiver);
  await receiver.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(receiver.getByLabel('Unread')).toHaveCount(0);
});

test('a message written offline is kept through a restart and sent on reconnect', async ({ openDevice }) => {
  const { user, path, messages } = await createKennelChat();
  const page = await openDevice({ user, path });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await setOffline(page, true);
  await sendMessage(page, 'Running late');

  await page.reload();
  await expect(page.getByTestId('message')).toContainText('Not sent yet');
  await setOffline(page, false);

  await expect(page.getByTestId('message')).toHaveText('Running late');
  expect((await messages.get()).size).toBe(1);
});

test('an author deletes their message', async ({ openDevice }) => {
  const { user, path, messages } = await createKennelChat();
  await messages.add({ userId: user.id, body: 'Wrong chat', at: Date.now() });
  const page = await openDevice({ user, path });

  await page.getByText('Wrong chat').click();
  await page.getByRole('button', { name: 'Delete message' }).click();
  await page.getByTestId('confirmation').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect.poll(async () => (await messages.get()).size).toBe(0);
});

test("a blocked hasher's message is refused and stays on their phone", async ({ openDevice }) => {
  const [user, otherUser] = await Promise.all([factory.createUser(), factory.createUser()]);
  const path = `/chat/${getDirectChatId(user.id, otherUser.id)}`;
  const page = await openDevice({ user, path });
  await page.getByRole('button', { name: 'Block' }).click();
  await page.getByTestId('confirmation').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByTestId('toast')).toContainText('is blocked');

  const otherPage = await openDevice({ user: otherUser, path });
  await sendMessage(otherPage, 'Hello?');

  await expect(otherPage.getByTestId('message')).toContainText('Not sent. Tap for options.');
});

test("an RSVP opens the run's chat", async ({ openDevice }) => {
  const { kennel, user } = await createKennelChat();
  const run = await factory.createRun({ kennelId: kennel.id });
  const page = await openDevice({ user, path: `/run/${run.id}` });
  await page.getByText('Talk with everyone on this run').click();
  await expect(page.getByText('Join this chat')).toBeVisible();

  await page.getByRole('button', { name: 'RSVP' }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('scrolling up loads older messages', async ({ openDevice }) => {
  const { user, path, messages } = await createKennelChat();
  // One write at a time, because the emulator starts a process for each concurrent trigger.
  for (let index = 0; index <= MESSAGE_PAGE_SIZE; index++) {
    const { id } = await messages.add({ userId: user.id, body: `Message ${index}\nOn on`, at: Date.now() });
    await expect
      .poll(async () => (await messages.parent.get()).get('lastMessage.id'), { intervals: [50] })
      .toBe(id);
  }
  const page = await openDevice({ user, path });
  await page.getByText(`Message ${MESSAGE_PAGE_SIZE}`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(page.getByText('Message 0')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 20_000 });
});
