import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';
import { buildRun } from '../../../../dev/seed/builders';
import { renderSignedIn, seedCache, setUpOfflineServices } from '../../../testing/render-app';
import { TvScreen } from './TvScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-router', () => ({ Stack: { Screen: jest.fn(() => null) } }));

setUpOfflineServices();

beforeEach(async () => {
  seedCache('follow-link-run', 'token');
  renderSignedIn(<TvScreen run={buildRun({ id: 'run', kennelId: 'kennel' })} />);
  fireEvent(screen.getByTestId('tv-view'), 'layout', {
    nativeEvent: { layout: { width: 844, height: 390 } },
  });
  await screen.findByTestId('qr-code');
});

test('asks the navigator for landscape', () => {
  expect(screen.UNSAFE_getByType(Stack.Screen).props.options.orientation).toBe('landscape');
});

test('keeps the screen awake', () => {
  expect(useKeepAwake).toHaveBeenCalled();
});

test('says that it is not connected', () => {
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});
