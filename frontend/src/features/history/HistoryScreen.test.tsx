import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildRun } from '../../../../dev/seed/builders';
import { seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { HistoryScreen } from './HistoryScreen';

setUpOfflineServices();

// The chart starts a timer that it does not clear on unmount.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

beforeEach(async () => {
  const runs = Array.from({ length: 7 }, () => ({
    ...buildRun({
      kennelId: 'elk',
      startAt: Date.now(),
      tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    isHare: false,
  }));
  seedCache('history', { runs, kennelNamesById: { elk: 'Elk H3' } });
  renderScreen(<HistoryScreen />);
  await screen.findByText('Showing your saved history');
});

test('shows the saved totals offline', () => {
  expect(screen.getByTestId('total-runs')).toHaveTextContent('7Runs');
});

test("labels the chart's bar with the month's run count", () => {
  const chart = screen.getByLabelText(/^Runs per month/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(within(chart).getByText('7')).toBeOnTheScreen();
});
