import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getDocFromServer } from 'firebase/firestore';
import { useIsOnline } from '@/platform/network/connection';
import { useSession } from '@/platform/session';
import { files } from '@/platform/storage/files';
import { buildRun } from '../../../../dev/seed/builders';
import { setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { beginSession } from '../tracking/tracking-session';
import { getTrackedRunId } from '../tracking/use-tracked-run-id';
import { eraseLocalAccountData, watchSignedOutAccounts } from './local-account-data';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  getDocFromServer: jest.fn(),
}));

setUpOfflineServices();

const listUserFiles = (userId) => files.list().filter((name) => name.startsWith(`${userId}.`));

test("deletes the user's queued photos and records", async () => {
  files.write(`${TEST_USER_ID}.photo.queued.jpg`, 'bytes');
  files.write(`${TEST_USER_ID}.outbox.messages.jsonl`, 'record');
  await eraseLocalAccountData(TEST_USER_ID);
  expect(listUserFiles(TEST_USER_ID)).toEqual([]);
});

test("keeps another user's files", async () => {
  files.write(`${TEST_USER_ID}2.outbox.messages.jsonl`, 'record');
  await eraseLocalAccountData(TEST_USER_ID);
  expect(listUserFiles(`${TEST_USER_ID}2`)).toHaveLength(1);
});

test.each(['ImagePicker/camera.jpg', 'ImageManipulator/crop.jpg', 'DocumentPicker/import', 'my-track.gpx'])(
  'deletes the temporary file %s',
  async (path) => {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });
    await eraseLocalAccountData(TEST_USER_ID);
    expect(file.exists).toBe(false);
  },
);

test("keeps the app's cached assets", async () => {
  const file = new File(Paths.cache, 'ExponentAsset-icons.ttf');
  file.create();
  await eraseLocalAccountData(TEST_USER_ID);
  expect(file.exists).toBe(true);
});

test('stops tracking', async () => {
  beginSession(buildRun({ kennelId: 'kennel', startAt: Date.now() }), TEST_USER_ID);
  await eraseLocalAccountData(TEST_USER_ID);
  expect(getTrackedRunId()).toBeNull();
});

test('deletes the files of a signed-out user once the server says that the account is deleted', async () => {
  getDocFromServer.mockResolvedValue({ exists: () => true });
  watchSignedOutAccounts();
  useSession.setState({ userId: 'deleted' });
  files.write('deleted.outbox.messages.jsonl', 'record');
  useSession.setState({ userId: TEST_USER_ID });

  useIsOnline.setState(true, true);

  await waitFor(() => expect(listUserFiles('deleted')).toEqual([]));
});
