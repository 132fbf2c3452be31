import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { refreshLocationPermission } from '@/platform/location/permission';
import { buildRun } from '../../dev/seed/builders';
import { emitFixes, emitHeading, locationSystem, resetLocationSystem } from './fakes/expo-location';
import { layOutMaps, renderSignedIn, seedCache, setUpOfflineServices, TEST_USER_ID } from './render-app';

const TEST_SPACING_MS = 86_400_000;

/** Offline, with the location permission and fake timers. Each test is a day later, so that no fix carries over. */
export function setUpPackScreenTests() {
  let now = Date.now();
  setUpOfflineServices();
  beforeEach(async () => {
    now += TEST_SPACING_MS;
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    jest.clearAllMocks();
    AppState.currentState = 'active';
    resetLocationSystem();
    await setLocationPermission('granted');
  });
  afterEach(() => jest.useRealTimers());
}

export function setLocationPermission(status) {
  locationSystem.permissions.foreground = status;
  return refreshLocationPermission();
}

/** A live run whose pack is on disk, as after a restart without signal. */
export function seedLiveRun({ runners = [], alerts = [], isInPack = true, ...overrides } = {}) {
  const run = buildRun({ kennelId: 'kennel', startAt: Date.now(), ...overrides });
  const packMember = { id: TEST_USER_ID, userId: TEST_USER_ID, hashName: 'Me', isCheckedIn: true };
  seedCache(`pack-member-${run.id}`, isInPack ? packMember : null);
  seedCache(`pack-${run.id}`, runners);
  seedCache(`lost-alerts-${run.id}`, alerts);
  return run;
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const moveTo = (position) => act(() => emitFixes([position]));

/** Turns the phone and waits for the smoothed heading to settle. */
export async function turnTo(trueHeading, overrides = {}) {
  emitHeading({ trueHeading, ...overrides });
  await advanceTime(2_000);
}

/** Renders a screen and, unless `position` is null, gives it a fix there. */
export async function renderAt(element, position) {
  renderSignedIn(element);
  await advanceTime(0);
  if (position) await moveTo(position);
  layOutMaps();
  await advanceTime(0);
}
