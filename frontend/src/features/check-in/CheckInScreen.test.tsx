import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { LaneSender } from '@/platform/outbox/lane-sender';
import { UserIdContext, useSession } from '@/platform/session';
import { files } from '@/platform/storage/files';
import { buildRun, createId } from '../../../../dev/seed/builders';
import { buildCashPayment, buildCheckIn } from '../../../../dev/seed/check-in-builders';
import { renderSignedIn, seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { storeAcknowledgedOperations } from './acknowledged-operations';
import { checkInLane } from './check-in-actions';
import { CheckInScreen } from './CheckInScreen';

setUpOfflineServices();

const MEMBER_IDS = ['Ann', 'Bob', 'Cat'];

let run, officerId;

// A new officer has nothing in memory, so each test starts from the disk as a cold start does.
beforeEach(() => {
  officerId = createId('officer');
  run = buildRun({ kennelId: 'kennel' });
  useSession.setState({ userId: officerId });
  const cacheEntries = {
    'kennel-memberships-kennel': MEMBER_IDS.map((id) => ({
      id,
      kennelId: 'kennel',
      userId: id,
      roles: ['member'],
    })),
    'lookup-users': MEMBER_IDS.map((id) => ({
      id,
      hashName: id,
      searchName: id,
      homeKennelId: null,
      createdAt: 0,
    })),
    [`run-attendance-${run.id}`]: [],
    [`run-charges-${run.id}`]: [],
  };
  for (const [cacheKey, data] of Object.entries(cacheEntries)) seedCache(cacheKey, data, officerId);
});

// FlatList renders further rows from a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const toRecord = (operation) => ({ runId: run.id, officerId, description: '', operation });

async function renderCheckIn(overrides) {
  renderSignedIn(
    <UserIdContext value={officerId}>
      <CheckInScreen run={{ ...run, ...overrides }} />
    </UserIdContext>,
  );
  await screen.findByText('Ann');
}

function queueInEarlierLaunch(userIds) {
  const sender = new LaneSender(checkInLane, {
    files,
    userId: officerId,
    canSend: () => false,
    onChange() {},
  });
  for (const userId of userIds) sender.enqueue(userId, toRecord(buildCheckIn(userId)));
}

test('three offline check-ins are still pending after a restart', async () => {
  queueInEarlierLaunch(MEMBER_IDS);
  await renderCheckIn();
  expect(screen.getByText('3 pending')).toBeOnTheScreen();
});

test('a queue file that ends in half a record keeps the records before and after it', async () => {
  queueInEarlierLaunch(['Ann']);
  files.append(`${officerId}.outbox.check-ins.jsonl`, '\n{"version":1,"operation":"pu');
  queueInEarlierLaunch(['Bob']);
  await renderCheckIn();
  expect(screen.getByText('2 pending')).toBeOnTheScreen();
});

test('cash uploaded in the background is counted while the cached ledger is outdated', async () => {
  const checkIn = buildCheckIn('Ann');
  storeAcknowledgedOperations([checkIn, buildCashPayment(checkIn)].map(toRecord));
  await renderCheckIn();
  expect(screen.getByTestId('cash-total')).toHaveTextContent('£5.00');
});

test('a run that was never loaded still takes check-ins, with a warning', async () => {
  await renderCheckIn({ id: 'uncached' });
  pressButton('Check in Ann');
  expect(screen.getByTestId('sync-banner')).toHaveTextContent(/1 pending.*may be missing/);
});

test('the list shows when one profile is missing', async () => {
  await renderCheckIn({ hareIds: ['deleted'] });
  expect(screen.getByText('Unknown hasher')).toBeOnTheScreen();
});

test('a check-in on a free run adds nothing to the cash total', async () => {
  await renderCheckIn({ feeMinor: 0 });
  pressButton('Check in Ann');
  expect(screen.getByTestId('checked-in-total')).toHaveTextContent('1');
  expect(screen.getByTestId('cash-total')).toHaveTextContent('£0.00');
});

test('one tap also takes the fee while the cash switch is on', async () => {
  await renderCheckIn();
  fireEvent(screen.getByLabelText('Take £5.00 cash with each tap'), 'valueChange', true);
  pressButton('Check in Ann');
  expect(screen.getByTestId('cash-total')).toHaveTextContent('£5.00');
});

test.each([
  ['5', '£5.00'],
  ['5.50', '£5.50'],
  ['5,50', '£5.50'],
])('a fee typed as "%s" is taken as %s', async (text, expected) => {
  await renderCheckIn({ feeMinor: 800 });
  pressButton('Check in Ann');
  pressButton('Payments of Ann');
  fireEvent.changeText(screen.getByLabelText('Their fee (GBP)'), text);
  pressButton('Cash');
  expect(screen.getByTestId('cash-total')).toHaveTextContent(expected);
});

test('undoing a check-in asks through the system alert', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, [, confirmButton]) => confirmButton.onPress());
  await renderCheckIn();
  pressButton('Check in Ann');
  pressButton('Payments of Ann');
  pressButton('Undo check-in');
  expect(await screen.findByRole('button', { name: 'Check in Ann' })).toBeOnTheScreen();
});

test('a kennel that charges in kronor is told that cards take pounds, even offline', async () => {
  await renderCheckIn({ currency: 'SEK' });
  pressButton('Check in Ann');
  pressButton('Payments of Ann');
  expect(screen.getByText('Cards work only for kennels that charge in pounds.')).toBeOnTheScreen();
});
