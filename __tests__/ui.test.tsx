import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';
import { breakable } from '@/components/ui/breakable';
import { Button } from '@/components/ui/Button';
import { DialogHost } from '@/components/ui/Dialog';
import { DOUBLE_TAP_MS, TapShield } from '@/components/ui/double-tap';
import { TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { announce, complain, ToastHost } from '@/components/ui/toasts';

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);

const button = (name) => screen.getByRole('button', { name });
const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('one gesture does one thing', () => {
  let clock = 0;
  let done;

  // React Native's own mock lacks this method of the real view.
  View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, right: 300, bottom: 300 });

  const tap = (name, after, x = 100) =>
    fireEvent.press(button(name), { nativeEvent: { pageX: x, pageY: 100, timestamp: (clock += after) } });

  function Steps({ labels }) {
    const [step, setStep] = useState(0);
    const label = labels[step] ?? 'End';
    const press = () => (done.push(label), setStep(step + 1));
    return <Button label={label} repeats={label === 'Continue'} onPress={press} />;
  }

  function show(...labels) {
    done = [];
    clock += 10_000;
    render([<Steps key="steps" labels={labels} />, <TapShield key="shield" />]);
  }

  test('what appears under the finger is not pressed until the double tap is over', () => {
    show('Fix', 'Next fix');
    tap('Fix', 0);
    tap('Next fix', 150, 110);
    expect(done).toEqual(['Fix']);
    tap('Next fix', DOUBLE_TAP_MS);
    expect(done).toEqual(['Fix', 'Next fix']);
  });

  test('a quick tap on another place counts, as does a press from a screen reader', () => {
    show('One', 'Two', 'Three');
    tap('One', 0);
    tap('Two', 50, 144);
    fireEvent.press(button('Three'), { nativeEvent: {} });
    expect(done).toEqual(['One', 'Two', 'Three']);
  });

  test('a control that repeats takes every tap, and what replaces it takes none', () => {
    show('Continue', 'Continue', 'Leave');
    const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
    tap('Continue', 0);
    expect(shield()).toBeNull();
    tap('Continue', 100);
    expect(shield()).not.toBeNull();
    tap('Leave', 100);
    expect(done).toEqual(['Continue', 'Continue']);
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
    expect(shield()).toBeNull();
  });
});

test('toasts are read aloud, the same one twice too', () => {
  render(<ToastHost />);
  act(() => [complain('No room.'), complain('No room.'), announce('Changed 2 files')]);
  expect(spoken()).toEqual(['No room.', 'No room.', 'Changed 2 files']);
});

test('a long toast stays for as long as it takes to read', () => {
  const text = 'Fixed 41 of 61 problems. '.repeat(4).trim();
  render(<ToastHost />);
  act(() => announce(text));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText(text)).not.toBeNull();
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryByText(text)).toBeNull();
});

test("a form's error is read aloud with its field, at each try", async () => {
  function Form() {
    const form = useForm({ defaultValues: { name: '' } });
    return (
      <FormDialog title="New" submitLabel="Save" form={form} onSubmit={jest.fn()} onClose={jest.fn()}>
        {() => <TextField control={form.control} name="name" label="Name" check={() => 'Enter a name.'} />}
      </FormDialog>
    );
  }
  render(<Form />);
  await act(async () => fireEvent.press(button('Save')));
  expect(spoken()).toEqual(['Name: Enter a name.']);
  await act(async () => fireEvent.press(button('Save')));
  expect(spoken()).toEqual(['Name: Enter a name.', 'Name: Enter a name.']);
});

test('the view that a dialog hides is never flattened, so the screens keep their native parent', () => {
  render(<DialogHost>{null}</DialogHost>);
  expect(screen.root.props).toMatchObject({ 'aria-hidden': false, collapsable: false });
});

test.each([
  ['quests/old_light/the_keeper.dialogue', 'quests/|old_|light/|the_|keeper|.dialogue'],
  ['do GameState.give(oil_can) now', 'do GameState|.give(|oil_|can) now'],
  ['res://__private__/3.14159265', 'res://__private__/3.14159265'],
  ['has_key is short, and/or plain.', 'has_key is short, and/or plain.'],
])('only a long name may wrap, and only at its joints: %s', (text, marked) => {
  expect(breakable(text)).toBe(marked.replaceAll('|', '\u200b'));
});
