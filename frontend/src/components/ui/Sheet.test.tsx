import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn, setUpOfflineServices } from '../../../testing/render-app';
import { Sheet } from './Sheet';

setUpOfflineServices();

async function dragHeader(distance) {
  const onClose = jest.fn();
  renderSignedIn(<Sheet title="Filters" onClose={onClose} />);
  const header = await screen.findByTestId('sheet-header');
  fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(header, 'responderRelease', { nativeEvent: { pageY: 300 + distance } });
  return onClose;
}

test('a long drag down closes the sheet', async () => {
  expect(await dragHeader(120)).toHaveBeenCalledTimes(1);
});

test.each([20, -120])('a drag of %i points leaves the sheet open', async (distance) => {
  expect(await dragHeader(distance)).not.toHaveBeenCalled();
});
