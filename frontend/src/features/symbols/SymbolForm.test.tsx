import { fireEvent, render, screen } from '@testing-library/react-native';
import { act } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { OfflineError } from '@/platform/errors';
import { callApi } from '@/platform/firebase/call-api';
import { SymbolForm } from './SymbolForm';

jest.mock('expo-router', () => ({ router: { canGoBack: () => true, back: () => {} } }));
jest.mock('@/components/ui/use-discard-guard', () => ({ useDiscardGuard: () => () => {} }));
jest.mock('@/platform/firebase/call-api', () => ({ callApi: jest.fn() }));

const DIAGONAL = {
  kind: 'drawing',
  strokes: [
    {
      points: [
        { x: 0, y: 0 },
        { x: 50, y: 50 },
      ],
    },
  ],
};

const pressControl = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

function drawLineTo(x, y) {
  const events = [
    { state: State.BEGAN, x: 0, y: 0 },
    { state: State.ACTIVE, x: 0, y: 0 },
    { x, y },
    { state: State.END, x, y },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId('draw'), events));
}

async function saveDesign() {
  await pressControl('Save symbol');
  return callApi.mock.lastCall?.[1].design;
}

beforeEach(async () => {
  callApi.mockReset();
  render(<SymbolForm kennelId="kennel" symbol={null} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Slash'));
});

test('a finger stroke is saved as points', async () => {
  await drawLineTo(112, 112);
  expect((await saveDesign()).glyph).toEqual(DIAGONAL);
});

test('undo removes only the last stroke', async () => {
  await drawLineTo(112, 112);
  await drawLineTo(200, 0);
  await pressControl('Undo stroke');
  expect((await saveDesign()).glyph).toEqual(DIAGONAL);
});

test('a cleared drawing is not saved', async () => {
  await drawLineTo(112, 112);
  await pressControl('Clear drawing');
  expect(await saveDesign()).toBeUndefined();
  expect(screen.getByText('Draw the symbol first.')).toBeOnTheScreen();
});

test('a drawing survives a look at the letters', async () => {
  await drawLineTo(112, 112);
  await pressControl('Letters', 'tab');
  await pressControl('Draw', 'tab');
  expect((await saveDesign()).glyph).toEqual(DIAGONAL);
});

test('the library suggests a meaning and keeps the typed name', async () => {
  await pressControl('Library', 'tab');
  await pressControl('Caution');
  expect(await saveDesign()).toMatchObject({ label: 'Slash', meaning: 'hazard' });
});

test('a failed save is shown and keeps the drawing', async () => {
  callApi.mockRejectedValueOnce(new OfflineError());
  await drawLineTo(112, 112);
  await saveDesign();
  expect(screen.getByText(/Check your signal/)).toBeOnTheScreen();
  expect((await saveDesign()).glyph).toEqual(DIAGONAL);
});
