import { HOUR_MS } from '@packhorn/domain/constants';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerFixConsumers } from '@/platform/location/background-location';
import { getLaneSender } from '@/platform/outbox/outbox';
import { DEFAULT_POSITION as START } from '../../../../dev/seed/builders';
import { getPositionFromStart } from '../../../../tests/support/pack-builders';
import { locationSystem } from '../../../testing/fakes/expo-location';
import {
  advanceTime,
  moveTo,
  renderAt,
  seedLiveRun,
  setUpPackScreenTests,
} from '../../../testing/pack-screens';
import { TEST_USER_ID } from '../../../testing/render-app';
import { PackScreen } from '../pack/PackScreen';
import { lostAlertLane } from './lost-alert-lane';
import { unsentAlertConsumer } from './lost-fix-consumers';
import { writeLostAlert } from './lost-alert-documents';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('./lost-alert-documents', () => ({
  ...jest.requireActual('./lost-alert-documents'),
  writeLostAlert: jest.fn(),
}));
// The outbox sees a connected network, and `writeLostAlert` decides whether it reaches the server.
jest.mock('@/platform/network/connection', () => ({
  ...jest.requireActual('@/platform/network/connection'),
  isOnline: () => true,
}));
setUpPackScreenTests();

const acceptWrites = () => writeLostAlert.mockImplementation(async (_db, _runId, alert) => alert);
const rejectWrites = (code) => writeLostAlert.mockRejectedValue({ code });
const getNotice = () => screen.getByTestId('own-lost-alert');

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function sendAlert(label = 'Send alert') {
  await pressButton("I'm Lost");
  await pressButton(label);
}

beforeAll(() => registerFixConsumers([unsentAlertConsumer]));

beforeEach(async () => {
  acceptWrites();
  await act(() => getLaneSender(lostAlertLane, TEST_USER_ID).flush());
  writeLostAlert.mockClear();
  await renderAt(<PackScreen run={seedLiveRun()} />, START);
});

test('one press sends nothing', async () => {
  await pressButton("I'm Lost");
  expect(writeLostAlert).not.toHaveBeenCalled();
});

test('twice in 21 s moves the same alert', async () => {
  const nextPosition = getPositionFromStart(0, 60);
  await sendAlert();
  await advanceTime(21_000);
  await moveTo(nextPosition);
  await sendAlert('Move my pin here');

  const [first, second] = writeLostAlert.mock.calls.map(([, , alert]) => alert);
  expect(second).toMatchObject({ id: first.id, raisedAt: first.raisedAt, ...nextPosition });
  expect(screen.getAllByTestId(/^lost-/)).toHaveLength(1);
});

test('a refused alert is shown as not sent, without a pin', async () => {
  rejectWrites('permission-denied');
  await sendAlert();
  expect(getNotice()).toHaveTextContent(/Alert not sent.*wasn't accepted/);
  expect(screen.queryByTestId(`lost-${TEST_USER_ID}`)).toBeNull();
});

test('a resolution is shown as resolved only once it is acknowledged', async () => {
  await sendAlert();
  rejectWrites('unavailable');
  await pressButton("I'm found");
  expect(getNotice()).toHaveTextContent(/Calling off your alert/);

  acceptWrites();
  await advanceTime(5_000);
  expect(getNotice()).toHaveTextContent(/Alert resolved/);
});

describe('on Wi-Fi without internet, an alert', () => {
  beforeEach(async () => {
    rejectWrites('unavailable');
    await sendAlert();
  });

  test('is shown as not sent yet', () => {
    expect(getNotice()).toHaveTextContent(/Alert not sent yet/);
  });

  test('is retried until it arrives, once', async () => {
    await advanceTime(12_000);
    writeLostAlert.mockClear();
    acceptWrites();
    await advanceTime(30_000);
    expect(writeLostAlert).toHaveBeenCalledTimes(1);
    expect(getNotice()).toHaveTextContent(/Alert sent/);
  });

  test('keeps the location task running only until it is sent', async () => {
    expect(locationSystem.locationTasks.size).toBe(1);
    acceptWrites();
    await advanceTime(5_000);
    await moveTo(START);
    expect(locationSystem.locationTasks.size).toBe(0);
  });
});

describe('without a position, an alert', () => {
  beforeEach(async () => {
    screen.unmount();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await renderAt(<PackScreen run={seedLiveRun()} />, null);
    await sendAlert();
  });

  test('is sent, and says that it has none', () => {
    expect(getNotice()).toHaveTextContent(/Alert sent.*no position/);
  });

  test('gets the first fix as its position', async () => {
    await moveTo(START);
    await advanceTime(0);
    const [first, second] = writeLostAlert.mock.calls.map(([, , alert]) => alert);
    expect(second).toMatchObject({ raisedAt: first.raisedAt, ...START });
  });

  test('does not publish a fix that comes an hour later', async () => {
    jest.setSystemTime(Date.now() + HOUR_MS);
    await moveTo(START);
    await advanceTime(0);
    expect(writeLostAlert).toHaveBeenCalledTimes(1);
  });
});
