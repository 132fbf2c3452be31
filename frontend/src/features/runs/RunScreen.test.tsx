import { fireEvent, screen } from '@testing-library/react-native';
import { buildRun } from '../../../../dev/seed/builders';
import { layOutMaps, renderSignedIn, seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { RunScreen } from './RunScreen';

setUpOfflineServices();

async function renderRun(overrides) {
  renderSignedIn(<RunScreen run={buildRun({ kennelId: 'kennel', ...overrides })} />);
  layOutMaps();
  await screen.findByText('Hares and trail');
}

test('pins the start on the native Google map', async () => {
  await renderRun({ start: { lat: 1, lng: 2 } });
  expect(screen.getByTestId('start-pin').props.coordinate).toEqual({ latitude: 1, longitude: 2 });
});

test('shows no map while the start is unannounced', async () => {
  await renderRun({ start: null });
  expect(screen.queryByTestId('map')).toBeNull();
});

test('shows an RSVP made offline at once', async () => {
  await renderRun({});
  fireEvent.press(screen.getByRole('button', { name: 'RSVP' }));
  expect(await screen.findByRole('button', { name: 'Going' })).toBeOnTheScreen();
});

test('offers no RSVP on a cancelled run', async () => {
  await renderRun({ cancelledAt: Date.now() });
  expect(screen.queryByRole('button', { name: 'RSVP' })).toBeNull();
});

test('lists an attendee whose profile is missing', async () => {
  seedCache('rsvps-run', [{ id: 'run_gone', runId: 'run', userId: 'gone', state: 'going', updatedAt: 0 }]);
  await renderRun({ id: 'run' });
  expect(screen.getByText('Unknown hasher')).toBeOnTheScreen();
});
