import { act, screen } from '@testing-library/react-native';
import { requestLocationPermission } from '@/platform/location/permission';
import { setUpOfflineServices } from '../../../testing/render-app';
import { renderScreen } from '../../../testing/render-screen';
import { NearbyRuns } from './NearbyRuns';

setUpOfflineServices();
afterEach(() => jest.useRealTimers());

test('suggests a search after 15 s without a fix', async () => {
  await requestLocationPermission();
  jest.useFakeTimers();
  renderScreen(<NearbyRuns />);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Still looking for you')).toBeOnTheScreen();
});
