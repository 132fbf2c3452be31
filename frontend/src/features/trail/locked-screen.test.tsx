import { createPosition } from '@packhorn/domain/testing/positions';
import { buildMark } from '../../../../dev/seed/trail-builders';
import { disk } from '../../../testing/fakes/expo-file-system';
import { locationSystem, resetLocationSystem } from '../../../testing/fakes/expo-location';

const START_AT = Date.UTC(2027, 0, 9, 11);
const SPEED_MPS = 3;
const HAZARD = buildMark({
  ...createPosition(300),
  typeId: 'caution',
  meaning: 'hazard',
  note: 'Bull in field',
});

const mockState = {};

jest.mock('firebase/firestore', () => ({
  doc: () => {},
  getDocFromServer: async () => ({ data: () => ({ revealMode: mockState.revealMode }) }),
}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('@/components/ui/toast', () => ({}));
jest.mock('@/platform/firebase/query-spec', () => ({ fetchQuery: async () => mockState.hazards }));
jest.mock('@/platform/firebase/call-api', () => ({
  callApi: (endpoint, input) => mockState.callApi(endpoint.name, input),
}));
jest.mock('../tracking/use-tracked-run-id', () => ({ getTrackedRunId: () => mockState.trackedRunId }));

/** Starts a new process without a React tree. Only the disk and the system's task registrations carry over. */
function launchApp() {
  jest.resetModules();
  require('@/platform/services').setServices({
    firebase: { auth: { authStateReady: async () => {} } },
    location: require('@/platform/location/device-location').deviceLocation,
    network: { isConnected: async () => mockState.isConnected },
  });
  require('@/platform/network/connection').useIsOnline.setState(mockState.isConnected, true);
  require('@/platform/session').useSession.setState({ userId: 'user' });
  require('@/platform/location/background-location').registerFixConsumers([
    ...require('../marks/feature').marksFeature.fixConsumers,
    ...require('./feature').trailFeature.fixConsumers,
  ]);
  return require('./trail-recording');
}

async function launchTrackingApp() {
  mockState.trackedRunId = 'run';
  locationSystem.permissions.foreground = 'granted';
  launchApp();
  await require('@/platform/notifications/local-notifications').requestNotificationPermission();
  await require('@/platform/location/background-location').syncBackgroundLocation();
}

/** Runs east for `durationS` more seconds, with a fix each second. */
async function runEast(durationS) {
  for (let second = 0; second < durationS; second++) {
    jest.setSystemTime(Date.now() + 1_000);
    await require('expo-location').emitFixes([createPosition((SPEED_MPS * (Date.now() - START_AT)) / 1_000)]);
  }
}

const listNotificationBodies = () =>
  require('expo-notifications').notificationCenter.delivered.map(({ body }) => body);

beforeEach(() => {
  jest.useFakeTimers({ now: START_AT });
  disk.clear();
  resetLocationSystem();
  Object.assign(mockState, {
    isConnected: true,
    trackedRunId: null,
    revealMode: 'now',
    hazards: [],
    callApi: jest.fn(async () => ({ isNearFront: true })),
  });
});

describe('recording a trail', () => {
  test('continues offline across a kill', async () => {
    mockState.isConnected = false;
    await launchApp().startTrailRecording('user', 'run');
    await runEast(100);
    launchApp();
    await runEast(100);

    const app = launchApp();
    await app.pauseTrailRecording();
    const { segments, distanceM } = app.readRecordedTrack('user', 'run');
    expect(segments).toHaveLength(1);
    expect(distanceM).toBeCloseTo(600, -2);
  });

  test('queues nothing for upload, so the run does not go live', async () => {
    mockState.isConnected = false;
    await launchApp().startTrailRecording('user', 'run');
    await runEast(30);
    expect([...disk.keys()].filter((uri) => uri.includes('outbox'))).toEqual([]);
  });

  test('pausing releases the GPS', async () => {
    const app = launchApp();
    await app.startTrailRecording('user', 'run');
    await app.pauseTrailRecording();
    expect(locationSystem.locationTasks.size).toBe(0);
  });

  test('a forgotten recording releases the GPS after six hours', async () => {
    await launchApp().startTrailRecording('user', 'run');
    jest.setSystemTime(START_AT + 6 * 3_600_000);
    await runEast(1);
    expect(locationSystem.locationTasks.size).toBe(0);
  });

  test('is refused without the location permission', async () => {
    locationSystem.promptResults.foreground = 'denied';
    await expect(launchApp().startTrailRecording('user', 'run')).rejects.toThrow('needs your location');
  });
});

describe('a hazard', () => {
  test('that is marked after the screen was locked buzzes once', async () => {
    await launchTrackingApp();
    await runEast(10);
    mockState.hazards = [HAZARD];
    await runEast(140);
    expect(listNotificationBodies()).toEqual(['Bull in field']);
  });

  test('buzzes after a restart without a signal', async () => {
    mockState.hazards = [HAZARD];
    await launchTrackingApp();
    await runEast(1);
    mockState.isConnected = false;
    await launchTrackingApp();
    await runEast(90);
    expect(listNotificationBodies()).toEqual(['Bull in field']);
  });

  test('does not buzz again after a restart beside it', async () => {
    mockState.hazards = [HAZARD];
    await launchTrackingApp();
    await runEast(90);
    await launchTrackingApp();
    await runEast(40);
    expect(listNotificationBodies()).toEqual([]);
  });
});

describe('uncovering', () => {
  test('is not requested for a trail that is shown', async () => {
    await launchTrackingApp();
    await runEast(60);
    expect(mockState.callApi).not.toHaveBeenCalled();
  });

  test.each([
    [true, 6],
    [false, 2],
  ])('with isNearFront %s is requested %i times a minute', async (isNearFront, expectedCount) => {
    mockState.revealMode = 'progressive';
    mockState.callApi.mockResolvedValue({ isNearFront });
    await launchTrackingApp();
    await runEast(60);
    expect(mockState.callApi).toHaveBeenCalledTimes(expectedCount);
  });

  test('covers the whole track again after failed requests', async () => {
    mockState.revealMode = 'progressive';
    mockState.callApi.mockRejectedValue({ code: 'unavailable' });
    await launchTrackingApp();
    await runEast(60);
    expect(mockState.callApi).toHaveBeenNthCalledWith(2, 'uncoverTrail', { runId: 'run', since: 0 });
  });
});
