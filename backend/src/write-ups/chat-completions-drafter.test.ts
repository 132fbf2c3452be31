import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createChatCompletionsDrafter } from './chat-completions-drafter';

const draftRequest = { houseStyle: 'In limericks', notes: 'It rained' };
const completion = { choices: [{ message: { role: 'assistant', content: 'There once was a hare' } }] };

async function startEndpoint(status, responseBody) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status).end(JSON.stringify(responseBody));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/v1/chat/completions`;
  return {
    requests,
    drafter: createChatCompletionsDrafter({ url, model: 'test-model', apiKey: 'test-key' }),
  };
}

test('returns the first choice', async () => {
  const { drafter } = await startEndpoint(200, completion);
  expect(await drafter.draftWriteUp(draftRequest)).toBe('There once was a hare');
});

test('sends the key, the model, the house style and the notes', async () => {
  const { drafter, requests } = await startEndpoint(200, completion);
  await drafter.draftWriteUp(draftRequest);
  expect(requests).toMatchObject([
    {
      authorization: 'Bearer test-key',
      body: {
        model: 'test-model',
        messages: [{ role: 'system' }, { role: 'user', content: JSON.stringify(draftRequest) }],
      },
    },
  ]);
});

test('rejects an error status', async () => {
  const { drafter } = await startEndpoint(429, {});
  await expect(drafter.draftWriteUp(draftRequest)).rejects.toThrow('HTTP 429');
});

test('rejects a response without a choice', async () => {
  const { drafter } = await startEndpoint(200, { choices: [] });
  await expect(drafter.draftWriteUp(draftRequest)).rejects.toThrow('choices');
});
