import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { buildRun } from '../../../../dev/seed/builders';
import { renderSignedIn, setUpOfflineServices } from '../../../testing/render-app';
import { RunTravelRows } from './RunTravelRows';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

setUpOfflineServices();

const renderRows = (overrides) =>
  renderSignedIn(<RunTravelRows run={buildRun({ kennelId: 'kennel', ...overrides })} />);
const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));

test("directions open the platform's map app at the start", async () => {
  renderRows({ start: { lat: 1.5, lng: -2.25 } });
  await pressText('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=1.500000,-2.250000',
      android: 'https://www.google.com/maps/dir/?api=1&destination=1.500000%2C-2.250000',
    }),
  );
});

test('a run whose start is not announced has no directions', () => {
  renderRows({ start: null });
  expect(screen.queryByText('Directions')).toBeNull();
});

test('the calendar file goes to the share sheet', async () => {
  renderRows({});
  await pressText('Add to calendar');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\.ics$/),
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
});
