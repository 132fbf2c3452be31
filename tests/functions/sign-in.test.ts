import { expect, test } from 'vitest';
import { getClient } from '../support/functions';

async function postProviderResponse(fields) {
  const { functionsUrl } = await getClient(null);
  return fetch(`${functionsUrl}/oauthCallback`, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

test("a provider's token is relayed to the app and nowhere else", async () => {
  const response = await postProviderResponse({
    state: 'abc',
    id_token: 'a.b.c',
    redirect_uri: 'https://other.test',
  });
  expect(response.headers.get('location')).toBe('packhorn://oauth#state=abc&id_token=a.b.c');
});

test("a provider's refusal is relayed to the app", async () => {
  const response = await postProviderResponse({ state: 'abc', error: 'access_denied' });
  expect(response.headers.get('location')).toBe('packhorn://oauth#state=abc&error=access_denied');
});

test('a post without a token or an error is refused', async () => {
  expect((await postProviderResponse({ state: 'abc' })).status).toBe(400);
});
