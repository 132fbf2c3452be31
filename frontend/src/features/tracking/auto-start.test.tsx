import { getDestination } from '@packhorn/domain/geo/sphere';
import { generateFixes } from '../../../../dev/simulation/synthetic-run';
import { locationSystem } from '../../../testing/fakes/expo-location';
import { launchApp, RUN, server, setUpHeadlessTests, START_AT } from '../../../testing/headless-tracking';

setUpHeadlessTests();

const getTime = (minute) => START_AT + minute * 60_000;
const generateStandingFixes = (minute, position = RUN.start) =>
  generateFixes({ ...position, t: getTime(minute) }, [{ seconds: 40, speedMps: 0 }]);

/** Turns auto-start on with the app open at `minute`, then locks the screen. */
async function enableAutoStart(minute, background = 'granted') {
  jest.setSystemTime(getTime(minute));
  locationSystem.permissions = { foreground: 'granted', background };
  const app = launchApp();
  await app.allowNotifications();
  await app.saveAutoStartPlan({ userId: 'runner', runs: [RUN] });
  await require('@/platform/location/background-location').syncBackgroundLocation();
  locationSystem.isAppInForeground = false;
  return app;
}

test('nothing leaves the phone while armed', async () => {
  await (await enableAutoStart(-20)).deliverFixes(generateStandingFixes(-10));
  expect(server.chunksByPath.size).toBe(0);
});

test('tracking starts in a pocket at the start time, without background permission', async () => {
  await (await enableAutoStart(-20, 'denied')).deliverFixes(generateStandingFixes(0));
  expect(server.chunksByPath.size).toBe(1);
});

test('tracking starts in a pocket on a manual start', async () => {
  const app = await enableAutoStart(-20);
  server.run = { ...RUN, startedAt: getTime(-10), manuallyStartedAt: getTime(-10) };
  await app.deliverFixes(generateStandingFixes(-10));
  expect(app.getTrackedRunId()).toBe(RUN.id);
});

test('tracking starts for a latecomer only on arrival', async () => {
  const app = await enableAutoStart(5);
  await app.deliverFixes(generateStandingFixes(10, getDestination(RUN.start, 0, 1_000)));
  expect(app.getTrackedRunId()).toBeNull();
  await app.deliverFixes(generateStandingFixes(25));
  expect(app.getTrackedRunId()).toBe(RUN.id);
});

test('after Start, Stop, Start, Stop another fix records nothing', async () => {
  const app = await enableAutoStart(0);
  locationSystem.isAppInForeground = true;
  await app.startTracking(RUN, 'runner');
  await app.stopTracking();
  await app.startTracking(RUN, 'runner');
  await app.stopTracking();
  await app.deliverFixes(generateStandingFixes(1));
  expect([app.getTrackedRunId(), server.chunksByPath.size]).toEqual([null, 0]);
});

test('the GPS stays off until 30 minutes before the start', async () => {
  await enableAutoStart(-31);
  expect(locationSystem.locationTasks.size).toBe(0);
});

test('the GPS stops 30 minutes after the start', async () => {
  await (await enableAutoStart(20)).deliverFixes(generateStandingFixes(31));
  expect(locationSystem.locationTasks.size).toBe(0);
});

describe('with the app closed', () => {
  async function enterGeofence(minute) {
    await enableAutoStart(-2_000);
    jest.setSystemTime(getTime(minute));
    const app = launchApp({ restoresSignIn: false });
    await app.allowNotifications();
    await app.emitGeofenceEvent(RUN.id);
    return app.notifications;
  }

  test('reaching the start raises a reminder that opens the map', async () => {
    expect(await enterGeofence(-15)).toMatchObject([{ data: { path: '/run/run/pack' } }]);
  });

  test('passing the start a day early raises none', async () => {
    expect(await enterGeofence(-1_440)).toEqual([]);
  });
});

test('signing out removes the geofences', async () => {
  (await enableAutoStart(-60)).setUser(null);
  await jest.advanceTimersByTimeAsync(0);
  expect(locationSystem.geofencingTasks.size).toBe(0);
});
