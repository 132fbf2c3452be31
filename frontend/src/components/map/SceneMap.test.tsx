import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { mapCommands } from '../../../testing/fakes/react-native-maps';
import { useIsMotionReduced } from '../ui/use-is-motion-reduced';
import { GoogleMap } from './google/GoogleMap';
import { createMapLayer } from './map-layer';
import { MapRendererContext, SceneMap } from './SceneMap';

const CAMERA = { center: { lat: 10, lng: 20 }, zoom: 16 };
const BOUNDS_CAMERA = { bounds: { south: 10, west: 20, north: 10.01, east: 20 } };
/** About 9 px east of the centre. */
const NEARBY_POSITION = { lat: 10, lng: 20.0002 };
const GLIDE_DURATION_MS = 2_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useIsMotionReduced.setState(false, true);
});

function createMap({ pin = {}, onPinPress = undefined, ...props } = {}) {
  const defaults = {
    id: 'pin',
    accessibilityLabel: 'A pin',
    appearance: {},
    size: { width: 20, height: 20 },
  };
  const pins = [{ ...defaults, position: CAMERA.center, glideDurationMs: GLIDE_DURATION_MS, ...pin }];
  return (
    <MapRendererContext value={GoogleMap}>
      <SceneMap
        camera={CAMERA}
        layers={[createMapLayer({ name: 'test', scene: { pins }, onPinPress })]}
        {...props}
      />
    </MapRendererContext>
  );
}

function resizeMap(height) {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 400, height } } });
}

function renderMap(props) {
  render(createMap(props));
  resizeMap(600);
}

const movePin = (position) => screen.rerender(createMap({ pin: { position } }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getMarkerProps = () => screen.getByTestId('test-pin').props;
const getDrawnLongitude = () => mapCommands.setCoordinates.mock.lastCall[1].longitude;
const startRegionChange = (isGesture) =>
  fireEvent(screen.getByTestId('native-map'), 'regionChangeStart', {}, { isGesture });

describe('a gliding marker', () => {
  beforeEach(() => renderMap());

  test('is halfway after half its duration', () => {
    movePin(NEARBY_POSITION);
    advanceTime(GLIDE_DURATION_MS / 2);
    expect(getDrawnLongitude()).toBeCloseTo(20.0001, 5);
  });

  test('ends exactly at its position, in at most two native calls a pixel', () => {
    movePin(NEARBY_POSITION);
    advanceTime(2 * GLIDE_DURATION_MS);
    expect(getDrawnLongitude()).toBe(NEARBY_POSITION.lng);
    expect(mapCommands.setCoordinates.mock.calls.length).toBeLessThanOrEqual(19);
  });

  test('continues from where it is drawn when a new position arrives', () => {
    movePin(NEARBY_POSITION);
    advanceTime(GLIDE_DURATION_MS / 2);
    movePin({ lat: 10, lng: 20.0005 });
    advanceTime(GLIDE_DURATION_MS / 2);
    expect(getDrawnLongitude()).toBeCloseTo(20.0003, 4);
  });

  test('jumps when motion is reduced', () => {
    useIsMotionReduced.setState(true, true);
    movePin(NEARBY_POSITION);
    expect(getDrawnLongitude()).toBe(NEARBY_POSITION.lng);
  });

  test('jumps to a position that is off screen', () => {
    movePin({ lat: 10, lng: 21 });
    expect(getDrawnLongitude()).toBe(21);
  });

  test('does not redraw its bitmap when it only moves', () => {
    advanceTime(1_000);
    movePin(NEARBY_POSITION);
    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  test('redraws its bitmap when its appearance changes and changes back', () => {
    advanceTime(1_000);
    screen.rerender(createMap({ pin: { appearance: { label: 'Name' } } }));
    screen.rerender(createMap());
    expect(getMarkerProps().tracksViewChanges).toBe(true);
  });
});

test('a stationary marker is redrawn when only its content changes', () => {
  renderMap();
  mapCommands.redraw.mockClear();
  screen.rerender(createMap({ pin: { appearance: { label: '4 min' } } }));
  expect(mapCommands.redraw).toHaveBeenCalledWith('test-pin');
});

test('a marker without a glide moves by its prop', () => {
  renderMap({ pin: { glideDurationMs: 0 } });
  screen.rerender(createMap({ pin: { glideDurationMs: 0, position: NEARBY_POSITION } }));
  expect(getMarkerProps().coordinate.longitude).toBe(NEARBY_POSITION.lng);
});

test('an unchanged marker does not render again', () => {
  renderMap();
  const { coordinate } = getMarkerProps();
  screen.rerender(createMap());
  expect(getMarkerProps().coordinate).toBe(coordinate);
});

test('an unchanged marker calls the latest press handler', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress() {} });
  screen.rerender(createMap({ onPinPress }));
  fireEvent.press(screen.getByTestId('test-pin'));
  expect(onPinPress).toHaveBeenCalledTimes(1);
});

test('the camera is not animated when motion is reduced', () => {
  useIsMotionReduced.setState(true, true);
  renderMap();
  expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  expect(mapCommands.setCamera).toHaveBeenCalled();
});

test('only a gesture counts as a user pan', () => {
  const onUserPan = jest.fn();
  renderMap({ onUserPan });
  startRegionChange(false);
  startRegionChange(true);
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('bounds are fitted again when the map shrinks', () => {
  renderMap({ camera: BOUNDS_CAMERA });
  resizeMap(300);
  const [[firstCamera], [secondCamera]] = mapCommands.animateCamera.mock.calls;
  expect(secondCamera.zoom).toBeLessThan(firstCamera.zoom);
});

test("a resize does not undo the user's pan", () => {
  renderMap({ camera: BOUNDS_CAMERA });
  startRegionChange(true);
  resizeMap(300);
  expect(mapCommands.animateCamera).toHaveBeenCalledTimes(1);
});

test('a resize reports the new viewport', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  const [firstViewport] = onViewportChange.mock.lastCall;
  resizeMap(300);
  const [secondViewport] = onViewportChange.mock.lastCall;
  expect(secondViewport.bounds.north).toBeLessThan(firstViewport.bounds.north);
});
