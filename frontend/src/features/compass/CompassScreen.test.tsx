import { MINUTE_MS } from '@packhorn/domain/constants';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildLostAlert, buildRunner, getPositionFromStart } from '../../../../tests/support/pack-builders';
import { locationSystem } from '../../../testing/fakes/expo-location';
import { Accelerometer, Magnetometer } from '../../../testing/fakes/expo-sensors';
import {
  advanceTime,
  moveTo,
  renderAt,
  seedLiveRun,
  setLocationPermission,
  setUpPackScreenTests,
  turnTo,
} from '../../../testing/pack-screens';
import { CompassScreen } from './CompassScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
setUpPackScreenTests();

/** The start is 800 m due north of here. */
const OWN_POSITION = getPositionFromStart(180, 800);

beforeEach(() => {
  Magnetometer.isAvailable = true;
});

const renderCompass = (options = {}, runnerId = undefined) =>
  renderAt(<CompassScreen run={seedLiveRun(options)} runnerId={runnerId} />, OWN_POSITION);
const getDial = () => screen.getByTestId('compass-dial');

test('gives the distance to the start without the server', async () => {
  await renderCompass();
  expect(screen.getByTestId('compass-distance')).toHaveTextContent('800 m');
});

test('points to where the nearest hasher was last seen without the server', async () => {
  await renderCompass({
    runners: [buildRunner('Sid', getPositionFromStart(180, 500), { t: Date.now() - 9 * MINUTE_MS })],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Nearest' }));
  expect(screen.getByTestId('compass-distance')).toHaveTextContent('300 m');
  expect(screen.getByText('to where Sid was 9 min ago')).toBeOnTheScreen();
});

test("guides to a lost hasher's pin", async () => {
  await renderCompass({ alerts: [buildLostAlert('fay', getPositionFromStart(180, 900))] }, 'fay');
  expect(screen.getByTestId('compass-distance')).toHaveTextContent('100 m');
});

test('says so when there is no mark to point to', async () => {
  await renderCompass();
  fireEvent.press(screen.getByRole('tab', { name: 'Last mark' }));
  expect(screen.getByText('No mark yet')).toBeOnTheScreen();
});

test.each([
  ['a true heading', 90, 84, 'Arrow 90° to the left'],
  ["Android's negative true heading", -3, 2, 'Arrow 3° to the right'],
  ['the magnetic heading when the true one is unknown', -1, 300, 'Arrow 60° to the right'],
])('the arrow follows %s', async (_description, trueHeading, magHeading, expectedLabel) => {
  await renderCompass();
  await turnTo(trueHeading, { magHeading });
  expect(getDial()).toHaveAccessibleName(expectedLabel);
});

test('the arrow ignores a spinning GPS course', async () => {
  await renderCompass();
  await turnTo(90);
  for (const course of [10, 130, 250]) {
    await moveTo({ ...OWN_POSITION, course });
    await advanceTime(1_000);
    expect(getDial()).toHaveAccessibleName('Arrow 90° to the left');
  }
});

test('asks for calibration when the heading is inaccurate', async () => {
  await renderCompass();
  await turnTo(90, { accuracy: 1 });
  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
});

test("warns when the user's own position is old", async () => {
  await renderCompass();
  await advanceTime(45_000);
  expect(screen.getByText(/Your position is 45 s old/)).toBeOnTheScreen();
});

test('replaces the arrow on arrival', async () => {
  await renderCompass();
  await moveTo(getPositionFromStart(180, 10));
  expect(getDial()).toHaveAccessibleName('Arrived');
});

test('asks for the location permission when it is missing', async () => {
  await setLocationPermission('denied');
  await renderCompass();
  expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

describe('without a system heading', () => {
  beforeEach(async () => {
    locationSystem.hasCompass = false;
    await renderCompass();
    await advanceTime(2_000);
  });

  test('the arrow follows the magnetometer', async () => {
    Accelerometer.emitMeasurement({ x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1 });
    Magnetometer.emitMeasurement({ x: -16, y: 0, z: -48 });
    await advanceTime(2_000);
    expect(getDial()).toHaveAccessibleName('Arrow 90° to the left');
  });

  test('closing the compass releases the sensors', async () => {
    screen.unmount();
    await advanceTime(0);
    const listenerCounts = [Magnetometer.getListenerCount(), Accelerometer.getListenerCount()];
    expect([...listenerCounts, locationSystem.headingWatchers.size]).toEqual([0, 0, 0]);
  });
});

describe('without any compass', () => {
  beforeEach(async () => {
    locationSystem.hasCompass = false;
    Magnetometer.isAvailable = false;
    await renderCompass();
    await advanceTime(3_000);
  });

  test('names the direction and asks the user to walk', () => {
    expect(screen.getByTestId('compass-instruction')).toHaveTextContent(/Head north/);
    expect(screen.getByText(/Walk 20 paces/)).toBeOnTheScreen();
  });

  test('says which way to turn once the user has walked', async () => {
    await moveTo(getPositionFromStart(180, 820));
    expect(screen.getByText("You're walking south. Turn around.")).toBeOnTheScreen();
  });
});
