import { useSession, watchSession } from './session';

const createAuth = (user) => ({ onIdTokenChanged: (notify) => notify(user) });
const UNRESPONSIVE_AUTH = { onIdTokenChanged() {} };

function restartWithWeakSignal() {
  useSession.setState(useSession.getInitialState());
  watchSession(UNRESPONSIVE_AUTH);
}

beforeEach(() => watchSession(createAuth({ uid: 'ann', email: null, emailVerified: false })));

test('the last user is signed in before Firebase has answered', () => {
  restartWithWeakSignal();
  expect(useSession.getState()).toMatchObject({ userId: 'ann', isRestored: false });
});

test('a user who signed out stays signed out', () => {
  watchSession(createAuth(null));
  restartWithWeakSignal();
  expect(useSession.getState().userId).toBeNull();
});
