import { isSpoken, readLine } from '@/lib/script';

const LETTER_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** The symbol layers of Android's and iOS's keyboards, and the rows of a desk's. */
const SYMBOL_ROWS = [
  '@#$_&-+()/',
  '*"\':;!?',
  '~`|•√π÷×',
  '£¢€¥^°={}\\',
  '%©®™✓[]',
  '-/:;()$&@"',
  '[]{}#%^*+=',
  '_\\|~<>€£',
  ',./',
];
const LONG_PRESS = {
  a: 'àä',
  c: 'ç',
  e: 'éë',
  i: 'íï',
  l: 'ł',
  n: 'ñ',
  o: 'óø',
  s: 'ßš',
  u: 'ü',
  '-': '–—·',
  '=': '≈≠',
  '%': '‰',
  '>': '≥»›',
  '<': '≤«',
  $: '€£',
  '!': '¡',
  '"': '”„«',
};
/** The key that a symbol is a long press of. */
const UNDER = {
  '-': 'h',
  ':': 'v',
  '=': 'r',
  '%': 'q',
  '|': 'e',
  '#': 's',
  $: 'd',
  '>': 'i',
  '[': 't',
  ']': 'y',
  '{': 'o',
  '}': 'p',
  '(': 'k',
  ')': 'l',
};
const UNSHIFTED = {
  '~': '`',
  ':': ';',
  '>': '.',
  '<': ',',
  '%': '5',
  $: '4',
  '#': '3',
  '|': '\\',
  '{': '[',
  '}': ']',
  '"': "'",
  '(': '9',
  ')': '0',
  '=': '+',
  '-': '_',
  '[': '{',
  ']': '}',
};
const CYRILLIC = { a: 'а', c: 'с', e: 'е', o: 'о', i: 'і', p: 'р', E: 'Е' };
const IME = {
  '~': '〜',
  '-': 'ー',
  '[': '「【',
  ']': '」】',
  '>': '》',
  '.': '。',
  ',': '、',
  '/': '・',
  $: '￥',
  ' ': '\u3000',
};
const SMART = {
  '=>': ['⇒', '→', '➡️', '->', '-->', '≥', '=»'],
  '>=': ['≥', '=>'],
  '<=': ['≤', '=<'],
  '!=': ['≠', '=!', '<>'],
  '- ': ['• ', '* ', '-- ', '− ', '➖ '],
  '~ ': ['≈ ', '〰️ '],
  '*': ['×'],
  '#': ['#️⃣', '♯'],
};
const CORRECTED = {
  if: ["I'd", 'It', 'of', 'I f'],
  elif: ['Elif', 'elf', 'life', 'Eli', 'elite', 'elseif', 'elsif'],
  else: ['Elsa', 'rose', 'elsewhere', "else's"],
  do: ['Do', 'go', "don't", 'Dr', 'does'],
  set: ['Seth', 'sent', 'settings', 'Sat', 'sweet'],
  while: ['whole', 'White', 'whilst', 'will'],
  match: ['March', 'math', 'matches', 'much'],
  when: ['then', 'Wren', 'whenever', 'went'],
  using: ['sing', 'uses'],
  import: ['important'],
  END: ['End', 'end', 'AND'],
  and: ['And', 'ans'],
  or: ['Or', 'our', 'of'],
  not: ['Not', 'now', 'nor'],
  in: ['In', 'on'],
};

const beside = (rows, key) =>
  rows
    .flatMap((row) => (row.includes(key) ? [row[row.indexOf(key) - 1], row[row.indexOf(key) + 1]] : []))
    .filter(Boolean);
const near = (key) =>
  /[A-Z]/.test(key) ? near(key.toLowerCase()).map((each) => each.toUpperCase()) : beside(LETTER_ROWS, key);
const wide = (text) => text.replace(/[!-~]/g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));
const capital = (text) => text.replace(/[a-z]/, (letter) => letter.toUpperCase());

/** A kind of slip that changes one character, wherever it can. */
const eachKey = (change) => (text) =>
  [...text].flatMap((key, at, keys) =>
    [...(change(key) ?? [])].map((typed) => [...keys.slice(0, at), typed, ...keys.slice(at + 1)].join('')),
  );
const eachSpace = (...typed) => eachKey((key) => (key === ' ' ? typed : []));
const eachMark = (change) => eachKey((key) => (key === ' ' ? [] : change(key)));
const swapped = (text) => [...text.slice(1)].map((key, at) => text.slice(0, at) + key + text[at] + text.slice(at + 2));
const fromTable = (table, pattern) => (text) =>
  Object.entries(table).flatMap(([meant, typed]) =>
    pattern(meant, text) ? typed.map((each) => text.replace(meant, each)) : [],
  );

/** What each kind of slip can make of a piece of syntax. */
const KINDS = {
  'near letter': eachKey(near),
  'near symbol': eachKey((key) => beside(SYMBOL_ROWS, key)),
  'two keys at once': eachKey((key) =>
    [...near(key), ...beside(SYMBOL_ROWS, key)].flatMap((other) => [key + other, other + key]),
  ),
  doubled: eachMark((key) => [key + key]),
  held: eachMark((key) => [key.repeat(3), key.repeat(4)]),
  dropped: eachMark(() => ['']),
  swapped,
  capital: (text) => [capital(text)],
  'caps lock': (text) => [text.toUpperCase(), text.toLowerCase()],
  'capital and near letter': (text) => eachKey(near)(text).map(capital),
  'long press': eachKey((key) => LONG_PRESS[key]),
  'short press': eachKey((key) => UNDER[key]),
  'shift missed': eachKey((key) => UNSHIFTED[key]),
  'other alphabet': eachKey((key) => CYRILLIC[key]),
  'full width': (text) => [wide(text), ...eachMark((key) => [wide(key)])(text)],
  'full width, no space': (text) => [wide(text.trimEnd())],
  'input method': eachKey((key) => IME[key]),
  'smart symbol': fromTable(SMART, (meant, text) => text.includes(meant)),
  'smart quotes': (text) =>
    ['“$1”', '„$1“', '«$1»', '« $1 »', '‘$1’', '"$1”', '「$1」'].map((form) => text.replace(/"([^"]*)"/, form)),
  autocorrect: fromTable(CORRECTED, (meant, text) => new RegExp(`^\\W*${meant}\\W*$`).test(text)),
  invisible: eachKey((key) => [`\u200b${key}`, `${key}\u200e`, `\ufeff${key}`, `${key}\u00ad`, `${key}\ufe0f`]),
  'special space': eachSpace('\u00a0', '\u202f', '\u2009', '\t'),
  'space lost': eachSpace(''),
  'space doubled': eachSpace('  '),
  'space added': eachMark((key) => [`${key} `, ` ${key}`]),
  'space bar missed': eachSpace('b', 'n', 'v', '.', ','),
  'double-space full stop': eachSpace('. '),
  'full stop and capital': (text, after) =>
    text.endsWith(' ') ? [{ text: `${text.trimEnd()}. `, after: capital(after[0]) + after.slice(1) }] : [],
  'space and capital after a dot': (text, after) =>
    text === '.' ? [{ text: '. ', after: capital(after[0]) + after.slice(1) }] : [],
  emoji: (text) => (/\w ?$/.test(text) ? [text.replace(/ ?$/, '👍$&')] : []),
  'typed twice': (text) => (text.length > 1 ? [text + text] : []),
  'left out': () => [''],
};

/** Kinds that change a whole line. */
const LINE_KINDS = {
  'mark at the end': ({ text }) =>
    ['.', ',', ';', '…', '。', ' 🙂', '\u00a0', '\u200b', '. '].map((mark) => text + mark),
  'mark at the start': ({ text, start }) => [...".,'a"].map((mark) => text.slice(0, start) + mark + text.slice(start)),
  'space at the start': ({ text }) => [` ${text}`, `\u00a0${text}`, `\u200b${text}`],
};

/** The pieces of a line's syntax, each as `[name, start, end]`. */
function piecesOf(line) {
  const { text, kind, start, head, body, jump, speaker, speechStart, markup, code, name, end } = line;
  const pieces = [
    ['random', start, line.gate ? text.indexOf(' ', start) + 1 : head],
    [line.isSimultaneous ? 'simultaneous' : kind, head, body],
  ];
  if (speaker !== '' && kind === 'speech') pieces.push(['colon', speechStart - 2, speechStart]);
  if (jump && isSpoken(line)) pieces.push(['arrow', jump.arrow - 1, jump.start]);
  if (jump && jump.target[0] !== '{') pieces.push(['target', jump.start, jump.end]);
  if (kind === 'cue') pieces.push(['cue name', end - name.length, end]);
  if (kind === 'import') pieces.push(['as', text.lastIndexOf(' as '), text.lastIndexOf(' as ') + 4]);
  if (markup || code.length > 0) {
    for (const { 0: found, index } of text.matchAll(
      /\[(?:if|do|set|\$>) |\[(?:else|\/if)\]|\[#|\[ID:|\{\{|\}\}| \/\]/g,
    ))
      pieces.push([found.trim(), index, index + found.length]);
  }
  for (const { start: from, expression } of code) {
    for (const token of expression.tokens) {
      const [first, last] = [from + token.start, from + token.end];
      if (token.type === 'string') pieces.push(['string', first, last]);
      else if (token.type === 'call' || token.type === 'index') pieces.push(['code', last - 1, last]);
      else if (!['name', 'number', 'comment'].includes(token.type))
        pieces.push(['code', first, last + Number(text[last] === ' ')]);
    }
  }
  return pieces.filter(([, from, to]) => from < to);
}

function slipsOfLine(line) {
  const { text } = line;
  const inPieces = piecesOf(line).flatMap(([piece, start, end]) =>
    Object.entries(KINDS)
      .filter(([kind]) => (piece === 'string') === (kind === 'smart quotes'))
      .flatMap(([kind, slip]) =>
        slip(text.slice(start, end), text.slice(end) || ' ').map((typed) => ({
          kind,
          piece,
          becomes: text.slice(0, start) + (typed.text ?? typed) + (typed.after ?? text.slice(end)),
        })),
      ),
  );
  const isSyntax = line.kind !== 'blank' && (line.kind !== 'speech' || line.jump);
  const whole = Object.entries(isSyntax ? LINE_KINDS : {}).flatMap(([kind, slip]) =>
    slip(line).map((becomes) => ({ kind, piece: line.kind, becomes })),
  );
  return [...inPieces, ...whole].filter(({ becomes }) => becomes !== text && becomes.trim() !== '');
}

/** What the game makes of a line, less its words. */
const shapeOf = ({ kind, speaker, isRandom, isSimultaneous, jump, gate, markup, code }) =>
  [
    kind,
    speaker !== '',
    isRandom,
    isSimultaneous,
    !!jump,
    !!gate,
    !!markup?.id,
    markup?.labels.length ?? 0,
    code.length,
  ].join();

/** Every slip of every kind in a script. `isMisread` marks those after which the game takes the line for other syntax. */
export const slipsOf = (script, version) =>
  script.split('\n').flatMap((text, index) => {
    const line = readLine(text, version);
    return slipsOfLine(line).map((slip) => ({
      ...slip,
      line: index + 1,
      get isMisread() {
        return shapeOf(readLine(slip.becomes, version)) !== shapeOf(line);
      },
    }));
  });

export const withSlip = (script, { line, becomes }) =>
  script
    .split('\n')
    .with(line - 1, becomes)
    .join('\n');
