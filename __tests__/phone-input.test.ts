import * as fc from 'fast-check';
import { PhoneInputLink } from '@/components/editor/phone-input-link';
import { insertSpeaker, pressSnippet } from '@/lib/editing/snippets';
import { Editor } from '@/store/editor-store';
import { NativeInput } from './support/native-input';
import { SEEDED } from './support/scripts';
import { fileNamed, importAndOpen, installServices } from './support/services';

/** An editor behind a stand-in input, with the cursor at the end of `text` or at its "¦". */
function openPhone(platform, marked) {
  const text = marked.replace('¦', '');
  const editor = new Editor(fileNamed('a'), text, () => undefined);
  const link = new PhoneInputLink(editor);
  let reportedCount = 0;
  let sent = link.written;
  const command = () => {
    if (link.written === sent) return;
    const { eventCount, content, selection } = link.written;
    input.setTextAndSelection(
      eventCount,
      content === sent.content ? null : content.text,
      selection.start,
      selection.end,
    );
    sent = link.written;
  };
  // What TextInput and ScriptInput do in one commit.
  const draw = () => {
    if (platform === 'android') command();
    input.setProps(link.written.content, reportedCount);
    command();
  };
  const input = new NativeInput(platform, link.written.content, {
    onChange: (reported, eventCount) => link.takeText(reported, (reportedCount = eventCount)),
    onSelectionChange: (selection) => link.takeSelection(selection),
    onHandled: draw,
  });
  link.connect(() => undefined);
  draw();
  input.runCommands();
  const settle = () => {
    do {
      input.deliverEvents();
      jest.advanceTimersByTime(0);
      input.commit(draw);
      input.runCommands();
    } while (input.events.length > 0);
  };
  // A tap on a bar reaches JavaScript in turn with the keys.
  const tap = (action) => input.events.push(action);
  const press = (key) => {
    if (key === 'Backspace') input.backspace();
    else if (key === 'Undo') tap(() => editor.undo());
    else if (key === 'Mira') tap(() => editor.act((...at) => insertSpeaker(key, ...at)));
    else if (key.length > 1) tap(() => editor.act((...at) => pressSnippet(key, ...at)));
    else input.type(key);
  };
  input.select(editor.state.document.toShown(marked.includes('¦') ? marked.indexOf('¦') : text.length));
  settle();
  const result = () => {
    settle();
    const { document, selection } = editor.state;
    expect([input.text, input.selection]).toEqual([document.shown, document.toShownSpan(selection)]);
    return `${document.text.slice(0, selection.end)}¦${document.text.slice(selection.end)}`;
  };
  return { editor, input, press, settle, result };
}

beforeAll(async () => {
  await installServices();
  await importAndOpen({ 'a.dialogue': '' });
  jest.useFakeTimers();
});

afterAll(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each([
    ['- Ask', ['\n', 'M'], '- Ask\n\tM¦'],
    ['- Ask', ['\n', 'M', 'i', '\n', 'x'], '- Ask\n\tMi\n\tx¦'],
    ['- Ask', ['\n', 'Backspace'], '- Ask\n¦'],
    ['a\n\t\t', ['Backspace', 'Backspace'], 'a\n¦'],
    ['Tom: Hi', ['Mira', 'O', 'h'], 'Tom: Hi\nMira: Oh¦'],
    ['Hi ', ['[#tag]', 'a'], 'Hi [#a¦]'],
    ['Hi\n', ['Speaker:', 'T'], 'Hi\nT¦: '],
    ['Hi ', ['{{ }}', 'a', '}', '}', '!'], 'Hi {{a}}!¦'],
    ['Hi {{a¦}}', ['}', '}', '!'], 'Hi {{a}}!¦'],
    ['- A\n\t', ['~', ' ', 'b'], '- A\n~ b¦'],
    ['Hi', ['Tab', '!'], '\tHi!¦'],
    ['Hi', ['Mira', 'Undo', '!'], 'Hi!¦'],
  ])('%j and then %j, each before our edit has landed, gives %j', (text, keys, expected) => {
    const { input, press, result } = openPhone(platform, text);
    for (const key of keys) {
      press(key);
      input.deliverEvents();
    }
    expect(result()).toBe(expected);
    expect(input.refused).toBeGreaterThan(0);
  });

  test('a word that the keyboard corrects behind a refused chip is corrected where it stands', () => {
    const { input, press, result } = openPhone(platform, 'Tom: Helo');
    press('Mira');
    input.type('Hi there', 4);
    expect(result().replace('¦', '')).toBe('Tom: Hi there\nMira: ');
  });

  test('a chip that has landed can be erased in one go', () => {
    const { input, press, settle, result } = openPhone(platform, 'Hi\n');
    press('Mira');
    settle();
    input.type('', 'Mira: '.length);
    expect(result()).toBe('Hi\n¦');
  });

  test('after a pause, an edit is read against our text even if it is nearer to the one before', () => {
    const { input, press, settle, result } = openPhone(platform, 'Hi\n');
    press('Mira');
    settle();
    jest.advanceTimersByTime(1000);
    input.type('x', 'Mira: '.length);
    expect(result()).toBe('Hi\nx¦');
  });

  test('plain typing never replaces the text', () => {
    const { input, press, settle, result } = openPhone(platform, '~ start\n');
    for (const key of [...'Mira: Hello\nTom', 'Backspace']) {
      press(key);
      settle();
    }
    expect([result(), input.replacements]).toEqual(['~ start\nMira: Hello\nTo¦', 0]);
  });

  test('a quote is straightened in the text at once, and in the input only once no word can be under way', () => {
    const { editor, input, press, settle, result } = openPhone(platform, 'do give(');
    for (const [typed, erased] of [['”'], ['さ'], ['け'], ['酒', 2], ['”']]) {
      input.type(typed, erased);
      settle();
    }
    expect([editor.state.document.text, input.replacements]).toEqual(['do give("酒"', 0]);
    press(')');
    expect(result()).toBe('do give("酒")¦');
  });

  test('an input that began empty is given its text only at the first new line', () => {
    const { input, press, settle } = openPhone(platform, '');
    const counts = [...'a\nb\n'].map((key) => (press(key), settle(), input.replacements));
    // Once by its props, and once by the command.
    expect(counts).toEqual([0, 2, 2, 2]);
  });

  test('however keys and our edits cross, the result is that of slow typing', () => {
    const start = '~ start\nMira: There is enough here to erase.\n- Ask¦\n=> END';
    const bars = ['Mira', 'Undo', 'Tab', 'Speaker:', '- response', 'if', 'else', '[#tag]', '{{ }}'];
    const step = fc.record({
      key: fc.oneof(fc.constantFrom('letter', 'letter', '\n', 'Backspace', '}', ']'), fc.constantFrom(...bars)),
      isReported: fc.boolean(),
      commandsRun: fc.nat(2),
    });
    let refused = 0;
    fc.assert(
      fc.property(fc.array(step, { maxLength: 16, size: 'max' }), (steps) => {
        const [slow, quick] = [openPhone(platform, start), openPhone(platform, start)];
        steps.forEach(({ key, isReported, commandsRun }, index) => {
          const pressed = key === 'letter' ? String.fromCharCode(0x3b1 + index) : key;
          slow.press(pressed);
          slow.settle();
          // Backspace behind a refused undo can report the very text that retyping after a taken one would.
          if (key === 'Backspace' && steps.slice(0, index).some((earlier) => earlier.key === 'Undo')) quick.settle();
          quick.press(pressed);
          if (isReported) quick.input.deliverEvents();
          quick.input.runCommands(commandsRun);
        });
        expect(quick.result()).toBe(slow.result());
        jest.clearAllTimers();
        refused += quick.input.refused;
      }),
      SEEDED,
    );
    expect(refused).toBeGreaterThan(SEEDED.numRuns);
  });
});
