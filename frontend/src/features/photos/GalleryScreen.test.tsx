import { PHOTO_MAX_BYTES } from '@packhorn/domain/photos/photo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setDoc } from 'firebase/firestore';
import { ToastHost } from '@/components/ui/toast';
import { getLaneSender } from '@/platform/outbox/outbox';
import { getServices, setServices } from '@/platform/services';
import { buildRun } from '../../../../dev/seed/builders';
import { disk } from '../../../testing/fakes/expo-file-system';
import { pickerState } from '../../../testing/fakes/expo-image-picker';
import { localMediaStore } from '../../../testing/local-media-store';
import { renderSignedIn, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { GalleryScreen } from './GalleryScreen';
import { deleteQueuedPhoto, getQueuedImageUri, photoLane } from './photo-lane';

jest.mock('expo-image-picker', () => require('../../../testing/fakes/expo-image-picker'));
jest.mock('expo-image-manipulator', () => require('../../../testing/fakes/expo-image-manipulator'));
jest.mock('firebase/firestore', () => ({ ...jest.requireActual('firebase/firestore'), setDoc: jest.fn() }));
jest.mock('@/platform/location/use-live-fix', () => ({ useLiveFix: () => mockFix }));

const PICKED_URI = 'file:///cache/picked.jpg';
/** The markers of a JPEG that has no metadata. */
const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

let mockFix;

setUpOfflineServices();

const getSender = () => getLaneSender(photoLane, TEST_USER_ID);

beforeEach(() => {
  setServices({ ...getServices(), mediaStore: localMediaStore });
  setDoc.mockReset();
  getSender().discardWhere(() => true);
  disk.set(PICKED_URI, JPEG_BYTES);
  Object.assign(pickerState, { asset: { uri: PICKED_URI, fileSize: JPEG_BYTES.length }, allowsCamera: true });
  mockFix = { lat: 1, lng: 2, t: Date.now(), accuracy: 5 };
  renderSignedIn(
    <>
      <GalleryScreen run={buildRun({ kennelId: 'kennel' })} />
      <ToastHost />
    </>,
  );
});

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openEditor(sourceButtonName) {
  await pressButton(sourceButtonName);
  await screen.findByText('New photo');
}

async function postPhoto(sourceButtonName) {
  await openEditor(sourceButtonName);
  await pressButton('Post photo');
  await screen.findByText('1 photo waiting to upload');
  return getSender().getSnapshot().pending[0];
}

test("a camera photo takes the phone's position", async () => {
  expect(await postPhoto('Camera')).toMatchObject({ lat: 1, lng: 2 });
});

test('a camera photo does not take an old fix', async () => {
  mockFix.t -= 300_000;
  expect(await postPhoto('Camera')).toMatchObject({ lat: null, lng: null });
});

test("a library photo does not take the phone's position", async () => {
  expect(await postPhoto('Add a photo')).toMatchObject({ lat: null, lng: null });
});

test('a queued photo is a resized JPEG in the document directory', async () => {
  const uri = getQueuedImageUri(await postPhoto('Camera'));
  expect(uri).toMatch(/^file:\/\/\/document\//);
  expect(JSON.parse(disk.get(uri))).toEqual({ width: 1_600, height: 1_200, format: 'jpeg' });
});

test('a failed send keeps the queued image', async () => {
  const photo = await postPhoto('Camera');
  setDoc.mockRejectedValueOnce(new Error('unavailable'));
  await expect(photoLane.send(getServices().firebase, [photo])).rejects.toThrow('unavailable');
  expect(getQueuedImageUri(photo)).not.toBeNull();
});

test('a successful send deletes the queued image', async () => {
  const photo = await postPhoto('Camera');
  await photoLane.send(getServices().firebase, [photo]);
  expect(getQueuedImageUri(photo)).toBeNull();
});

test('a photo whose position is refused is posted without it', async () => {
  const photo = await postPhoto('Camera');
  setDoc.mockRejectedValueOnce({ code: 'permission-denied' });
  await photoLane.send(getServices().firebase, [photo]);
  expect(setDoc.mock.calls.map(([, { lat }]) => lat)).toEqual([1, null]);
});

test('a photo that is deleted during its upload is not posted', async () => {
  const photo = await postPhoto('Camera');
  const put = () => act(async () => deleteQueuedPhoto(photo));
  setServices({ ...getServices(), mediaStore: { ...localMediaStore, put } });
  await photoLane.send(getServices().firebase, [photo]);
  expect(setDoc).not.toHaveBeenCalled();
});

test('deleting a queued photo deletes the bytes of an interrupted upload', async () => {
  const photo = await postPhoto('Camera');
  const key = await localMediaStore.put({ runId: photo.runId, photoId: photo.id, bytes: JPEG_BYTES });
  await act(async () => deleteQueuedPhoto(photo));
  await photoLane.send(getServices().firebase, getSender().getSnapshot().pending);
  expect(disk.has(localMediaStore.url(key))).toBe(false);
});

test('a caption of 281 characters is refused', async () => {
  await openEditor('Camera');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'a'.repeat(281));
  await pressButton('Post photo');
  expect(await screen.findByText('Keep it to 280 characters.')).toBeOnTheScreen();
});

test('a file over 15 MB is refused', async () => {
  pickerState.asset.fileSize = PHOTO_MAX_BYTES + 1;
  await pressButton('Add a photo');
  expect(await screen.findByText(/over 15 MB/)).toBeOnTheScreen();
});

test('a refused camera permission is explained', async () => {
  pickerState.allowsCamera = false;
  await pressButton('Camera');
  expect(await screen.findByText(/Allow Packhorn to use the camera/)).toBeOnTheScreen();
});
