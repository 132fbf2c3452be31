// @vitest-environment jsdom
import { getVisibleBounds } from '@packhorn/domain/geo/mercator';
import { act, createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createdMaps, emitMapEvent, installGoogleMapsApi } from '../../../../testing/fakes/google-maps-api';
import { useIsMotionReduced } from '../../ui/use-is-motion-reduced';
import { createMapLayer } from '../map-layer';
import { ViewportRefContext } from '../use-glide';
import { GoogleMap } from './GoogleMap.web';

vi.mock('react-native', () => import('react-native-web'));
vi.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
globalThis.IS_REACT_ACT_ENVIRONMENT = true;
installGoogleMapsApi();

const CAMERA = { center: { lat: 10, lng: 20 }, zoom: 16 };
const SIZE = { width: 400, height: 600 };
const VIEWPORT_REF = { current: { ...CAMERA, bounds: getVisibleBounds(CAMERA.center, CAMERA.zoom, SIZE) } };

let container, root, handlers;

beforeEach(() => {
  container = document.body.appendChild(document.createElement('div'));
  root = createRoot(container);
  handlers = { onPress: vi.fn(), onPinPress: vi.fn(), onUserPan: vi.fn(), onCameraIdle: vi.fn() };
});

afterEach(() => {
  act(() => root.unmount());
  vi.useRealTimers();
});

function buildPin(overrides) {
  const size = { width: 20, height: 40 };
  return {
    id: 'pin',
    position: CAMERA.center,
    accessibilityLabel: 'A pin',
    appearance: {},
    size,
    ...overrides,
  };
}

async function renderMap({ scene = {}, ...overrides } = {}) {
  const layer = createMapLayer({ name: 'test', scene, PinView: () => null, onPinPress() {} });
  const settings = { apiKey: 'key', mapId: 'map-id', theme: 'day', isInteractive: true };
  const props = { ...settings, ...layer, ...handlers, camera: CAMERA, size: SIZE, ...overrides };
  await act(async () =>
    root.render(createElement(ViewportRefContext, { value: VIEWPORT_REF }, createElement(GoogleMap, props))),
  );
  return createdMaps.at(-1);
}

const getMarker = () => container.querySelector('gmp-advanced-marker');

test('draws a pin as an anchored advanced marker', async () => {
  await renderMap({ scene: { pins: [buildPin({ anchor: { x: 0.5, y: 1 } })] } });
  const { position, title, anchorLeft, anchorTop } = getMarker();
  expect([position, title, anchorLeft, anchorTop]).toEqual([CAMERA.center, 'A pin', '-50%', '-100%']);
});

test('reports a click on a marker', async () => {
  await renderMap({ scene: { pins: [buildPin()] } });
  getMarker().dispatchEvent(new Event('gmp-click'));
  expect(handlers.onPinPress).toHaveBeenCalledWith('test-pin');
});

test('a gliding marker is halfway after half its duration', async () => {
  vi.useFakeTimers();
  useIsMotionReduced.setState(false, true);
  await renderMap({ scene: { pins: [buildPin({ glideDurationMs: 2_000 })] } });
  await renderMap({
    scene: { pins: [buildPin({ glideDurationMs: 2_000, position: { lat: 10, lng: 20.001 } })] },
  });
  vi.advanceTimersByTime(1_000);
  expect(getMarker().position.lng).toBeCloseTo(20.0005, 4);
});

test('draws a line above its casing', async () => {
  const line = { id: 'line', path: [CAMERA.center, { lat: 11, lng: 21 }], color: 'red', width: 3 };
  const map = await renderMap({ scene: { lines: [line] } });
  const [casing, stroke] = [...map.shapes].map((shape) => shape.options);
  expect(stroke).toMatchObject({ path: line.path, strokeColor: 'red', zIndex: casing.zIndex + 1 });
});

test('removes a circle that has left the scene', async () => {
  const circle = { id: 'ring', center: CAMERA.center, radiusM: 250, strokeColor: 'red' };
  const map = await renderMap({ scene: { circles: [circle] } });
  expect(map.shapes.size).toBe(1);
  await renderMap();
  expect(map.shapes.size).toBe(0);
});

test('moves and turns the camera', async () => {
  await renderMap();
  const map = await renderMap({ camera: { center: { lat: 1, lng: 2 }, zoom: 12, headingDeg: 90 } });
  expect(map.camera).toEqual({ center: { lat: 1, lng: 2 }, zoom: 12, heading: 90 });
});

test('reports an idle camera with a wrapped longitude', async () => {
  const map = await renderMap();
  map.moveCamera({ center: { lat: 0, lng: 190 }, zoom: 3 });
  emitMapEvent(map, 'idle');
  expect(handlers.onCameraIdle).toHaveBeenCalledWith({ center: { lat: 0, lng: -170 }, zoom: 3 });
});

test('reports a click on the map', async () => {
  emitMapEvent(await renderMap(), 'click', { lat: 3, lng: 4 });
  expect(handlers.onPress).toHaveBeenCalledWith({ lat: 3, lng: 4 });
});

test('reports a wheel zoom as a user gesture', async () => {
  const map = await renderMap();
  map.element.dispatchEvent(new WheelEvent('wheel', { bubbles: true }));
  expect(handlers.onUserPan).toHaveBeenCalledOnce();
});

test('uses the dark colour scheme at night', async () => {
  expect((await renderMap({ theme: 'night' })).options.colorScheme).toBe('DARK');
});

test('says so when the key is refused', async () => {
  await renderMap();
  act(() => window.gm_authFailure());
  expect(container.textContent).toContain("The map didn't load");
});
