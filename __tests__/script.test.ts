import { withoutPauses } from '@/lib/pausing';
import { highlight, isCueName, readExpression, readLine, splitSections } from '@/lib/script';

const read = (text, version = 4) => readLine(text, version);

test.each([
  ['', 'blank'],
  ['\t\t', 'blank'],
  ['## note', 'comment'],
  ['~ start', 'cue'],
  ['~ ', 'speech'],
  ['- Yes', 'response'],
  ['=>< aside', 'jump'],
  ['else if x', 'elif'],
  ['elsewhere', 'else'],
  ['$>> go()', 'mutation'],
  ['%3', 'random'],
  ['%2 [if x /] => end', 'jump'],
  ['%ish', 'speech'],
  ['\\if only', 'speech'],
  ['using GameState', 'using'],
])('%j is read as %s', (text, kind) => {
  expect(read(text).kind).toBe(kind);
});

test.each([
  ['\t\tx', 2],
  ['\\tx', 1],
  ['  x', 1],
  ['   x', 1],
  ['      x', 1],
  ['        x', 2],
  [' x', 0],
  ['\t    x', 1],
])('%j is at level %i', (text, depth) => {
  expect(read(text).depth).toBe(depth);
});

test.each([
  ['Mira: Rule: no goats.', 'Mira'],
  ['Unit\\:7: Beep.', 'Unit\\:7'],
  ['It is 10:30.', ''],
  ['[#calm] Mira: Hi.', 'Mira'],
  ['| Tom: Now!', 'Tom'],
  ['Mira: ', ''],
])('the speaker of %j is %j', (text, speaker) => {
  expect(read(text).speaker).toBe(speaker);
});

test('a jump is found once the id, condition and tags are taken out', () => {
  const line = read('- Pay [if gold > 5 /] [#glad]=> shop [ID:pay]');
  expect([line.jump.target, line.gate.expression.source, line.markup.id.key]).toEqual(['shop', 'gold > 5', 'pay']);
});

test('each addon version reads only its own form of condition', () => {
  expect(read('- Pay [if rich]', 3).gate.expression.source).toBe('rich');
  expect(read('- Pay [if rich]', 4).gate).toBeNull();
});

test.each(['gold -1', 'gold-1', 'a&&b', 'a not in b', 'f(1,)', 'a[1, 2]', '# only', 'x.'])(
  'the compiler refuses %j',
  (source) => {
    expect(readExpression(source, false).fault).not.toBeNull();
  },
);

test.each(['5-2', 'a && b', 'hero?.name', '&"key" in flags', '{met = true, "k": [1]}', 'x = 1 # why', 'フェリー'])(
  'the compiler accepts %j',
  (source) => {
    expect(readExpression(source, false).fault).toBeNull();
  },
);

test('cue names take Han, kana, Cyrillic and emoji, but not accents, Hangul or a leading digit', () => {
  expect(['商店', 'フェリー', 'начало', '😀_1', 'café', '시작', '2nd'].filter(isCueName)).toEqual([
    '商店',
    'フェリー',
    'начало',
    '😀_1',
  ]);
});

test('sections start at unindented cues only', () => {
  expect(withoutPauses(splitSections('# a\n~ one\n\t~ inner\n~ \n~ two'))).toEqual([
    '# a',
    '~ one\n\t~ inner\n~ ',
    '~ two',
  ]);
});

test.each([
  [
    '- Go [if not f(1) /] => out',
    '-:cue|Go:text|[if not:keyword|f:function|(:symbol|1:number|):symbol|/]:keyword|=> out:jump',
  ],
  ['%2 Mira: {{gold}} [#glad]', '%2:number|Mira::speaker|{{:symbol|gold:member|}}:symbol|[#glad]:tag'],
  ['set a = "b" # c', 'set:mutation|a:member|=:symbol|"b":string|# c:comment'],
])('colours %j', (text, expected) => {
  const runs = highlight(read(text)).map(({ start, end, role }) => [text.slice(start, end).trim(), role]);
  expect(
    runs
      .filter(([shown]) => shown)
      .map((run) => run.join(':'))
      .join('|'),
  ).toBe(expected);
});
