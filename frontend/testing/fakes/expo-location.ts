import { Platform } from 'react-native';
import { isTaskDefined, runTask } from './expo-task-manager';

export const Accuracy = { Highest: 5 };
export const ActivityType = { Fitness: 3 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };

const createInitialState = () => ({
  /** Each is `undetermined`, `granted` or `denied`. */
  permissions: { foreground: 'undetermined', background: 'undetermined' },
  /** The status that each system prompt results in. */
  promptResults: { foreground: 'granted', background: 'granted' },
  isPrecise: true,
  isAppInForeground: true,
  hasCompass: true,
  positionWatchers: new Set(),
  headingWatchers: new Set(),
  /** Options by task name. */
  locationTasks: new Map(),
  /** Regions by task name. */
  geofencingTasks: new Map(),
});

/** The operating system's state. On `globalThis` so that it survives `jest.resetModules`, as it survives a kill. */
export const locationSystem = (globalThis.fakeLocationSystem ??= createInitialState());

export function resetLocationSystem() {
  Object.assign(locationSystem, createInitialState());
}

function getPermission(scope) {
  const status = locationSystem.permissions[scope];
  const accuracies = Platform.OS === 'ios' ? ['full', 'reduced'] : ['fine', 'coarse'];
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    [Platform.OS]: { accuracy: accuracies[locationSystem.isPrecise ? 0 : 1] },
  };
}

function requestPermission(scope) {
  const { permissions, promptResults } = locationSystem;
  if (permissions[scope] === 'undetermined') permissions[scope] = promptResults[scope];
  return getPermission(scope);
}

function requirePermission(scope) {
  if (!getPermission(scope).granted) throw new Error(`The ${scope} location permission is not granted.`);
}

function requireDefinedTask(taskName) {
  if (!isTaskDefined(taskName)) throw new Error(`Task "${taskName}" is not defined.`);
}

function unregisterTask(tasks, taskName) {
  if (!tasks.delete(taskName)) throw new Error(`Task "${taskName}" is not registered.`);
}

function addWatcher(watchers, callback) {
  requirePermission('foreground');
  watchers.add(callback);
  return { remove: () => void watchers.delete(callback) };
}

export const getForegroundPermissionsAsync = async () => getPermission('foreground');
export const getBackgroundPermissionsAsync = async () => getPermission('background');
export const requestForegroundPermissionsAsync = async () => requestPermission('foreground');

export async function requestBackgroundPermissionsAsync() {
  requirePermission('foreground');
  return requestPermission('background');
}

export async function watchPositionAsync(_options, callback) {
  return addWatcher(locationSystem.positionWatchers, callback);
}

/** Without a compass, iOS rejects and Android never calls back. */
export async function watchHeadingAsync(callback) {
  if (!locationSystem.hasCompass && Platform.OS === 'ios')
    throw new Error('Heading updates are unavailable.');
  return addWatcher(locationSystem.headingWatchers, callback);
}

export async function startLocationUpdatesAsync(taskName, options) {
  requirePermission('foreground');
  requireDefinedTask(taskName);
  if (Platform.OS === 'android') {
    if (!options.foregroundService) requirePermission('background');
    else if (!locationSystem.isAppInForeground)
      throw new Error('A foreground service cannot be started from the background.');
  }
  locationSystem.locationTasks.set(taskName, options);
}

export const hasStartedLocationUpdatesAsync = async (taskName) => locationSystem.locationTasks.has(taskName);
export const stopLocationUpdatesAsync = async (taskName) =>
  unregisterTask(locationSystem.locationTasks, taskName);

export async function startGeofencingAsync(taskName, regions) {
  requirePermission('background');
  requireDefinedTask(taskName);
  const maxRegionCount = Platform.OS === 'ios' ? 20 : 100;
  if (regions.length === 0 || regions.length > maxRegionCount)
    throw new Error(`regions.length must be 1 to ${maxRegionCount}, but is ${regions.length}.`);
  locationSystem.geofencingTasks.set(taskName, regions);
}

export async function hasStartedGeofencingAsync(taskName) {
  if (Platform.OS === 'android') requirePermission('background');
  return locationSystem.geofencingTasks.has(taskName);
}

export async function stopGeofencingAsync(taskName) {
  if (Platform.OS === 'android') requirePermission('background');
  unregisterTask(locationSystem.geofencingTasks, taskName);
}

/** Delivers `{ t, lat, lng, accuracy, course }` fixes singly to watchers, and as one batch to registered tasks. */
export async function emitFixes(fixes) {
  const locations = fixes.map(({ t = Date.now(), lat, lng, accuracy = 5, course = -1 }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lng, accuracy, speed: 0, heading: course },
  }));
  for (const location of locations) locationSystem.positionWatchers.forEach((callback) => callback(location));
  for (const taskName of [...locationSystem.locationTasks.keys()]) await runTask(taskName, { locations });
}

/** A `trueHeading` of exactly -1 means unknown. */
export function emitHeading({ trueHeading, magHeading = trueHeading, accuracy = 3 }) {
  if (!locationSystem.hasCompass) return;
  locationSystem.headingWatchers.forEach((callback) => callback({ trueHeading, magHeading, accuracy }));
}

export async function emitGeofenceEvent(identifier, eventType = GeofencingEventType.Enter) {
  for (const [taskName, regions] of locationSystem.geofencingTasks) {
    const region = regions.find((candidate) => candidate.identifier === identifier);
    if (region) await runTask(taskName, { eventType, region });
  }
}
