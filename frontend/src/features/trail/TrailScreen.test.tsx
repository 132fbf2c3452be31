import { LOOP } from '@packhorn/domain/testing/positions';
import { writeGpx } from '@packhorn/domain/trail/gpx-writer';
import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { buildRun } from '../../../../dev/seed/builders';
import { buildTrailLine } from '../../../../dev/seed/trail-builders';
import { disk } from '../../../testing/fakes/expo-file-system';
import {
  layOutMaps,
  renderSignedIn,
  seedCache,
  setUpOfflineServices,
  TEST_USER_ID,
} from '../../../testing/render-app';
import { TrailScreen } from './TrailScreen';

const mockPickedUri = 'file:///cache/picked.gpx';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: mockPickedUri }] }),
}));
jest.mock('@/components/ui/use-discard-guard', () => ({ useDiscardGuard: () => {} }));

setUpOfflineServices();

const pressControl = (label) => act(async () => fireEvent.press(screen.getByRole('button', { name: label })));
const pressMap = ({ lat, lng }) =>
  fireEvent.press(screen.getByTestId('native-map'), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
  });

async function renderScreen({ hareIds = [TEST_USER_ID], lines = [] } = {}) {
  const run = buildRun({ kennelId: 'kennel', hareIds });
  seedCache(`trail-lines-${run.id}`, lines);
  renderSignedIn(<TrailScreen run={run} />);
  await act(async () => layOutMaps());
}

function importFile(content) {
  disk.set(mockPickedUri, Buffer.from(content));
  return pressControl('Import GPX');
}

test('someone who is no hare gets no tools', async () => {
  await renderScreen({ hareIds: ['other'] });
  expect(screen.getByText("For this run's hares")).toBeOnTheScreen();
  expect(screen.queryByText('Draw')).toBeNull();
});

test('a drawn line is saved without the point that was undone', async () => {
  await renderScreen();
  await pressControl('Draw');
  pressMap(LOOP[1]);
  pressMap(LOOP[2]);
  await pressControl('Undo');
  await pressControl('Save line');
  expect(screen.getByText('1.0 km · Yours')).toBeOnTheScreen();
});

test("a co-hare's line shows its length and cannot be edited", async () => {
  await renderScreen({ hareIds: [TEST_USER_ID, 'hare'], lines: [buildTrailLine([LOOP])] });
  expect(screen.getByText('4.0 km')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Edit|Delete/)).toBeNull();
});

test('a picked GPX file becomes a line', async () => {
  await renderScreen();
  await importFile(writeGpx('', [{ name: 'Square', segments: [LOOP] }], []));
  await pressControl('Add line');
  expect(screen.getByTestId('trail-line')).toHaveTextContent(/Square4.0 km/);
});

test('an oversized file is refused and leaves the trail as it was', async () => {
  await renderScreen({ lines: [buildTrailLine([LOOP])] });
  await importFile(Buffer.alloc(11 * 1024 * 1024));
  expect(screen.getByText(/too large: 11 MB/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('trail-line')).toHaveLength(1);
});
