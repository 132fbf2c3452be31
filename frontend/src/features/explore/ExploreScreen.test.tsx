import { buildDirectoryEntry } from '@packhorn/domain/directory/entry';
import { encodeEntries } from '@packhorn/domain/directory/entry-codec';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildKennel, buildRun } from '../../../../dev/seed/builders';
import { emitFixes, locationSystem, resetLocationSystem } from '../../../testing/fakes/expo-location';
import { layOutMaps, renderSignedIn, seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { useLocationPermission } from '@/platform/location/permission';
import { ExploreScreen } from './ExploreScreen';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-router', () => ({ useIsFocused: () => true, useFocusEffect: () => {} }));

setUpOfflineServices();

const BANGKOK = { city: 'Bangkok', region: '', country: 'TH', lat: 13.754, lng: 100.501 };
const entries = [
  buildDirectoryEntry(buildKennel({ id: 'elk', name: 'Elk H3', shortName: 'EH3' }), [], 0),
  buildDirectoryEntry(
    buildKennel({ ...BANGKOK, id: 'elephant', name: 'Elephant H3', shortName: 'EH3' }),
    [buildRun({ id: 'run', kennelId: 'elephant', start: null })],
    0,
  ),
];

const settleCamera = () => act(() => screen.getByTestId('native-map').props.onRegionChangeComplete());

async function pressNearMe() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Near me' })));
  await act(() => emitFixes([{ lat: 13.9, lng: 100.5 }]));
  await settleCamera();
}

beforeEach(async () => {
  resetLocationSystem();
  useLocationPermission.setState(null, true);
  seedCache('directory-shards', [{ id: 'shard', entries: encodeEntries(entries) }], null);
  seedCache('explore-view', null);
  renderSignedIn(<ExploreScreen isTab />);
  layOutMaps();
  await screen.findByText('2 kennels');
});

test('pins the cached kennels on the native map while offline', () => {
  expect(screen.getByLabelText('Elephant H3, Run posted').props.coordinate).toEqual({
    latitude: expect.closeTo(BANGKOK.lat),
    longitude: expect.closeTo(BANGKOK.lng),
  });
});

test('a tapped pin narrows the list to its kennels', () => {
  fireEvent.press(screen.getByTestId('pin-kennel-elk'));
  expect(screen.getByTestId(/^result-kennel-/)).toHaveTextContent(/Elk H3/);
});

test('tells two kennels with one short name apart by city', async () => {
  fireEvent.changeText(screen.getByLabelText('Search kennels and places'), 'eh3');
  expect(await screen.findByText('EH3 · Bangkok, Thailand')).toBeOnTheScreen();
  expect(screen.getByText('EH3 · Gothenburg, Västra Götaland, Sweden')).toBeOnTheScreen();
});

test('an RSVP from the list shows at once', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Runs' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'RSVP' }));
  expect(await screen.findByRole('checkbox', { name: 'Going' })).toBeOnTheScreen();
});

test("Near me lists the kennels around the phone's position, with their distance", async () => {
  await pressNearMe();
  expect(screen.getByTestId(/^result-kennel-/)).toHaveTextContent(/Elephant H3.*16 km/);
});

test('Near me releases the GPS after one fix', async () => {
  await pressNearMe();
  expect(locationSystem.positionWatchers.size).toBe(0);
});
