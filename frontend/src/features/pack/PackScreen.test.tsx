import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DEFAULT_POSITION as START } from '../../../../dev/seed/builders';
import { buildLostAlert, buildRunner, getPositionFromStart } from '../../../../tests/support/pack-builders';
import { locationSystem } from '../../../testing/fakes/expo-location';
import { mapCommands } from '../../../testing/fakes/react-native-maps';
import {
  advanceTime,
  moveTo,
  renderAt,
  seedLiveRun,
  setLocationPermission,
  setUpPackScreenTests,
} from '../../../testing/pack-screens';
import { TEST_USER_ID } from '../../../testing/render-app';
import { PackScreen } from './PackScreen';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  router: { navigate: jest.fn(), setParams: jest.fn() },
}));
setUpPackScreenTests();

const RUNNER_POSITION = getPositionFromStart(45, 350);

async function renderPack(options = {}, props = {}) {
  const run = seedLiveRun({
    runners: [buildRunner('sid', RUNNER_POSITION, { hashName: 'Sid' })],
    ...options,
  });
  await renderAt(<PackScreen run={run} {...props} />, START);
  return run;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const toggleMeMode = () => fireEvent.press(screen.getByRole('switch', { name: 'Me mode' }));
const panMap = () =>
  fireEvent(screen.getByTestId('native-map'), 'regionChangeStart', {}, { isGesture: true });
const getCameraLatitude = () => mapCommands.animateCamera.mock.lastCall[0].center.latitude;

test('a dot fades and shows its age after 121 s without an update', async () => {
  await renderPack();
  await advanceTime(121_000);
  const { opacity, accessibilityLabel } = screen.getByTestId('runner-sid').props;
  expect(opacity).toBeLessThan(1);
  expect(accessibilityLabel).toBe('Sid, last seen 2 min ago');
});

test("the viewer's lost signal is shown while the dots are still fresh", async () => {
  await renderPack();
  expect(screen.getByText(/You have no signal/)).toBeOnTheScreen();
  expect(screen.getByTestId('runner-sid').props.opacity).toBe(1);
});

test('outside the pack, the map shows only the start and the user', async () => {
  await renderPack({ isInPack: false });
  const pinIds = screen.getAllByTestId(/^(runner|start)-/).map((pin) => pin.props.testID);
  expect(pinIds).toEqual(['start-pin', `runner-${TEST_USER_ID}`]);
});

test('without the location permission, the map has no dot for the user', async () => {
  await setLocationPermission('denied');
  await renderPack();
  expect(screen.getAllByTestId(/^runner-/).map((pin) => pin.props.testID)).toEqual(['runner-sid']);
});

test('closing the map releases the GPS', async () => {
  await renderPack();
  screen.unmount();
  await advanceTime(0);
  expect(locationSystem.positionWatchers.size).toBe(0);
});

test('the night map is remembered', async () => {
  await renderPack();
  pressButton('More');
  fireEvent(screen.getByLabelText('Night map'), 'valueChange', true);
  screen.unmount();
  await renderPack();
  expect(screen.getByTestId('native-map').props.customMapStyle).not.toEqual([]);
});

describe('the runner sheet', () => {
  test('gives distance, bearing, last seen and battery', async () => {
    await renderPack();
    await advanceTime(7_000);
    fireEvent.press(screen.getByTestId('runner-sid'));
    expect(screen.getByTestId('runner-sheet')).toHaveTextContent(/350 m.*NE 45°.*7 s.*80%/);
  });

  test('opens for a press beside the dot', async () => {
    await renderPack();
    const { lat: latitude, lng: longitude } = getPositionFromStart(45, 370);
    fireEvent.press(screen.getByTestId('native-map'), {
      nativeEvent: { coordinate: { latitude, longitude } },
    });
    expect(screen.getByTestId('runner-sheet')).toHaveTextContent(/Sid/);
  });

  test("opens for the route's runner and guides to them", async () => {
    const run = await renderPack({}, { requestedRunnerId: 'sid' });
    pressButton('Guide me');
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/run/[runId]/compass',
      params: { runId: run.id, runnerId: 'sid' },
    });
  });

  test.each([
    ['a hare', [TEST_USER_ID], 1],
    ['another hasher', [], 0],
  ])(
    'of a lost runner, for %s, has the expected number of resolve buttons',
    async (_role, hareIds, expectedCount) => {
      await renderPack({ hareIds, alerts: [buildLostAlert('sid')] });
      fireEvent.press(screen.getByTestId('lost-sid'));
      expect(screen.queryAllByRole('button', { name: 'Mark as found' })).toHaveLength(expectedCount);
    },
  );
});

test('a hare can resolve an alert that has no position', async () => {
  const alert = buildLostAlert('fay', { lat: null, lng: null, fixAt: null });
  await renderPack({ hareIds: [TEST_USER_ID], alerts: [alert] });
  fireEvent.press(screen.getByText('Their phone has no position.'));
  expect(screen.getByRole('button', { name: 'Mark as found' })).toBeOnTheScreen();
});

describe('Me mode', () => {
  const nextPosition = getPositionFromStart(0, 30);

  beforeEach(async () => {
    await renderPack({ alerts: [buildLostAlert('fay')] });
    toggleMeMode();
  });

  test('hides the pack but not a lost pin', () => {
    expect(screen.queryByTestId('runner-sid')).toBeNull();
    expect(screen.getByTestId('lost-fay')).toBeOnTheScreen();
  });

  test('follows the user', async () => {
    await moveTo(nextPosition);
    expect(getCameraLatitude()).toBe(nextPosition.lat);
  });

  test('pauses for 8 s after a pan', async () => {
    panMap();
    await moveTo(nextPosition);
    expect(getCameraLatitude()).toBe(START.lat);
    await advanceTime(8_000);
    expect(getCameraLatitude()).toBe(nextPosition.lat);
  });

  test('ends when the pack is fitted', () => {
    pressButton('Fit the pack');
    expect(screen.getByTestId('runner-sid')).toBeOnTheScreen();
  });
});
