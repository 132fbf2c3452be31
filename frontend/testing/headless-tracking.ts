import { buildTrackFromChunks } from '@packhorn/domain/tracking/track';
import { buildRun } from '../../dev/seed/builders';
import { disk } from './fakes/expo-file-system';
import { resetLocationSystem } from './fakes/expo-location';

export const START_AT = Date.UTC(2027, 0, 9, 11);
export const RUN = buildRun({ id: 'run', kennelId: 'kennel', startAt: START_AT });

/** Stands in for Firestore. Like the security rules, it accepts only writes that extend a chunk. */
const mockServer = { run: RUN, chunksByPath: new Map(), isConnected: true, losesAcknowledgements: false };
export { mockServer as server };

function mockCommit(writes) {
  for (const [path, fields] of writes) {
    if (!fields.points.startsWith(mockServer.chunksByPath.get(path)?.points ?? ''))
      throw Object.assign(new Error(`The write does not extend ${path}.`), { code: 'invalid-argument' });
  }
  writes.forEach(([path, fields]) => mockServer.chunksByPath.set(path, fields));
  if (mockServer.losesAcknowledgements)
    throw Object.assign(new Error('Connection reset.'), { code: 'unavailable' });
}

jest.mock('firebase/firestore', () => ({
  doc: (_db, ...segments) => segments.join('/'),
  enableNetwork: async () => {},
  disableNetwork: async () => {},
  getDocFromServer: async () => ({ id: mockServer.run.id, exists: () => true, data: () => mockServer.run }),
  serverTimestamp: () => Date.now(),
  writeBatch() {
    const writes = [];
    return { set: (...write) => writes.push(write), commit: async () => mockCommit(writes) };
  },
}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => 0.42 }));
jest.mock('@/components/ui/toast', () => ({ showToast: () => {} }));
jest.mock('@/features/tracking/TrackingOverlay', () => ({}));

export const getServerTrack = () => buildTrackFromChunks([...mockServer.chunksByPath.values()]);

export function setUpHeadlessTests() {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_AT });
    disk.clear();
    resetLocationSystem();
    Object.assign(mockServer, {
      run: RUN,
      chunksByPath: new Map(),
      isConnected: true,
      losesAcknowledgements: false,
    });
  });
  afterEach(() => jest.clearAllTimers());
}

/** Starts a new process without a React tree. Only the disk and the system's task registrations carry over. */
export function launchApp({ userId = 'runner', restoresSignIn = true } = {}) {
  // A new fake clock drops the previous process's timers.
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  const { useSession } = require('@/platform/session');
  const { trackingFeature } = require('@/features/tracking/feature');
  const { emitFixes, emitGeofenceEvent } = require('expo-location');
  const outbox = require('@/platform/outbox/outbox');

  require('@/platform/services').setServices({
    firebase: { db: {}, auth: { authStateReady: async () => {} } },
    location: require('@/platform/location/device-location').deviceLocation,
    network: { isConnected: async () => mockServer.isConnected },
  });
  require('@/platform/network/connection').useIsOnline.setState(mockServer.isConnected, true);
  outbox.registerLanes(trackingFeature.outboxLanes);
  require('@/platform/location/background-location').registerFixConsumers(trackingFeature.fixConsumers);
  trackingFeature.setUp();

  const setUser = (id) => useSession.setState({ isRestored: true, userId: id });
  if (restoresSignIn) setUser(userId);

  return {
    ...require('@/features/tracking/tracking-session'),
    ...require('@/features/tracking/auto-start'),
    ...require('@/features/tracking/use-tracked-run-id'),
    files: require('@/platform/storage/files').files,
    notifications: require('expo-notifications').notificationCenter.delivered,
    allowNotifications: require('@/platform/notifications/local-notifications').requestNotificationPermission,
    flushOutbox: () => require('@/platform/outbox/background-flush').flushOutboxWithin(1_000),
    setUser,
    emitGeofenceEvent,

    /** Delivers the fixes in batches of ten, moving the clock to the end of each. */
    async deliverFixes(fixes) {
      for (let index = 0; index < fixes.length; index += 10) {
        const batch = fixes.slice(index, index + 10);
        jest.setSystemTime(batch.at(-1).t);
        await emitFixes(batch);
      }
    },
  };
}
