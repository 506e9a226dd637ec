import * as fc from 'fast-check';
import { ScriptDocument, showIndent } from '@/lib/editing/document';
import { findAll, matchFrom } from '@/lib/editing/find';
import { History } from '@/lib/editing/history';
import { insertSpeaker, pressSnippet, SNIPPET_KEYS } from '@/lib/editing/snippets';
import { readTyping } from '@/lib/editing/typing';
import { applyEdits, editBetween } from '@/lib/text/edits';
import { parse, show } from './support/cursor';
import { anyScript, anyVersion, SEEDED } from './support/scripts';

/** Does to the input what a keyboard would: takes `erased` characters before the cursor, and adds `typed`. */
function key(marked, typed, erased = 0, tabWidth = 2) {
  const { text, selection } = parse(marked);
  const document = ScriptDocument.from(text, tabWidth);
  const edit = { start: document.toShown(selection.start) - erased, end: document.toShown(selection.end), text: typed };
  return show(text, readTyping(document, applyEdits(document.shown, [edit]), selection, 4));
}

describe('typing', () => {
  test.each(['- Ask', 'if a', 'elif a', 'else', 'while a', 'match a', 'when 1', '%'])(
    'Enter after %j adds a tab',
    (line) => {
      expect(key(`\t${line}¦`, '\n')).toBe(`\t${line}\n\t\t¦`);
    },
  );

  test.each(['~ start', 'Mira: Hi', '% Mira: Hi', 'do a()', '=> END', '- Buy => shop', '- Ask =>< ask'])(
    'Enter after %j keeps the indent',
    (line) => {
      expect(key(`\t${line}¦\n\n`, '\n')).toBe(`\t${line}\n\t¦\n\n`);
    },
  );

  test.each([
    ['Hi [#happy¦]', 'Hi [#happy]\n¦'],
    ['\tI have {{gold¦}} coins.', '\tI have {{gold}} coins.\n\t¦'],
    ['- Pay [if gold > 5¦ /] => shop', '- Pay [if gold > 5 /] => shop\n¦'],
    ['do give("ale¦", 2)\nHi', 'do give("ale", 2)\n¦\nHi'],
    ['[if rich]Hello¦[/if]', '[if rich]Hello[/if]\n¦'],
    ['Hi (or not¦)', 'Hi (or not)\n¦'],
  ])('Enter in the brackets of %j leaves the line whole', (before, after) => {
    expect(key(before, '\n')).toBe(after);
  });

  test.each(['Hi ¦[#happy]', '[#happy]¦ Hi', 'do a()¦ + b()', 'Hi (an aside¦ that goes on)', '¦)'])(
    'Enter splits %j',
    (line) => {
      expect(key(line, '\n')).toBe(line.replace('¦', '\n¦'));
    },
  );

  test('Enter that comes with a corrected word still indents', () => {
    expect(key('- Aks¦', 'Ask\n', 3)).toBe('- Ask\n\t¦');
    expect(key('Hi [#hapy¦]', 'happy\n', 4)).toBe('Hi [#happy]\n¦');
  });

  test.each([2, 3, 4])('Backspace in an indent removes one level at tab width %i', (tabWidth) => {
    expect(key('\t\t¦a', '', 1, tabWidth)).toBe('\t¦a');
  });

  test('Enter leaves no line of only tabs behind, and keeps the indent', () => {
    expect(key('- A\n\t¦', '\n')).toBe('- A\n\n\t¦');
    expect(key('- A\n\t¦B', '\n')).toBe('- A\n\n\t¦B');
  });

  test.each([
    ['- A\n\t\t~¦\nB', '- A\n~ ¦\nB'],
    ['\t~¦B', '\t~ ¦B'],
    ['\tA ~¦', '\tA ~ ¦'],
  ])('a space in %j gives %j', (before, after) => {
    expect(key(before, ' ')).toBe(after);
  });

  test.each([
    ['a\n¦\t\tb', '', 1, 'a¦b'],
    ['\ta¦\n¦\tb', '', 0, '\ta¦b'],
    ['a¦b\n\t¦\tc', ' ', 0, 'a ¦c'],
    ['a\n\n¦\tb', '', 1, 'a\n¦\tb'],
    ['a\n\t\n¦\tb', '', 1, 'a\n¦\tb'],
    ['a\n\t\n¦', '', 1, 'a\n\t¦'],
    ['\t¦a\n\t¦b', '', 0, '\t¦b'],
  ])('joining the lines of %j leaves no stray tab', (before, typed, erased, after) => {
    expect(key(before, typed, erased)).toBe(after);
  });

  const typeEach = (marked, keys) => [...keys].reduce((text, typed) => key(text, typed), marked);

  test.each([
    ['I have {{¦}}', 'gold}} coins', 'I have {{gold}} coins¦'],
    ['Hi [#¦]', 'happy] there', 'Hi [#happy] there¦'],
    ['do give(¦)', 'pick(1), a[0])', 'do give(pick(1), a[0])¦'],
    [':( {{name(¦)}}', ')}}!', ':( {{name()}}!¦'],
    ['do say(¦)', '"Hi :)")', 'do say("Hi :)")¦'],
    ['{{¦}}', ' {"a": 1}.a}}', '{{ {"a": 1}.a}}¦'],
    ['- Pay [if ¦ /]', 'a[0] > 5] => shop', '- Pay [if a[0] > 5 /] => shop¦'],
    ['- Pay [if ¦ /]', 'a / 2 /]', '- Pay [if a / 2 /]¦'],
    ['[if ¦][/if]', 'rich][b]Hi[/b][/if].', '[if rich][b]Hi[/b][/if].¦'],
    ['[if a]¦[/if]', '[if b]Hi[/if]', '[if a][if b]Hi[/if]¦[/if]'],
    ['Hi (a smile ¦)', ':)', 'Hi (a smile :)¦)'],
    ['do a(b(¦)', ')', 'do a(b()¦)'],
  ])('in %j, typing %j steps over only the spare closers', (before, keys, after) => {
    expect(typeEach(before, keys)).toBe(after);
  });

  test.each([
    ['do give(¦)', '“ale”', 'do give("ale"¦)'],
    ['if name == ¦', '‘Tom’', "if name == 'Tom'¦"],
    ['Mira: “Hi” {{say(¦', '„ho“)}} it’s', 'Mira: “Hi” {{say("ho")}} it’s¦'],
    ['- Pay [if has(¦', '“key”', '- Pay [if has("key"¦'],
    ['do say(¦', '“it’s”) # “so”', 'do say("it’s") # “so”¦'],
    ['import ¦', '“res://a.dialogue”', 'import "res://a.dialogue"¦'],
    ['¦', 'Mira: “It’s me.”', 'Mira: “It’s me.”¦'],
    ['¦', '[done ’em] # it’s', '[done ’em] # it’s¦'],
  ])('in %j, typing %j straightens only the quotes round a string', (before, keys, after) => {
    expect(typeEach(before, keys)).toBe(after);
  });

  test('a pair of quotes from one key is straightened, and a pasted line is left as it is', () => {
    expect(key('do give(¦)', '“”')).toBe('do give(""¦)');
    expect(key('¦', 'do give(“ale”)')).toBe('do give(“ale”)¦');
  });

  test('text copied from the editor is pasted with tabs, and gains no indent', () => {
    expect(key('a\n¦', showIndent('\t- b\n\t\tc\r\n', 2))).toBe('a\n\t- b\n\t\tc\n¦');
  });

  test('no-break spaces that the writer typed or imported stay', () => {
    expect(key('Oui¦', '\u00a0')).toBe('Oui\u00a0¦');
    expect(key('\u00a0\u00a0a¦', 'b')).toBe('\u00a0\u00a0ab¦');
  });

  test('composition, emoji and multi-line selections keep the text right', () => {
    expect(key('\tミラ: にほん¦', '日本', 3)).toBe('\tミラ: 日本¦');
    expect(key('\t하¦', '한', 1)).toBe('\t한¦');
    expect(key('\t😀¦', '😁', 2)).toBe('\t😁¦');
    expect(key('\ta¦b\n\t\tc\n\td¦e', 'x')).toBe('\tax¦e');
  });
});

describe('the document', () => {
  test('stays equal to one made from scratch, and maps offsets both ways', () => {
    const long = fc.tuple(anyScript, fc.integer({ min: 1, max: 12 })).map(([text, times]) => text.repeat(times));
    fc.assert(
      fc.property(
        long,
        fc.array(fc.tuple(fc.nat(), fc.nat(400), long), { maxLength: 4 }),
        fc.constantFrom(2, 3, 4),
        (first, edits, tabWidth) => {
          let document = ScriptDocument.from(first, tabWidth);
          for (const [place, length, text] of edits) {
            const start = place % (document.text.length + 1);
            const edit = { start, end: Math.min(start + length, document.text.length), text };
            const expected = applyEdits(document.text, [edit]);
            document = document.apply(edit);
            expect([document.text, document.shown, document.lineCount]).toEqual([
              expected,
              showIndent(expected, tabWidth),
              expected.split('\n').length,
            ]);
            expect(document.chunks.flatMap((chunk) => chunk.rows.map((row) => row.text))).toEqual(expected.split('\n'));
            expect(document.toShown(start)).toBe(showIndent(expected.slice(0, start), tabWidth).length);
            expect(document.fromShown(document.toShown(start))).toBe(start);
          }
        },
      ),
      SEEDED,
    );
  });

  test('counts its size in bytes, through edits that cut an emoji in two', () => {
    const anyText = fc.string({ unit: fc.constantFrom('a', '\n', 'é', '日', '😀', '😁', '🧀') });
    fc.assert(
      fc.property(fc.array(anyText, { minLength: 1 }), ([first, ...later]) => {
        let document = ScriptDocument.from(first, 2);
        for (const text of later) document = document.apply(editBetween(document.text, text));
        expect(document.bytes).toBe(Buffer.byteLength(document.text));
      }),
      SEEDED,
    );
  });

  test.each([
    [{ start: 0, end: 0, text: 'new\n' }, 'tavren'],
    [{ start: 2, end: 2, text: '\t\t' }, 'tavren'],
    [{ start: 4, end: 4, text: '\n' }, 'tavren'],
    [{ start: 1, end: 2, text: '' }, 'tavren'],
    [{ start: 7, end: 7, text: 'xx' }, 'taxxvren'],
  ])('marks move with the text through %j', (edit, marked) => {
    const document = ScriptDocument.from('a\n=> tavren!', 2)
      .withMarks(new Map([[1, [{ start: 3, end: 9, payload: 1 }]]]))
      .apply(edit);
    expect(
      document.chunks[0].rows.flatMap((row) => row.marks.map(({ start, end }) => row.text.slice(start, end))),
    ).toEqual([marked]);
  });
});

describe('snippets', () => {
  const press = (name, marked, version = 4) => {
    const { text, selection } = parse(marked);
    return show(text, pressSnippet(name, text, selection, version));
  };

  test.each([
    ['~ cue', '\t\t¦', '~ ¦'],
    ['if', 'Mira: Hel¦lo', 'Mira: Hello\nif ¦'],
    ['do', '\t¦Mira: Hello', '\tdo ¦\n\tMira: Hello'],
    ['set', 'if a¦', 'if a\n\tset ¦'],
    ['- response', '- Yes¦', '- Yes\n- ¦'],
    ['- response', '- Yes\n\t¦', '- Yes\n- ¦'],
    ['- response', '- Yes\n\tGood.\n\t=> END¦', '- Yes\n\tGood.\n\t=> END\n- ¦'],
    ['- response', '- Yes\n\t=> END\n\t¦', '- Yes\n\t=> END\n- ¦'],
    ['- response', '- A\n\t- B\n\t\tBye => END¦', '- A\n\t- B\n\t\tBye => END\n\t- ¦'],
    ['- response', '- A\n\tif a\n\t\t=> END\n\t¦', '- A\n\tif a\n\t\t=> END\n\t- ¦'],
    ['- response', '- Yes\n\t=>< shop¦', '- Yes\n\t=>< shop\n\t- ¦'],
    ['- response', '- Yes\n\t¦=> END', '- Yes\n\t- ¦\n\t=> END'],
    ['- response', '¦Leave', '- ¦Leave'],
    ['- response', '- Yes¦\n\tA\n\n# b\n\t\tC\n\n- No', '- Yes\n\tA\n\n# b\n\t\tC\n- ¦\n\n- No'],
    ['- response', '- Yes\n\t¦\n\tGood.\n=> END', '- Yes\n\tGood.\n- ¦\n=> END'],
    ['- response', '- Yes => a\n¦', '- Yes => a\n- ¦'],
    ['do', '- Yes¦\n\tGood.', '- Yes\n\tdo ¦\n\tGood.'],
    ['do', '- Yes => a¦', '- Yes => a\ndo ¦'],
    ['do', 'Mira: One,¦\n\ttwo.', 'Mira: One,\n\ttwo.\ndo ¦'],
    ['~ cue', '- Yes\n\tA¦\n\tB', '- Yes\n\tA\n\tB\n~ ¦'],
    ['=>', '- Leave¦', '- Leave => ¦'],
    ['=>', 'Mira: Bye¦', 'Mira: Bye\n=> ¦'],
    ['=><', '% ¦', '% =>< ¦'],
    ['elif', '- A\n\tif a\n\t\tB\n\t\t¦', '- A\n\tif a\n\t\tB\n\telif ¦'],
    ['else', 'if a\n\tif b\n\t\tB\n\telse\n\t\tC¦', 'if a\n\tif b\n\t\tB\n\telse\n\t\tC\nelse\n\t¦'],
    ['else', 'if a\n\tif b\n\t\tB\n¦', 'if a\n\tif b\n\t\tB\nelse\n\t¦'],
    ['[if ]', '- P¦ay => shop', '- Pay [if ¦ /] => shop'],
    ['[if ]', '%2 Hel¦lo', '%2 [if ¦ /] Hello'],
    ['[if ]', 'Mira: ¦Rich¦!', 'Mira: [if ¦]Rich[/if]!'],
    ['[#tag]', 'Hi ¦', 'Hi [#¦]'],
    ['{{ }}', 'I have ¦gold¦.', 'I have {{gold¦}}.'],
    ['Speaker:', '\t¦', '\t¦Speaker¦: '],
    ['Speaker:', 'Old Wren¦', 'Old Wren: ¦'],
    ['Speaker:', 'Tom¦: ', 'Tom: ¦'],
    ['%', '¦Mira: Hi', '% ¦Mira: Hi'],
    ['Tab', 'a¦b\n\nc\n¦d', '\ta¦b\n\n\tc\n¦d'],
    ['⇤', '\t\ta¦b\n\tc¦\n\td', '\ta¦b\nc¦\n\td'],
    ['⇤', 'a¦', 'a¦'],
  ])('%s on %j', (name, before, after) => {
    expect(press(name, before)).toBe(after);
  });

  test('[if ] follows the addon version', () => {
    expect(press('[if ]', '- Pay¦', 3)).toBe('- Pay [if ¦]');
  });

  test('no key deletes what was written', () => {
    fc.assert(
      fc.property(
        anyScript,
        fc.nat(),
        fc.nat(9),
        fc.constantFrom(...SNIPPET_KEYS),
        anyVersion,
        (text, place, length, name, version) => {
          const start = place % (text.length + 1);
          const { edit } = pressSnippet(name, text, { start, end: Math.min(start + length, text.length) }, version);
          expect(edit.text.replace(/\s/g, '')).toContain(text.slice(edit.start, edit.end).replace(/\s/g, ''));
        },
      ),
      SEEDED,
    );
  });

  test.each([
    ['\t¦', '\tMira: ¦'],
    ['% ¦', '% Mira: ¦'],
    ['\t¦Speaker¦: ', '\tMira: ¦'],
    ['% ¦Tom¦: Hello', '% Mira: ¦Hello'],
    ['¦Hello', 'Mira: ¦Hello'],
    ['Tom: Hel¦lo', 'Tom: Hello\nMira: ¦'],
    ['\tDr. Tom: ¦', '\tMira: ¦'],
    ['- Tom: ¦', '- Mira: ¦'],
    ['Tom: Look: ¦', 'Tom: Look: \nMira: ¦'],
    ['Tom:¦', 'Tom:\nMira: ¦'],
  ])('a chip on %j', (before, after) => {
    const { text, selection } = parse(before);
    expect(show(text, insertSpeaker('Mira', text, selection, 4))).toBe(after);
  });
});

test('find ignores case, takes symbols as text and wraps round', () => {
  const matches = findAll('[A] b [a]', '[a]');
  expect(matches).toEqual([
    { start: 0, end: 3 },
    { start: 6, end: 9 },
  ]);
  expect([matchFrom(matches, 9, 'next'), matchFrom(matches, 0, 'previous')]).toEqual(matches);
});

test.each(["it's", 'it’s'])('find takes the quote in %j in any shape', (query) => {
  expect(findAll(`It’s it's it"s`, query).map(({ start }) => start)).toEqual([0, 5]);
});

test('typing is undone in bursts, and anything else in single steps', () => {
  const history = new History();
  let text = '';
  const append = (typed, at) => {
    const caret = { start: text.length, end: text.length };
    history.record(
      text,
      caret,
      {
        edit: { ...caret, text: typed },
        selection: { start: caret.end + typed.length, end: caret.end + typed.length },
      },
      at,
    );
    text += typed;
  };
  const play = (changes) => (text = changes.reduce((result, { edit }) => applyEdits(result, [edit]), text));
  [
    ['a', 0],
    ['b', 100],
    ['c', 5000],
    ['[#]', undefined],
    ['d', 5100],
  ].forEach(([typed, at]) => append(typed, at));
  expect([1, 2, 3, 4].map(() => play(history.undo()))).toEqual(['abc[#]', 'abc', 'ab', '']);
  expect([history.canUndo, play(history.redo())]).toEqual([false, 'ab']);
});
