import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { addClipboardListener, getStringAsync, setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { AppState, Dimensions, Platform, StyleSheet, View } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { Navigator } from '@/app/Navigator';
import { useLeavingApp } from '@/hooks/use-leaving-app';
import { highlight } from '@/lib/script/highlight';
import { saveBeforeLeaving, saveNow } from '@/store/autosave-store';
import { useSettings } from '@/store/settings-store';
import { importAndOpen, installServices, storedText } from './support/services';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(),
  addClipboardListener: jest.fn(() => ({ remove: () => undefined })),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));
jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@/lib/script/highlight', () => ({
  highlight: jest.fn(jest.requireActual('@/lib/script/highlight').highlight),
}));

const INDENT = '\u00a0\u00a0';
let gateway;

const lastCommand = () => dispatchCommand.mock.lastCall.slice(1);
let eventCount = 0;
const typeText = (text) => fireEvent(script(), 'change', { nativeEvent: { text, eventCount: ++eventCount } });

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const script = () => screen.getByLabelText('Script');

function Phone() {
  useLeavingApp(saveBeforeLeaving);
  return <Navigator />;
}

async function openProject(text) {
  gateway = await installServices();
  await importAndOpen({ 'inn.dialogue': text });
  jest.useFakeTimers();
  render(<Phone />);
  await press(/^inn, 1 file/);
}

async function openEditor(text) {
  await openProject(text);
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
  typeText('- Ask\n');
  expect(lastCommand()).toEqual(['setTextAndSelection', [eventCount, `- Ask\n${INDENT}`, 8, 8]]);
  await press('do');
  expect(script().props.defaultValue).toBe(`- Ask\n${INDENT}do `);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

describe('on Android, where commands run before views are mounted', () => {
  const mount = () => fireEvent(script(), 'contentSizeChange', { nativeEvent: { contentSize: {} } });
  let os;
  beforeEach(() => {
    os = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => os.restore());

  test('a problem is given the cursor only once the input has its text', async () => {
    await openProject('A\n=> nowhere\nB');
    await act(() => jest.advanceTimersByTimeAsync(500));
    await press(/^All problems/);
    dispatchCommand.mockClear();
    await press(/^Error.*line 2/);
    await screen.findByLabelText('Script');
    // Its first text puts the input's cursor at the end.
    fireEvent(script(), 'selectionChange', { nativeEvent: { selection: { start: 14, end: 14 } } });
    await act(() => jest.advanceTimersByTimeAsync(50));
    expect(dispatchCommand).not.toHaveBeenCalled();
    mount();
    expect(lastCommand()).toEqual(['setTextAndSelection', [0, null, 5, 5]]);
  });

  test('a text is sent before the props that give it back its line height', async () => {
    await openEditor('- Ask');
    mount();
    const givenAtCommand = [];
    dispatchCommand.mockImplementationOnce(() => givenAtCommand.push(script().props.defaultValue));
    typeText('- Ask\n');
    expect([givenAtCommand, script().props.defaultValue]).toEqual([['- Ask'], `- Ask\n${INDENT}`]);
    expect(lastCommand()).toEqual(['setTextAndSelection', [eventCount, `- Ask\n${INDENT}`, 8, 8]]);
  });
});

test('Copy and Cut give other apps tabs, and no other clipboard is read or changed', async () => {
  await openEditor('- A\n\tB');
  const select = async (start, end) => {
    fireEvent(script(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
    await act(() => jest.advanceTimersByTimeAsync(10));
  };
  const copied = async (text) => {
    setStringAsync.mockClear();
    getStringAsync.mockReset().mockResolvedValue(text);
    await act(async () => addClipboardListener.mock.lastCall[0]());
    return [getStringAsync.mock.calls.length, ...setStringAsync.mock.calls.flat()];
  };
  await select(0, 3);
  expect(await copied('- A')).toEqual([0]);
  await select(2, 7);
  expect(await copied('From another app')).toEqual([1]);
  expect(await copied(`A\n${INDENT}B`)).toEqual([1, 'A\n\tB']);
  typeText('- ');
  expect(await copied(`A\n${INDENT}B`)).toEqual([1, 'A\n\tB']);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(await copied('Later')).toEqual([0]);
});

test('with colouring off the input still takes its size from the rows, so that no key measures its text', async () => {
  await openEditor('A');
  await act(async () => useSettings.setState({ colouringOn: false }));
  expect(script()).toHaveStyle(StyleSheet.absoluteFill);
  expect(script()).toHaveProp('scrollEnabled', true);
  await act(async () => useSettings.setState({ colouringOn: true }));
});

test('a key changes none of the text that the input is given, and an undo changes how it is given', async () => {
  await openEditor('A');
  const given = () => [script().props.value, script().props.defaultValue, StyleSheet.flatten(script().props.style)];
  const before = given();
  dispatchCommand.mockClear();
  typeText('AB');
  expect([given(), dispatchCommand.mock.calls]).toEqual([before, []]);
  await press('Undo');
  expect(given().slice(0, 2)).toEqual([undefined, 'A']);
  expect(given()).not.toEqual(before);
});

test('at another text size the input keeps what was typed, and both layers have the same whole sizes', async () => {
  await openEditor('שלום');
  typeText('שלום!');
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, fontScale: 1.118 } }));
  expect(script().props.defaultValue).toBe('שלום!');
  for (const layer of [script(), screen.getByText('שלום!', { includeHiddenElements: true })]) {
    expect(layer).toHaveStyle({ fontSize: 16, lineHeight: 22, textAlign: 'left' });
    expect(layer).toHaveProp('allowFontScaling', false);
  }
  act(() => Dimensions.set({ window }));
});

test('at large text on a narrow phone, the bars stop growing and the keys take another page', async () => {
  await openEditor('=> nowhere');
  const window = Dimensions.get('window');
  const pagesAt = (fontScale) => {
    act(() => Dimensions.set({ window: { ...window, width: 320, fontScale } }));
    return screen.getAllByTestId('snippet-page').length;
  };
  expect([1, 2].map(pagesAt)).toEqual([3, 4]);
  const strip = await screen.findByRole('button', { name: 'Problems: 1 error' });
  const scales = within(strip)
    .getAllByText(/./)
    .map(({ props }) => props.maxFontSizeMultiplier);
  expect(scales).toEqual([1.2, 1.2, 1.2]);
  act(() => Dimensions.set({ window }));
});

test('only the text round the screen is drawn, wherever a long file is scrolled to', async () => {
  // As on a phone, the answer comes at once.
  View.prototype.measure.mockImplementation((answer) => answer(0, 0, 360, 400));
  await openEditor(Array.from({ length: 2000 }, (_, index) => `Line ${index}.`).join('\n'));
  const drawn = () =>
    screen
      .queryAllByText(/Line/, { includeHiddenElements: true })
      .flatMap(({ children }) => children)
      .join();
  const view = screen.getByTestId('script-view');
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 400 } } });
  for (const line of [0, 1000, 1990]) {
    fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: line * 40 } } });
    expect(drawn()).toContain(`Line ${line}.`);
    expect(drawn().match(/Line/g).length).toBeLessThan(250);
  }
  View.prototype.measure.mockReset();
});

test('far text that had no size when it was measured is taken out at its first layout', async () => {
  View.prototype.measure.mockImplementation((answer) => answer(0, 0, 0, 0));
  await openEditor(`${'Near.\n'.repeat(80)}Far.`);
  const hidden = { includeHiddenElements: true };
  expect(screen.getByText('Far.', hidden)).toBeTruthy();
  fireEvent(screen.getByTestId('chunk-space', hidden), 'layout', {
    nativeEvent: { layout: { width: 360, height: 20 } },
  });
  expect(screen.queryByText('Far.', hidden)).toBeNull();
  expect(screen.getByTestId('chunk-space', hidden)).toHaveStyle({ height: 20 });
  View.prototype.measure.mockReset();
});

test('a selection that is reported before its text does not move the cursor astray', async () => {
  await openEditor('a\n\t\tb');
  fireEvent(script(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  typeText(`axy\n${INDENT}${INDENT}b`);
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen.getByTestId('cursor-position')).toHaveTextContent('Ln 1, Col 4');
});

test('going to the background saves at once', async () => {
  await openEditor('A');
  typeText('AB');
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
  typeText('Mira: Hello again');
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
