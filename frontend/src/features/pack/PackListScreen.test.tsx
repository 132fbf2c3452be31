import { HOUR_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { buildLostAlert, buildRunner, getPositionFromStart } from '../../../../tests/support/pack-builders';
import { renderAt, seedLiveRun, setUpPackScreenTests } from '../../../testing/pack-screens';
import { TEST_USER_ID } from '../../../testing/render-app';
import { PackListScreen } from './PackListScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
setUpPackScreenTests();

function renderList(options = {}) {
  const position = getPositionFromStart(90, 600);
  const runners = [
    buildRunner('finished', position, { activity: 'finished' }),
    buildRunner('standing', position, { activity: 'standing' }),
    buildRunner('moving', position),
    buildRunner('stale', position, { t: Date.now() - 5 * MINUTE_MS }),
  ];
  return renderAt(
    <PackListScreen run={seedLiveRun({ runners, alerts: [buildLostAlert('lost')], ...options })} />,
    null,
  );
}

test('lists the most urgent first', async () => {
  await renderList();
  const userIds = screen.getAllByTestId(/^pack-row-/).map((row) => row.props.testID.replace('pack-row-', ''));
  expect(userIds).toEqual(['lost', 'stale', 'moving', 'standing', 'finished']);
});

test('counts everyone who is not in as still out', async () => {
  await renderList();
  expect(screen.getByTestId('still-out-count')).toHaveTextContent('4Still out');
});

test("gives a stale runner's distance run and last known position", async () => {
  await renderList();
  expect(screen.getByTestId('pack-row-stale')).toHaveTextContent(
    /1.2 km run 600 m E of the start, 5 min ago/,
  );
});

test('warns a hare who ends the run that hashers are still out', async () => {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  await renderList({ hareIds: [TEST_USER_ID] });
  fireEvent.press(screen.getByRole('button', { name: 'End the run' }));
  expect(showAlert.mock.lastCall[1]).toContain('4 hashers are still out');
});

test('offers a hare the start before the start time', async () => {
  await renderList({ hareIds: [TEST_USER_ID], startAt: Date.now() + HOUR_MS });
  expect(screen.getByRole('button', { name: 'Start the run' })).toBeOnTheScreen();
});

test('offers another hasher neither the start nor the end', async () => {
  await renderList();
  expect(screen.queryByRole('button', { name: /the run/ })).toBeNull();
});
