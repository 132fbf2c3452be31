import { applyChunks } from '@packhorn/domain/tracking/pack-state';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, AppState, Text } from 'react-native';
import { registerFixConsumers } from '@/platform/location/background-location';
import { refreshLocationPermission } from '@/platform/location/permission';
import { useLiveFix } from '@/platform/location/use-live-fix';
import { buildRun } from '../../../../dev/seed/builders';
import { generateFixes } from '../../../../dev/simulation/synthetic-run';
import { buildChunk } from '../../../../tests/support/tracks';
import { emitFixes, locationSystem, resetLocationSystem } from '../../../testing/fakes/expo-location';
import { renderSignedIn, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { trackingFixConsumer } from './tracking-consumer';
import { trackingSession } from './tracking-store';
import { TrackingButton } from './TrackingButton';
import { TrackingFigures } from './TrackingFigures';
import { TrackingNotice } from './TrackingNotice';
import { usePack } from './use-pack';

const mockPackListeners = new Set();
jest.mock('./listen-to-pack', () => ({
  listenToPack(observer) {
    mockPackListeners.add(observer);
    return () => mockPackListeners.delete(observer);
  },
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => -1 }));

setUpOfflineServices();
beforeAll(() => registerFixConsumers([trackingFixConsumer]));

let run;

beforeEach(() => {
  jest.useFakeTimers();
  resetLocationSystem();
  trackingSession.set(null);
  AppState.currentState = 'active';
  run = buildRun({ kennelId: 'kennel', startAt: Date.now(), hareIds: [TEST_USER_ID] });
});
afterEach(() => jest.useRealTimers());

describe('controls', () => {
  async function renderControls() {
    await refreshLocationPermission();
    renderSignedIn(
      <>
        <TrackingFigures run={run} />
        <TrackingNotice run={run} isInPack={false} fix={null} />
        <TrackingButton run={run} />
      </>,
    );
  }

  async function pressStart() {
    await renderControls();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Start' })));
  }

  test('someone outside the pack is told how to join', async () => {
    locationSystem.permissions.foreground = 'granted';
    await renderControls();
    expect(screen.getByText('Start tracking to join the pack')).toBeOnTheScreen();
  });

  test('a finished run says why tracking is closed', async () => {
    run = { ...run, finishedAt: run.startAt };
    await renderControls();
    expect(screen.getByText('This run is over.')).toBeOnTheScreen();
  });

  test('a denied permission shows a prompt', async () => {
    locationSystem.promptResults.foreground = 'denied';
    await pressStart();
    expect(screen.getByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  });

  test('approximate location shows a warning', async () => {
    Object.assign(locationSystem, { isPrecise: false, permissions: { foreground: 'granted' } });
    await renderControls();
    expect(screen.getByText('Your location is only approximate')).toBeOnTheScreen();
  });

  test('Start does not wait for the answer about background location', async () => {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    await pressStart();
    await waitFor(() => expect(alert).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('the figures count distance and unsent points offline', async () => {
    await pressStart();
    const fixes = generateFixes({ ...run.start, t: Date.now() }, [{ seconds: 100, speedMps: 3 }]);
    await act(() => emitFixes(fixes));
    expect(screen.getByTestId('tracking-distance')).toHaveTextContent('0.30');
    expect(screen.getByText('21 points not sent yet')).toBeOnTheScreen();
  });

  test('three minutes without a fix shows a warning', async () => {
    await pressStart();
    act(() => jest.advanceTimersByTime(180_000));
    expect(screen.getByText('No GPS for 3 min')).toBeOnTheScreen();
  });
});

describe('a map', () => {
  function PackProbe() {
    useLiveFix();
    const { data = [], isStale } = usePack(run);
    return <Text testID="pack">{`${data.map((runner) => runner.id)} ${isStale ? 'stale' : 'fresh'}`}</Text>;
  }

  async function renderMap() {
    locationSystem.permissions.foreground = 'granted';
    await refreshLocationPermission();
    renderSignedIn(<PackProbe />);
    const [listener] = mockPackListeners;
    await act(async () =>
      listener.onPack(applyChunks(new Map(), [buildChunk('a'), buildChunk('b')]), new Map()),
    );
    return listener;
  }

  const countSubscriptions = () => [mockPackListeners.size, locationSystem.positionWatchers.size];

  test('releases its listener and the GPS when it closes', async () => {
    await renderMap();
    expect(countSubscriptions()).toEqual([1, 1]);
    await screen.unmountAsync();
    expect(countSubscriptions()).toEqual([0, 0]);
  });

  test('releases its listener and the GPS when the screen locks', async () => {
    await renderMap();
    AppState.currentState = 'background';
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('background')),
    );
    expect(countSubscriptions()).toEqual([0, 0]);
  });

  test("keeps the pack, marked stale, when the viewer's signal is lost", async () => {
    const listener = await renderMap();
    act(() => listener.onDisconnect());
    expect(screen.getByTestId('pack')).toHaveTextContent('a,b stale');
  });

  test('subscribes again after an error', async () => {
    const listener = await renderMap();
    act(() => listener.onError({ code: 'unavailable' }));
    act(() => jest.advanceTimersByTime(5_000));
    expect([mockPackListeners.size, mockPackListeners.has(listener)]).toEqual([1, false]);
  });

  test('omits a concealed hare', async () => {
    run.concealedHareIds = ['a'];
    await renderMap();
    expect(screen.getByTestId('pack')).toHaveTextContent('b fresh');
  });
});
