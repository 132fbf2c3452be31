import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { buildKennel } from '../../../../dev/seed/builders';
import { renderSignedIn, setUpOfflineServices } from '../../../testing/render-app';
import { StartField } from './StartField';

setUpOfflineServices();

test('a tap on the native map picks the start', () => {
  const onChange = jest.fn();
  renderSignedIn(<StartField start={null} kennel={buildKennel()} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Pick on the map' }));
  fireEvent(screen.getByTestId('start-picker-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  fireEvent.press(screen.UNSAFE_getByType(MapView), {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Start here' }));

  expect(onChange).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
