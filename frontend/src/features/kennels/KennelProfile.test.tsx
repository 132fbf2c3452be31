import { buildDirectoryEntry } from '@packhorn/domain/directory/entry';
import { encodeEntries } from '@packhorn/domain/directory/entry-codec';
import { screen } from '@testing-library/react-native';
import { buildKennel, buildRun } from '../../../../dev/seed/builders';
import { renderSignedIn, seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { KennelProfile } from './KennelProfile';

jest.mock('expo-router', () => ({ useIsFocused: () => true, useFocusEffect: () => {} }));

setUpOfflineServices();

beforeEach(() => {
  const run = buildRun({ kennelId: 'elk', title: 'Mud run', number: null });
  const entries = encodeEntries([buildDirectoryEntry(buildKennel({ id: 'elk', name: 'Elk H3' }), [run], 0)]);
  seedCache('directory-shards', [{ id: 'shard', entries }], null);
});

test('offline, a kennel that was never opened shows its directory entry', async () => {
  renderSignedIn(<KennelProfile kennelId="elk" />);
  expect(await screen.findByText('Elk H3')).toBeOnTheScreen();
  expect(screen.getByText('Mud run')).toBeOnTheScreen();
});

test('offline, a kennel that the directory lacks waits for a connection', async () => {
  renderSignedIn(<KennelProfile kennelId="unknown" />);
  expect(await screen.findByText(/will load this kennel/)).toBeOnTheScreen();
});
