import { getDirectChatId } from '@packhorn/domain/chat/chat';
import { beforeEach, expect, test } from 'vitest';
import { createId } from '../../dev/seed/builders';
import { admin } from '../support/backend';

let chat;

const readLastBody = async () => (await chat.get()).get('lastMessage.body');

async function sendMessage(body, at) {
  const reference = await chat.collection('messages').add({ userId: 'ann', body, at });
  await expect.poll(readLastBody).toBe(body);
  return reference;
}

beforeEach(() => {
  chat = admin.db.doc(`chats/${getDirectChatId('ann', createId('bob'))}`);
});

test('the first message creates a direct chat for both users', async () => {
  await sendMessage('Hello', 1);
  expect((await chat.get()).get('memberIds')).toEqual(['ann', expect.stringContaining('bob')]);
});

test('deleting the last message puts the previous one in the summary', async () => {
  await sendMessage('First', 1);
  await (await sendMessage('Second', 2)).delete();
  await expect.poll(readLastBody).toBe('First');
});

test('deleting the only message deletes the summary', async () => {
  await (await sendMessage('Only', 1)).delete();
  await expect.poll(async () => (await chat.get()).exists).toBe(false);
});
