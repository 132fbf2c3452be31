import { createPosition, ORIGIN } from '@packhorn/domain/testing/positions';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { act } from 'react';
import { create } from 'zustand';
import { SceneMap } from '@/components/map/SceneMap';
import { ToastHost } from '@/components/ui/toast';
import { buildRun, createId } from '../../../../dev/seed/builders';
import { buildMark, buildSymbol } from '../../../../dev/seed/trail-builders';
import {
  layOutMaps,
  renderSignedIn,
  seedCache,
  setUpOfflineServices,
  TEST_USER_ID,
} from '../../../testing/render-app';
import { stopTracking } from '../tracking/tracking-session';
import { useMarksExtension } from './use-marks-extension';

let mockRun;

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('../tracking/tracking-session', () => ({ stopTracking: jest.fn() }));
jest.mock('../tracking/use-tracked-run-id', () => ({ useTrackedRunId: () => mockRun.id }));

setUpOfflineServices();

const CAMERA = { center: ORIGIN, zoom: 16 };
const useFix = create(() => null);

function MarksMap() {
  const extension = useMarksExtension({
    run: mockRun,
    isInPack: true,
    fix: useFix(),
    viewport: null,
    closeMenu() {},
  });
  return (
    <>
      <SceneMap camera={CAMERA} layers={extension.layers} onPress={extension.onMapPress} />
      {extension.notices}
      {extension.control}
      {extension.menuRows}
      {extension.overlay}
      <ToastHost />
    </>
  );
}

const setFix = (position, ageMs = 0) =>
  act(async () => useFix.setState({ ...position, t: Date.now() - ageMs, accuracy: 5 }, true));
const pressControl = (label) => act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));
const listPins = () => screen.queryAllByTestId(/^mark-/).map((pin) => pin.props);
const listPinPositions = () =>
  listPins().map(({ coordinate }) => ({ lat: coordinate.latitude, lng: coordinate.longitude }));
const listPinLabels = () => listPins().map((pin) => pin.accessibilityLabel);

async function renderMap({ marks = [], symbols = [], trailState = null } = {}) {
  const { id: runId, kennelId } = mockRun;
  seedCache('memberships', [{ id: 'membership', kennelId, userId: TEST_USER_ID, roles: ['member'] }]);
  seedCache(`marks-${runId}`, marks);
  seedCache(`trail-state-${runId}`, trailState);
  seedCache(`symbols-${kennelId}`, symbols);
  renderSignedIn(<MarksMap />);
  layOutMaps();
  await setFix(ORIGIN);
}

async function dropMark(label) {
  await pressControl('Drop mark');
  await pressControl(label);
}

beforeEach(() => {
  // A fix must not go stale while a slow machine renders.
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 9));
  jest.clearAllMocks();
  useFix.setState(null, true);
  mockRun = buildRun({ kennelId: createId('kennel'), startAt: Date.now() });
});

describe('dropping without a signal', () => {
  test('places the mark where the user was at the first tap', async () => {
    await renderMap();
    await pressControl('Drop mark');
    await setFix(createPosition(15));
    await pressControl('Check');
    expect(listPinPositions()).toEqual([ORIGIN]);
  });

  test('confirms with a haptic', async () => {
    await renderMap();
    await dropMark('Check');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('the same mark tapped twice in 6 s is one mark', async () => {
    await renderMap();
    await dropMark('Check');
    Date.now.mockReturnValue(Date.now() + 6_000);
    await setFix(createPosition(30));
    await dropMark('Check');
    expect(listPinLabels()).toEqual(['Check']);
  });

  test('a mark dropped while the cached fix is 46 m away is placed at the live fix', async () => {
    await renderMap();
    await setFix(ORIGIN, 15_000);
    await pressControl('Drop mark');
    await setFix(createPosition(46));
    await pressControl('Check');
    expect(listPinPositions()).toEqual([createPosition(46)]);
  });

  test('says so and drops nothing without a live fix', async () => {
    await renderMap();
    await setFix(ORIGIN, 60_000);
    await dropMark('Check');
    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
    expect(listPins()).toEqual([]);
  });

  test('Undo takes the mark away', async () => {
    await renderMap();
    await dropMark('Check');
    await pressControl('Undo');
    expect(listPins()).toEqual([]);
  });

  test('offers the latest symbol first', async () => {
    await renderMap();
    await dropMark('Drink stop');
    await pressControl('Drop mark');
    expect(screen.getAllByTestId('symbol-tile')[0]).toHaveTextContent('Drink stop');
  });

  test('a mark carries a note and a direction', async () => {
    await renderMap();
    await dropMark('Note or direction');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Through the gap');
    await pressControl('west');
    await pressControl('Choose the symbol');
    await pressControl('Check');
    await pressControl('Check, pointing west');
    expect(screen.getByText('Through the gap')).toBeOnTheScreen();
  });

  test('a run at its limit refuses the mark and says why', async () => {
    await renderMap({ trailState: { isAtMarkLimit: true } });
    await dropMark('Check');
    expect(screen.getByText(/A run can have 2,000 marks/)).toBeOnTheScreen();
    expect(listPins()).toEqual([]);
  });

  test('a finish mark offers to stop tracking', async () => {
    await renderMap({ symbols: [buildSymbol('onInn')] });
    await dropMark('On Inn');
    await pressControl('Stop tracking');
    expect(stopTracking).toHaveBeenCalled();
  });
});

describe('a mark on the map', () => {
  const ownMark = buildMark({ ...createPosition(120), userId: TEST_USER_ID });

  test('says how far away it is', async () => {
    await renderMap({ marks: [ownMark] });
    await pressControl('Check');
    expect(screen.getByText('120 m away')).toBeOnTheScreen();
  });

  test('is moved by its owner', async () => {
    await renderMap({ marks: [ownMark] });
    await pressControl('Check');
    await pressControl('Move');
    fireEvent.press(screen.getByTestId('native-map'), {
      nativeEvent: { coordinate: { latitude: 57.7, longitude: 11.9 } },
    });
    expect(listPinPositions()).toEqual([{ lat: 57.7, lng: 11.9 }]);
  });

  test('is deleted by its owner', async () => {
    await renderMap({ marks: [ownMark] });
    await pressControl('Check');
    await pressControl('Delete my mark');
    expect(listPins()).toEqual([]);
  });

  test('cannot be changed by another hasher', async () => {
    await renderMap({ marks: [{ ...ownMark, userId: 'other' }] });
    await pressControl('Check');
    expect(screen.getByText('Pack mark')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Move|Delete|Remove/)).toBeNull();
  });

  test('is hidden with its layer, unless it is a hazard', async () => {
    const hazard = buildMark({ ...createPosition(900), typeId: 'caution', meaning: 'hazard' });
    await renderMap({ marks: [ownMark, hazard], symbols: [buildSymbol('caution')] });
    await pressControl("Pack's marks");
    expect(listPinLabels()).toEqual(['Caution']);
    await pressControl("Pack's marks");
    expect(listPinLabels()).toEqual(['Caution', 'Check']);
  });
});

test('one tap calls on on from the check that the user has just left', async () => {
  await renderMap({ marks: [buildMark(ORIGIN)] });
  await setFix(createPosition(0, -90));
  await pressControl('Call on on, my way');
  expect(listPinLabels()).toEqual(['Check, on on to the south']);
});

test('the map shows how far it is to the drink stop', async () => {
  await renderMap({
    marks: [buildMark({ ...createPosition(600), typeId: 'default-drinkStop', meaning: 'stop' })],
  });
  expect(screen.getByText('Drink stop 600 m direct')).toBeOnTheScreen();
});

test('the chalk talk opens from the copy on disk', async () => {
  await renderMap({ symbols: [buildSymbol('fishHook')] });
  await pressControl('Chalk talk');
  expect(screen.getByText('Fish hook')).toBeOnTheScreen();
});
