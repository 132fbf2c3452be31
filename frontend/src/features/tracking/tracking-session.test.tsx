import { createRecorder, recordRun } from '@packhorn/domain/tracking/recorder';
import { createRandom, generateFixes } from '../../../../dev/simulation/synthetic-run';
import { locationSystem } from '../../../testing/fakes/expo-location';
import {
  getServerTrack,
  launchApp,
  RUN,
  server,
  setUpHeadlessTests,
  START_AT,
} from '../../../testing/headless-tracking';

setUpHeadlessTests();

const generateRun = (...legs) => generateFixes({ ...RUN.start, t: START_AT }, legs);
const FIXES = generateRun({ seconds: 1_200, speedMps: 3 });
const getLastChunk = () => [...server.chunksByPath.values()].at(-1);
const expectDistance = (expectedM) => expect(Math.abs(getLastChunk().distanceM - expectedM)).toBeLessThan(30);

async function launchAndStart(run = RUN) {
  const app = launchApp();
  await app.startTracking(run, 'runner');
  await app.allowNotifications();
  return app;
}

describe('starting', () => {
  test('registers updates that continue behind a locked screen, without background permission', async () => {
    await launchAndStart();
    expect([...locationSystem.locationTasks.values()]).toMatchObject([
      { pausesUpdatesAutomatically: false, distanceInterval: 0, foregroundService: expect.any(Object) },
    ]);
  });

  test('does nothing when the permission is denied', async () => {
    locationSystem.promptResults.foreground = 'denied';
    expect((await launchAndStart()).getTrackedRunId()).toBeNull();
  });

  test('ignores a cached fix from before Start', async () => {
    jest.setSystemTime(FIXES[100].t);
    await (await launchAndStart()).deliverFixes([FIXES[0], ...FIXES.slice(100, 110)]);
    expect(getLastChunk().startAt).toBe(FIXES[100].t);
  });

  test('after a stop continues the distance without the part in between', async () => {
    const app = await launchAndStart();
    await app.deliverFixes(FIXES.slice(0, 101));
    await app.stopTracking();
    await app.deliverFixes(FIXES.slice(101, 150));
    await app.startTracking(RUN, 'runner');
    await app.deliverFixes(FIXES.slice(150, 251));
    expectDistance(600);
    expect(getServerTrack().distanceM).toBeCloseTo(getLastChunk().distanceM, -0.5);
  });
});

test('chunks carry the battery level', async () => {
  await (await launchAndStart()).deliverFixes(FIXES.slice(0, 20));
  expect(getLastChunk().batteryPercent).toBe(42);
});

describe('stopping', () => {
  test('unregisters the location task', async () => {
    await (await launchAndStart()).stopTracking();
    expect(locationSystem.locationTasks.size).toBe(0);
  });

  const out = { seconds: 250, speedMps: 3 };
  test.each([
    ['at driving speed', [out, { seconds: 200, speedMps: 20 }], /driving/],
    ['at the On Inn', [out, { ...out, turnDeg: 180 }, { seconds: 360, speedMps: 0 }], /On Inn/],
  ])('happens by itself %s, with a notification', async (_name, legs, expectedBody) => {
    const app = await launchAndStart();
    locationSystem.isAppInForeground = false;
    await app.deliverFixes(generateRun(...legs));
    expect(locationSystem.locationTasks.size).toBe(0);
    expect(app.notifications).toMatchObject([{ body: expect.stringMatching(expectedBody) }]);
  });

  test('happens in a pocket when a hare ends the run', async () => {
    const app = await launchAndStart();
    server.run = { ...RUN, finishedAt: FIXES[50].t };
    await app.deliverFixes(FIXES.slice(0, 100));
    expect(app.getTrackedRunId()).toBeNull();
  });

  test.each([
    ['at the start', 20, 'finished'],
    ['600 m out', 200, 'moving'],
  ])(
    'at the end of the run, %s after %i fixes, leaves the runner %s',
    async (_name, fixCount, expectedActivity) => {
      const app = await launchAndStart();
      await app.deliverFixes(FIXES.slice(0, fixCount));
      app.updateTrackedRun(RUN.id, { ...RUN, finishedAt: Date.now() });
      await app.flushOutbox();
      expect(getLastChunk().activity).toBe(expectedActivity);
    },
  );

  test('happens offline when the run times out', async () => {
    server.isConnected = false;
    const app = await launchAndStart({ ...RUN, startAt: FIXES[50].t - 6 * 3_600_000 });
    await app.deliverFixes(FIXES.slice(0, 100));
    expect(app.getTrackedRunId()).toBeNull();
  });

  test('happens on signing out', async () => {
    const app = await launchAndStart();
    app.setUser(null);
    expect(app.getTrackedRunId()).toBeNull();
  });
});

describe('after a kill', () => {
  test('tracking continues at 3 km, and Stop works offline', async () => {
    server.isConnected = false;
    await (await launchAndStart()).deliverFixes(FIXES.slice(0, 1_000));
    const app = launchApp();
    await app.deliverFixes(FIXES.slice(1_000));
    await app.stopTracking();
    server.isConnected = true;
    await app.flushOutbox();
    expectDistance(3_600);
    expect(getLastChunk().activity).toBe('finished');
  });

  test('a headless start stores fixes before the sign-in is restored', async () => {
    await launchAndStart();
    await launchApp({ restoresSignIn: false }).deliverFixes(FIXES.slice(0, 101));
    await launchApp().flushOutbox();
    expectDistance(300);
  });

  test('reopening the app two hours later publishes no position', async () => {
    await (await launchAndStart()).deliverFixes(FIXES.slice(0, 11));
    await launchApp().deliverFixes(FIXES.slice(-20).map((fix) => ({ ...fix, t: fix.t + 2 * 3_600_000 })));
    expect(getLastChunk().endAt).toBe(FIXES[10].t);
  });

  test('unsent points wait for their owner while another account is signed in', async () => {
    server.isConnected = false;
    await (await launchAndStart()).deliverFixes(FIXES.slice(0, 101));
    server.isConnected = true;
    await launchApp({ userId: 'other' }).flushOutbox();
    expect(server.chunksByPath.size).toBe(0);
    await launchApp().flushOutbox();
    expectDistance(300);
  });
});

/** Tears the file write with index `writeIndex` and fails every later one, as a kill does. */
function scheduleKill({ files }, writeIndex, random) {
  const kill = { hasHappened: false };
  let writeCount = 0;
  for (const operation of ['write', 'append', 'remove']) {
    const original = files[operation];
    files[operation] = (name, text) => {
      if (writeCount++ < writeIndex) return original(name, text);
      if (!kill.hasHappened && text) original(name, text.slice(0, random() * text.length));
      kill.hasHappened = true;
      throw Object.assign(new Error('The process was killed.'), { code: 'unavailable' });
    };
  }
  return kill;
}

test.each([1, 2, 3])('random kills and network cuts lose and duplicate no point (seed %i)', async (seed) => {
  const random = createRandom(seed);
  await launchAndStart();
  let launchCount = 0;
  let fixIndex = 0;
  while (fixIndex < FIXES.length) {
    const app = launchApp();
    const kill = scheduleKill(app, Math.floor(random() * 200), random);
    launchCount += 1;
    while (!kill.hasHappened && fixIndex < FIXES.length) {
      if (random() < 0.1) server.isConnected = !server.isConnected;
      server.losesAcknowledgements = random() < 0.2;
      await app.deliverFixes(FIXES.slice(fixIndex, fixIndex + 10));
      // The system redelivers the batch of a task that did not complete.
      if (!kill.hasHappened) fixIndex += 10;
    }
  }
  Object.assign(server, { isConnected: true, losesAcknowledgements: false });
  await launchApp().flushOutbox();

  const expectedChunks = recordRun(createRecorder('runner', 'launch'), FIXES, Infinity).chunks;
  const listPoints = (chunks) => [...chunks].map((chunk) => chunk.points).sort();
  expect(launchCount).toBeGreaterThan(5);
  expect(listPoints(server.chunksByPath.values())).toEqual(listPoints(expectedChunks));
});
