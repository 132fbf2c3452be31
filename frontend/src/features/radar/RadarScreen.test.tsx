import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_POSITION as START } from '../../../../dev/seed/builders';
import { buildRunner, getPositionFromStart } from '../../../../tests/support/pack-builders';
import { mapCommands } from '../../../testing/fakes/react-native-maps';
import { renderAt, seedLiveRun, setUpPackScreenTests, turnTo } from '../../../testing/pack-screens';
import { RadarScreen } from './RadarScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
setUpPackScreenTests();

beforeEach(() => {
  const runners = [
    buildRunner('near', getPositionFromStart(180, 300)),
    buildRunner('edge', getPositionFromStart(0, 1_900)),
    buildRunner('beyond', getPositionFromStart(0, 2_300)),
  ];
  return renderAt(<RadarScreen run={seedLiveRun({ runners })} />, START);
});

test('shows only the hashers within 2 km', () => {
  expect(screen.getByTestId('runner-edge')).toBeOnTheScreen();
  expect(screen.queryByTestId('runner-beyond')).toBeNull();
});

test('draws a ring every 250 m', () => {
  const radiiM = screen.getAllByTestId('native-circle').map((circle) => circle.props.radius);
  expect(radiiM).toEqual([250, 500, 750, 1_000, 1_250, 1_500, 1_750, 2_000]);
});

test("gives the distance and bearing to the pack's centroid", () => {
  expect(screen.getByTestId('centroid-figure')).toHaveTextContent(/1.3 kmN 0°/);
});

test('gives the distance and bearing to the nearest hasher', () => {
  expect(screen.getByTestId('nearest-figure')).toHaveTextContent(/300 mS 180°near/);
});

test.each([
  ['Heading up', 120],
  ['North up', 0],
])('"%s" turns the map to %d° when the phone faces 120°', async (name, expectedHeadingDeg) => {
  await turnTo(120);
  fireEvent.press(screen.getByRole('tab', { name }));
  expect(mapCommands.animateCamera.mock.lastCall[0].heading).toBe(expectedHeadingDeg);
});
