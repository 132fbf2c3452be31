/** The part of the Maps JavaScript API that @vis.gl/react-google-maps calls, written from its types. */

function checkLatLng(latLng) {
  if (!Number.isFinite(latLng?.lat) || !Number.isFinite(latLng?.lng))
    throw new Error(`Not a LatLngLiteral: ${JSON.stringify(latLng)}`);
}

const createLatLng = ({ lat, lng }) => ({ lat: () => lat, lng: () => lng, toJSON: () => ({ lat, lng }) });

class MapObject extends EventTarget {
  constructor(options) {
    super();
    this.options = { ...options };
  }
  setOptions(options) {
    Object.assign(this.options, options);
  }
  addListener(type, listener) {
    return addListener(this, type, listener);
  }
}

class FakeMap extends MapObject {
  shapes = new Set();
  constructor(element, options) {
    super(options);
    this.element = element;
    this.moveCamera(options);
    createdMaps.push(this);
  }
  moveCamera({ center, zoom, heading }) {
    checkLatLng(center);
    this.camera = { center, zoom, heading };
  }
  panTo(center) {
    this.moveCamera({ ...this.camera, center });
  }
  getDiv = () => this.element;
  getCenter = () => createLatLng(this.camera.center);
  getZoom = () => this.camera.zoom;
}

class Shape extends MapObject {
  setMap(map) {
    this.map?.shapes.delete(this);
    this.map = map;
    map?.shapes.add(this);
  }
  getPath = () => this.options.path;
  setPath = (path) => this.setOptions({ path });
  getCenter = () => createLatLng(this.options.center);
  getRadius = () => this.options.radius;
}

class AdvancedMarkerElement extends HTMLElement {
  set map(map) {
    if (map && !map.options.mapId) throw new Error('An advanced marker requires a map with a mapId.');
    if (map) map.element.append(this);
    else this.remove();
  }
  get content() {
    return this.firstChild;
  }
  set content(element) {
    this.replaceChildren(element);
  }
}

function addListener(target, type, listener) {
  const handleEvent = (event) => listener(event.detail);
  target.addEventListener(type, handleEvent);
  return { remove: () => target.removeEventListener(type, handleEvent) };
}

export const createdMaps = [];

export function emitMapEvent(map, type, position) {
  map.dispatchEvent(new CustomEvent(type, { detail: position && { latLng: createLatLng(position) } }));
}

export function installGoogleMapsApi() {
  customElements.define('gmp-advanced-marker', AdvancedMarkerElement);
  const maps = {
    version: '3.62.0',
    Map: FakeMap,
    Polyline: Shape,
    Circle: Shape,
    Settings: { getInstance: () => ({}) },
    event: { addListener, clearInstanceListeners() {} },
    importLibrary: async (name) => (name === 'marker' ? { AdvancedMarkerElement } : maps),
  };
  globalThis.google = { maps };
}
