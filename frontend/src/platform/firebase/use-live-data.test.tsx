import { render } from '@testing-library/react-native';
import { z } from 'zod';
import { setUpOfflineServices } from '../../../testing/render-app';
import { listenToDocument } from './listeners';
import { useDocument } from './use-live-data';

jest.mock('./listeners', () => ({ listenToDocument: jest.fn(() => () => {}) }));

setUpOfflineServices();
beforeEach(() => listenToDocument.mockClear());

function Subscriber() {
  useDocument({ path: 'runs/run', schema: z.unknown() });
  return null;
}

test('two subscribers share one listener', () => {
  render(
    <>
      <Subscriber />
      <Subscriber />
    </>,
  );
  expect(listenToDocument).toHaveBeenCalledTimes(1);
});

test('a subscriber that replaced another keeps its listener across renders', () => {
  const { rerender } = render(<Subscriber key="first" />);
  rerender(<Subscriber key="second" />);
  listenToDocument.mockClear();

  rerender(<Subscriber key="second" />);

  expect(listenToDocument).not.toHaveBeenCalled();
});
