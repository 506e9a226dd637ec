import {
  contentOf,
  END_TARGETS,
  escapeEdit,
  MUTATION_KEYWORDS,
  readLine,
  type AddonVersion,
  type Line,
  type LineKind,
} from '@/lib/script';
import { applyEdits, editBetween, insertion, replacement, shifted } from '@/lib/text/edits';
import { COSTS, fold, isSymbol, narrowed, plainText } from '@/lib/text/nearness';
import { distance } from 'fastest-levenshtein';
import { arrowSpellings } from './arrows';
import * as judges from './bodies';
import { endsLikeCode } from './code';
import type { Guess, Syntax } from './guess';
import { spellingsBeforeName, spellingsOf, typedAt, type Spelling, type Typed } from './spellings';

interface Marker {
  text: string;
  syntax: Syntax;
  judge: judges.Judge;
}

const marker = (text: string, syntax: Syntax, judge: judges.Judge): Marker => ({ text, syntax, judge });

/** All that a line can start with but `%`, in the order that settles a tie. */
const MARKERS: readonly Marker[] = [
  marker('=> ', 'jump', judges.target),
  marker('=>< ', 'jump', judges.target),
  marker('~ ', 'cue', judges.cueName),
  marker('- ', 'response', judges.option),
  marker('| ', 'simultaneous', judges.speech),
  marker('#', 'comment', judges.remark),
  marker('else', 'else', judges.nothing),
  marker('elif ', 'elif', judges.condition),
  marker('else if ', 'elif', judges.condition),
  marker('if ', 'if', judges.condition),
  marker('when ', 'when', judges.cases),
  marker('while ', 'while', judges.condition),
  marker('match ', 'match', judges.condition),
  ...MUTATION_KEYWORDS.map((keyword) => marker(`${keyword} `, 'mutation', judges.action)),
  marker('using ', 'using', judges.autoload),
  marker('import ', 'import', judges.importedFile),
];

/** What a line that is already syntax could be a slip for. Only speech could be any of them. */
const MISTAKEN_FOR: Partial<Record<LineKind, readonly Syntax[]>> = {
  response: ['cue', 'jump'],
  cue: ['response'],
  jump: ['jump', 'mutation'],
  mutation: ['jump', 'mutation'],
  else: ['else', 'elif'],
  elif: ['else', 'elif'],
};

const SPOKEN: readonly Syntax[] = ['response', 'random', 'simultaneous', 'comment'];
const BLOCKS: readonly Syntax[] = ['if', 'elif', 'when', 'while', 'match'];
/** Where a marker is gone or replaced, nothing points to one of these longer forms. */
const VARIANTS = ['=>< ', 'else if ', 'do! ', '$>> '];
const FIRST_WORD = /^[!-9;-~’]{1,12}(?: +|:?$)/;

/** The weight of a `%` is part of its marker, and may stand on either side of a slip. */
function randomMarker(content: string): Marker {
  const weight = /^\D{0,2}(\d+(?:[.,]\d+)?)/.exec(plainText(content.slice(0, 8)))?.[1].replace(',', '.') ?? '';
  return marker(`%${weight} `, 'random', judges.speech);
}

/** Where a dropped marker would have stood: its space is left behind. */
const hasStraySpace = ({ text, head, start }: Line): boolean =>
  head === start && text[start - 1] === ' ' && text[start - 2] !== ' ';

/** The marker's slips, and the chances that another word stands in its place or none does. */
function spellingsFor(typed: Typed, word: string | undefined, { text, syntax }: Marker, line: Line): Spelling[] {
  const spell = syntax === 'jump' ? arrowSpellings : SPOKEN.includes(syntax) ? spellingsOf : spellingsBeforeName;
  const spellings = spell(typed, text);
  if (VARIANTS.includes(text) && !word?.trim().endsWith(text.trim().at(-1)!)) return spellings;
  const isWord = !isSymbol(text[0]);
  const key = text.trim();
  if (
    word &&
    key.length > 1 &&
    isWord === /^[a-z]/i.test(word) &&
    (isWord || word.trim().length <= key.length) &&
    (line.kind === 'speech' || !isWord)
  ) {
    const cost = COSTS.whole + distance(fold(word), key);
    spellings.push({ end: line.head + word.length, likeness: 'replaced', cost, isGlued: false });
  }
  if (syntax === 'comment' && typed.folded.startsWith('//'))
    spellings.push({ end: typed.ends[1], likeness: 'edited', cost: COSTS.whole, isGlued: false });
  const mayVanish = isWord || syntax === 'cue' || hasStraySpace(line) || END_TARGETS.includes(contentOf(line));
  if (mayVanish && text !== '$> ' && !VARIANTS.includes(text))
    spellings.push({ end: line.head, likeness: 'missing', cost: COSTS.whole, isGlued: false });
  return spellings;
}

function guessWith(line: Line, text: string, each: Marker, spelling: Spelling, version: AddonVersion): Guess | null {
  const { likeness, end, isGlued, initial = '' } = spelling;
  const isDropped = likeness === 'missing' && hasStraySpace(line);
  const isSpaceEarly = isGlued && likeness === 'folded' && hasStraySpace(line);
  const span = { start: line.head - Number(isDropped || isSpaceEarly), end };
  const written = text.slice(line.head, end - initial.length);
  // A keyboard that is set to full width types the whole line so.
  const isWide = !SPOKEN.includes(each.syntax) && narrowed(written) !== written;
  const after = isWide ? narrowed(text.slice(end)) : text.slice(end);
  const rest = initial + after;
  if (written === each.text || (rest === '' && written === each.text.trim())) return null;
  const keepsSpace = isDropped && !each.text.endsWith(' ');
  const edits = [replacement(span, rest === '' ? each.text.trim() : each.text + (keepsSpace ? ' ' : initial))];
  if (after !== line.text.slice(end, line.end)) edits.push(shifted(editBetween(line.text.slice(end), after), end));
  let meant: Line | undefined;
  const readMeant = (): Line => (meant ??= readLine(applyEdits(line.text, edits), version));
  const attempt = { ...spelling, marker: each.text, written, rest: keepsSpace ? ` ${rest}` : rest };
  const takesCode = each.syntax === 'mutation' || BLOCKS.includes(each.syntax);
  const fit = each.judge(attempt, readMeant) ?? (takesCode ? judges.brokenCode(attempt) : null);
  if (!fit || (rest === '' && each.syntax !== 'else' && each.syntax !== 'random')) return null;
  const { clues = [], name = '', cost = spelling.cost } = fit;
  if (isDropped) clues.push('stray-space');
  if (line.kind !== 'speech' && (likeness === 'missing' || readMeant().code[0]?.expression.fault)) return null;
  if (line.kind !== 'speech' || line.isSimultaneous || written === ': ') clues.push('other-syntax');
  return { syntax: each.syntax, marker: each.text, likeness, span, edits, meant: readMeant(), cost, clues, name };
}

/** A line that stops in or just after its marker, as each line does while it is typed. */
function unfinishedGuesses(line: Line, content: string, version: AddonVersion): Guess[] {
  return MARKERS.flatMap(({ text, syntax }): Guess[] => {
    const isBlock = BLOCKS.includes(syntax);
    const isProse = syntax === 'using' || syntax === 'import' || syntax === 'simultaneous' || syntax === 'else';
    if (isProse || !text.startsWith(content)) return [];
    const isWhole = text.trim() === content;
    // The addon has no escape for "$>", or for part of a keyword.
    const edit = isWhole && content[0] !== '$' ? escapeEdit(line) : insertion(line.head, '# ');
    const meant = readLine(`${line.text.slice(0, line.head)}${text}x`, version);
    const likeness = isBlock && !isWhole ? 'begun' : 'unfinished';
    const cost = isWhole ? 0 : COSTS.whole;
    return [{ syntax, marker: text, likeness, span: line, edits: [edit], meant, cost, clues: [], name: '' }];
  });
}

/** The markers that a line may have been meant to start with. */
export function guessMarkers(line: Line, version: AddonVersion): Guess[] {
  const content = contentOf(line);
  const unfinished =
    line.kind === 'speech' && content.length <= 'while'.length ? unfinishedGuesses(line, content, version) : [];
  const text = line.text.slice(0, line.end);
  const typed = typedAt(text, line.head);
  const word = FIRST_WORD.exec(content)?.[0].replace(/:$/, '');
  const markers = line.head > line.start ? MARKERS : [...MARKERS, randomMarker(content)];
  const isOpen = ({ syntax }: Marker): boolean =>
    unfinished.length > 0
      ? syntax === 'else' && 'else'.startsWith(content)
      : (MISTAKEN_FOR[line.kind]?.includes(syntax) ?? true);
  // The keyboard that gave a keyword its capital may also have ended the line with a full stop.
  const textFor = ({ syntax }: Marker, { likeness }: Spelling): string =>
    likeness === 'folded' && !SPOKEN.includes(syntax) && endsLikeCode(content) ? text.slice(0, -1) : text;
  const guesses = markers
    .filter(isOpen)
    .flatMap((each) =>
      spellingsFor(typed, word, each, line).flatMap(
        (spelling) => guessWith(line, textFor(each, spelling), each, spelling, version) ?? [],
      ),
    );
  return [...guesses, ...unfinished];
}
