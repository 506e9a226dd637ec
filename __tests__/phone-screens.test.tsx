import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { AppState, TextInput } from 'react-native';
import { Navigator } from '@/app/Navigator';
import { useLeavingApp } from '@/hooks/use-leaving-app';
import { highlight } from '@/lib/script/highlight';
import { saveBeforeLeaving, saveNow } from '@/store/autosave-store';
import { importAndOpen, installServices, storedText } from './support/services';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@/lib/script/highlight', () => ({
  highlight: jest.fn(jest.requireActual('@/lib/script/highlight').highlight),
}));

const INDENT = '\u00a0\u00a0';
let gateway;

// React Native's own mock lacks this method of the real input.
const setSelection = (TextInput.prototype.setSelection = jest.fn());

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const script = () => screen.getByLabelText('Script');

function Phone() {
  useLeavingApp(saveBeforeLeaving);
  return <Navigator />;
}

async function openEditor(text) {
  gateway = await installServices();
  await importAndOpen({ 'inn.dialogue': text });
  jest.useFakeTimers();
  render(<Phone />);
  await press(/^inn, 1 file/);
  await press(/^inn\.dialogue/);
  await screen.findByLabelText('Script');
}

afterEach(async () => {
  await act(saveNow);
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("the phone's input indents after Enter, and a key gives a light tap", async () => {
  await openEditor('- Ask');
  fireEvent.changeText(script(), '- Ask\n');
  expect(script().props.value).toBe(`- Ask\n${INDENT}`);
  expect(setSelection).toHaveBeenLastCalledWith(8, 8);
  await press('do');
  expect(script().props.value).toBe(`- Ask\n${INDENT}do `);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a selection that iOS reports before its text does not move the cursor astray', async () => {
  await openEditor('a\n\t\tb');
  fireEvent(script(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  fireEvent.changeText(script(), `axy\n${INDENT}${INDENT}b`);
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen.getByTestId('cursor-position')).toHaveTextContent('Ln 1, Col 4');
});

test('going to the background saves at once', async () => {
  await openEditor('A');
  fireEvent.changeText(script(), 'AB');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(await storedText('inn')).toBe('AB');
});

test('when a screen throws, the text is saved and can still be copied or shared', async () => {
  await openEditor('Mira: Hello');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const working = highlight.getMockImplementation();
  highlight.mockImplementation(() => {
    throw new Error('a fault in drawing');
  });
  fireEvent.changeText(script(), 'Mira: Hello again');
  highlight.mockImplementation(working);
  logged.mockRestore();

  await press('Copy text');
  await press('Share file');
  expect(setStringAsync).toHaveBeenCalledWith('Mira: Hello again');
  expect(gateway.shared.map(({ name, bytes }) => [name, Buffer.from(bytes).toString()])).toEqual([
    ['inn.dialogue', 'Mira: Hello again'],
  ]);
  expect(await storedText('inn')).toBe('Mira: Hello again');
  await press('Back to Library');
  await waitFor(() => expect(screen.getByText('Library')).toBeOnTheScreen());
});
