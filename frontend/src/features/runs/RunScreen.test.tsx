import { HOUR_MS } from '@packhorn/domain/constants';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildRun } from '../../../../dev/seed/builders';
import { layOutMaps, seedCache, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { RunScreen } from './RunScreen';

setUpOfflineServices();

async function renderRun(overrides) {
  renderScreen(<RunScreen run={buildRun({ kennelId: 'kennel', ...overrides })} />);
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

test('links a hare to the end of a live run', async () => {
  await renderRun({ startAt: Date.now() - HOUR_MS, hareIds: [TEST_USER_ID] });
  expect(screen.getByText('See who is out, and end the run')).toBeOnTheScreen();
});

test('does not link other hashers to the end of a live run', async () => {
  await renderRun({ startAt: Date.now() - HOUR_MS });
  expect(screen.queryByText(/end the run/)).toBeNull();
});
