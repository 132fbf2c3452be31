import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithCredential } from 'firebase/auth';
import { createHash } from 'node:crypto';
import { setUpOfflineServices } from '../../../testing/render-app';
import { signInWithProvider } from './provider-sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  signInWithCredential: jest.fn(),
}));

setUpOfflineServices();
beforeEach(() => jest.clearAllMocks());

const APPLE = {
  id: 'apple.com',
  clientId: 'client',
  authorizationEndpoint: 'https://provider.test/authorize',
};
const getRequestParameter = (name) => new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams.get(name);

function answerWithState(getState) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `packhorn://oauth#state=${getState()}&id_token=token`,
  }));
}

test('the provider posts its answer to the https relay', async () => {
  answerWithState(() => getRequestParameter('state'));
  await signInWithProvider(APPLE);
  expect(getRequestParameter('response_mode')).toBe('form_post');
  expect(getRequestParameter('redirect_uri')).toBe(
    'https://us-central1-demo-components.cloudfunctions.net/oauthCallback',
  );
});

test("Apple gets the nonce's hash and Firebase the raw nonce", async () => {
  answerWithState(() => getRequestParameter('state'));
  await signInWithProvider(APPLE);
  const [, credential] = signInWithCredential.mock.calls[0];
  expect(getRequestParameter('nonce')).toBe(createHash('sha256').update(credential.nonce).digest('hex'));
});

test('an answer to another request is refused', async () => {
  answerWithState(() => 'other');
  await expect(signInWithProvider(APPLE)).rejects.toThrow("That sign-in wasn't completed.");
});

test("closing the provider's page signs nobody in", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await signInWithProvider(APPLE);
  expect(signInWithCredential).not.toHaveBeenCalled();
});
