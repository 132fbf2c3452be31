import { screen } from '@testing-library/react-native';
import { callApi } from '@/platform/firebase/call-api';
import { listenToDocument } from '@/platform/firebase/listeners';
import { useIsOnline } from '@/platform/network/connection';
import { buildRun } from '../../../../dev/seed/builders';
import { setUpOfflineServices } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { AttendeeSheet } from '../check-in/AttendeeSheet';
import { WriteUpScreen } from '../write-ups/WriteUpScreen';

jest.mock('@/platform/firebase/call-api');
jest.mock('@/platform/firebase/listeners');

setUpOfflineServices();

const run = buildRun({ kennelId: 'kennel' });

beforeEach(() => {
  useIsOnline.setState(true, true);
  callApi.mockResolvedValue({ hasPayments: false, hasDrafter: false });
  listenToDocument.mockImplementation((_db, _spec, observer) => {
    observer.onServerData(null);
    return () => {};
  });
});

describe('without a card processor', () => {
  beforeEach(async () => {
    const entry = {
      name: 'Ann',
      userId: 'ann',
      visitorName: null,
      attendances: [{ id: 'record' }],
      charges: [],
    };
    renderScreen(<AttendeeSheet run={run} entry={entry} products={[]} onClose={() => {}} />);
    await screen.findByText("Card payments aren't set up. Take cash instead.");
  });

  test('the card button is disabled', () => {
    expect(screen.getByRole('button', { name: 'Card' })).toBeDisabled();
  });

  test('the cash button is enabled', () => {
    expect(screen.getByRole('button', { name: 'Cash' })).toBeEnabled();
  });
});

describe('without a drafter', () => {
  beforeEach(async () => {
    renderScreen(<WriteUpScreen run={run} />);
    await screen.findByText("AI drafting isn't set up, so this one is all yours.");
  });

  test('the draft button is absent', () => {
    expect(screen.queryByRole('button', { name: 'Draft it' })).toBeNull();
  });

  test('the editor is blank', () => {
    expect(screen.getByLabelText('Write-up')).toHaveDisplayValue('');
  });
});
