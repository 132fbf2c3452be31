import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { ReportSheet } from './ReportSheet';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('closing a typed report asks first, and "%s" closes it %i times', async (answer, expectedCloseCount) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === answer).onPress());
  const onClose = jest.fn();
  render(<ReportSheet target={{ kind: 'listing', kennelId: 'kennel' }} onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText("What's wrong?"), 'It has closed');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});
