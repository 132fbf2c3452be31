import { AppState } from 'react-native';
import { fetchQuery } from '@/platform/firebase/query-spec';
import { registerFixConsumers, syncBackgroundLocation } from '@/platform/location/background-location';
import { requestNotificationPermission } from '@/platform/notifications/local-notifications';
import { DEFAULT_POSITION } from '../../../../dev/seed/builders';
import { buildLostAlert } from '../../../../tests/support/pack-builders';
import { emitFixes } from '../../../testing/fakes/expo-location';
import { notificationCenter } from '../../../testing/fakes/expo-notifications';
import { setUpPackScreenTests } from '../../../testing/pack-screens';
import { TEST_USER_ID } from '../../../testing/render-app';
import { alertPollingConsumer } from './lost-fix-consumers';

jest.mock('../tracking/use-tracked-run-id', () => ({ getTrackedRunId: () => 'run' }));
jest.mock('@/platform/network/connection', () => ({
  ...jest.requireActual('@/platform/network/connection'),
  isOnline: () => true,
}));
jest.mock('@/platform/firebase/query-spec', () => ({ fetchQuery: jest.fn() }));
setUpPackScreenTests();

let openAlerts;

async function emitFixAfter(delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  await emitFixes([DEFAULT_POSITION]);
}

beforeAll(() => registerFixConsumers([alertPollingConsumer]));

beforeEach(async () => {
  openAlerts = [buildLostAlert('fay')];
  fetchQuery.mockImplementation(async (_db, { collection }) =>
    collection === 'users' ? [{ hashName: 'Astray Fay' }] : openAlerts,
  );
  notificationCenter.delivered.length = 0;
  await requestNotificationPermission();
  await syncBackgroundLocation();
  AppState.currentState = 'background';
});

test("the location task raises a notification that opens the sender's pin", async () => {
  await emitFixAfter(0);
  expect(notificationCenter.delivered).toMatchObject([
    { title: 'Astray Fay is lost', data: { path: '/run/run/pack?runnerId=fay' } },
  ]);
});

test('a moved pin raises no second notification', async () => {
  await emitFixAfter(0);
  openAlerts = [{ ...openAlerts[0], lat: 57.7, at: Date.now() + 21_000 }];
  await emitFixAfter(30_000);
  expect(notificationCenter.delivered).toHaveLength(1);
});

test('a new alert from the same person raises another', async () => {
  await emitFixAfter(0);
  openAlerts = [buildLostAlert('fay', { at: Date.now() + 21_000 })];
  await emitFixAfter(30_000);
  expect(notificationCenter.delivered).toHaveLength(2);
});

test('the next poll announces an alert whose name request never finished', async () => {
  fetchQuery.mockResolvedValueOnce(openAlerts).mockReturnValueOnce(new Promise(() => {}));
  await Promise.all([emitFixAfter(0), jest.advanceTimersByTimeAsync(15_000)]);
  await emitFixAfter(30_000);
  expect(notificationCenter.delivered).toHaveLength(1);
});

test("the user's own alert raises none", async () => {
  openAlerts = [buildLostAlert(TEST_USER_ID)];
  await emitFixAfter(0);
  expect(notificationCenter.delivered).toEqual([]);
});

test('a minute of fixes polls three times', async () => {
  openAlerts = [];
  for (let second = 0; second < 60; second++) await emitFixAfter(1_000);
  expect(fetchQuery).toHaveBeenCalledTimes(3);
});

test('an open app does not poll', async () => {
  AppState.currentState = 'active';
  await emitFixAfter(0);
  expect(fetchQuery).not.toHaveBeenCalled();
});
