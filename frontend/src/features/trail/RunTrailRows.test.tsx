import { LOOP } from '@packhorn/domain/testing/positions';
import { readGpx } from '@packhorn/domain/trail/gpx-reader';
import { getSegmentsLengthM } from '@packhorn/domain/trail/trail-line';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { act } from 'react';
import { buildRun } from '../../../../dev/seed/builders';
import { buildRecordedChunks } from '../../../../dev/seed/recorded-tracks';
import { buildMark, buildTrailLine } from '../../../../dev/seed/trail-builders';
import { disk } from '../../../testing/fakes/expo-file-system';
import { renderSignedIn, seedCache, setUpOfflineServices, TEST_USER_ID } from '../../../testing/render-app';
import { RunTrailRows } from './RunTrailRows';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

setUpOfflineServices();

const pressControl = (text) => act(async () => fireEvent.press(screen.getByText(text)));
const readSharedGpx = () => readGpx(disk.get(shareAsync.mock.lastCall[0]).toString());

/** Renders the rows for a member who has the whole trail and a 300 m track on disk. */
async function renderRows({ revealMode = 'now', lostAlert = null } = {}) {
  const run = buildRun({ kennelId: 'kennel', startAt: Date.now() - 100_000 });
  seedCache('memberships', [
    { id: 'membership', kennelId: 'kennel', userId: TEST_USER_ID, roles: ['member'] },
  ]);
  seedCache(`trail-state-${run.id}`, { revealMode });
  seedCache(`trail-lost-alert-${run.id}`, lostAlert);
  seedCache(`trail-lines-${run.id}`, [buildTrailLine([LOOP])]);
  seedCache(`marks-${run.id}`, [buildMark({ official: true, note: 'By the oak' })]);
  seedCache(
    `own-track-${run.id}`,
    buildRecordedChunks({ userId: TEST_USER_ID, startAt: run.startAt, endAt: run.startAt + 100_000 }),
  );
  renderSignedIn(<RunTrailRows run={run} />);
  await screen.findByText('Export my track');
}

beforeEach(() => shareAsync.mockReset());

describe('exporting', () => {
  test("shares the user's own track", async () => {
    await renderRows();
    await pressControl('Export my track');
    expect(getSegmentsLengthM(readSharedGpx().segments)).toBeCloseTo(300, 0);
  });

  test('shares the trail with its marks', async () => {
    await renderRows();
    await pressControl('Export the trail');
    expect(readSharedGpx()).toMatchObject({
      name: 'Runners',
      waypoints: [{ name: 'Check', description: 'By the oak' }],
    });
  });

  test('gives the share sheet a GPX extension and type', async () => {
    await renderRows();
    await pressControl('Export the trail');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.gpx$/), {
      mimeType: 'application/gpx+xml',
    });
  });

  test('shows an error when the share sheet fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    shareAsync.mockRejectedValue(new Error('Another share request is being processed.'));
    await renderRows();
    await pressControl('Export my track');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });
});

describe('a hidden trail that is still on disk', () => {
  test('shows while the lost alert is open', async () => {
    await renderRows({ revealMode: 'afterRun', lostAlert: { resolved: false } });
    expect(screen.getByText('4.0 km · Official trail')).toBeOnTheScreen();
  });

  test.each(['afterRun', 'progressive'])(
    'cannot be exported in mode %s once the alert is resolved',
    async (revealMode) => {
      await renderRows({ revealMode, lostAlert: { resolved: true } });
      expect(screen.queryByText('Export the trail')).toBeNull();
    },
  );
});
