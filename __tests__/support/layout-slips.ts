import { buildTree, isSpoken, readLine } from '@/lib/script';

const moved = (texts, levels) =>
  texts.every((text) => text.trim() === '' || text.startsWith('\t'.repeat(Math.max(0, -levels)))) &&
  texts.map((text) => (text.trim() === '' ? text : levels > 0 ? '\t'.repeat(levels) + text : text.slice(-levels)));

/** Each gives the last line that it changes, or nothing where it cannot be made. */
const EXTENTS = {
  line: (node) => node,
  'line with its body': (node, below) => below(node.depth + 1).at(-1),
  body: (node, below) => !node.previous && node.parent && below(node.depth).at(-1),
  'few lines': (node, below) => below(0)[node.index % 4],
};

const edited =
  (pattern, typed, test = () => true) =>
  (line) =>
    test(line) && pattern.test(line.text) && line.text.replace(pattern, typed);
const both = (first, second) => (line, version) => {
  const once = first(line);
  return once && second(readLine(once, version));
};

const hasCode = (line) => !isSpoken(line) && line.code.length > 0;
const hasSpeaker = (line) => line.kind === 'speech' && line.speaker !== '';
const noSpace = edited(/^(\t*(?:-|=><?|~|%\d*)) /, '$1');
const capital = edited(
  /[a-z]/,
  (letter) => letter.toUpperCase(),
  (line) => hasCode(line) || line.kind === 'else',
);
const [tabMore, tabFewer] = [edited(/^/, '\t'), edited(/^\t/, '')];

/** Slips within one line. A name with "and" in it has two, which may take two fixes. */
const IN_A_LINE = {
  'line doubled': ({ text }) => `${text}\n${text}`,
  'spaces for a tab': edited(/\t(?=\S)/, '    ', ({ depth }) => depth > 0),
  'two spaces for each tab': edited(/\t/gy, '  ', ({ depth }) => depth > 0),
  'space before the line': edited(/^\t*/, '$& '),
  'no space after a marker': noSpace,
  'marker lost': edited(/^(\t*)(?:-|=>|~|if|do|set) /, '$1'),
  'dash for a hyphen': edited(/^(\t*)- /, '$1– '),
  'arrow broken': edited(/=> /, '-> '),
  'no space in an inline jump': edited(/ => /, ' =>', isSpoken),
  capital,
  'no space after a colon': edited(/: /, ':', hasSpeaker),
  'semicolon for a colon': edited(/: /, '; ', hasSpeaker),
  'colon lost': edited(/: /, ' ', hasSpeaker),
  'no space and a tab more': both(noSpace, tabMore),
  'no space and a tab fewer': both(noSpace, tabFewer),
  'a capital and a tab more': both(capital, tabMore),
  'a capital and one equals sign': both(edited(/ == /, ' = ', hasCode), capital),
  'a capital and an open call': both(edited(/\)(?=:?$)/, '', hasCode), capital),
  'a capital and an open string': both(edited(/("[^"]+)"/, '$1', hasCode), capital),
};

/** Slips of indent, and of whole lines and markers. Each is `{ kind, line, text() }`, with the script that it makes. */
export function layoutSlipsOf(script, version) {
  const texts = script.split('\n');
  const { nodes } = buildTree(texts.map((text) => readLine(text, version)));
  return nodes.flatMap((node) => {
    const below = (depth) => {
      const end = nodes.findIndex(
        (each) => each.index > node.index && (each.depth < depth || each.line.kind === 'cue'),
      );
      return nodes.slice(node.position + 1, end < 0 ? undefined : end);
    };
    const slip = (kind, last, becomes) =>
      becomes
        ? {
            kind,
            line: node.index + 1,
            text: () => texts.toSpliced(node.index, last.index + 1 - node.index, ...becomes).join('\n'),
          }
        : [];
    const through = (last) => texts.slice(node.index, last.index + 1);
    const shifts = Object.entries(EXTENTS).flatMap(([extent, lastOf]) => {
      const last = lastOf(node, below);
      const amounts = extent === 'line' ? [1, -1, 2, -2] : [1, -1];
      return last
        ? amounts.flatMap((by) => slip(`${extent} ${by > 0 ? '+' : ''}${by}`, last, moved(through(last), by)))
        : [];
    });
    const body = node.line.kind === 'response' && !node.line.jump ? below(node.depth + 1) : [];
    const jump = body.length > 1 && body.at(-1).parent === node && body.at(-1).line.kind === 'jump' && body.at(-1);
    const early = jump && [`${node.line.text} ${jump.line.text.trim()}`, ...through(body.at(-2)).slice(1)];
    const inLine = Object.entries(IN_A_LINE).flatMap(([kind, make]) => {
      const text = make(node.line, version);
      return slip(kind, node, text && [text]);
    });
    return [...shifts, ...inLine, slip('jump before its reply', jump, early)].flat();
  });
}
