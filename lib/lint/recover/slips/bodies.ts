import { END_TARGETS, isCueName, isIdentifier, type Line } from '@/lib/script';
import { areNearKeys, COSTS, isSymbol, plainForm, plainText } from '@/lib/text/nearness';
import { isNamedLikeCode, readAction, readCases, readCondition, SENTENCE_END, TAKES_CODE, type Reading } from './code';
import { cluesOf, type Guess } from './guess';
import { type Spelling } from './spellings';

/** A marker as it was written, and what follows it. */
export interface Attempt extends Spelling {
  marker: string;
  written: string;
  rest: string;
}

/** `inside` is what should stand in a frame, where that has the slip. */
export type Fit = Partial<Pick<Guess, 'clues' | 'name' | 'cost'> & { inside: string }>;

/** Says whether what follows a marker suits it, and what it shows. `meant` reads the mended line. */
export type Judge = (attempt: Attempt, meant: () => Line) => Fit | null;

export const startsSmall = (text: string): boolean => text !== '' && text[0] !== text[0].toUpperCase();

const codeFit = (reading: Reading | null): Fit | null =>
  reading && { clues: cluesOf({ code: reading.isCode }), name: reading.name };

export function condition({ rest, likeness }: Attempt): Fit | null {
  const reading = readCondition(rest);
  // A name, or a few words of narration, are no condition just because they could be one.
  const isWords = !startsSmall(rest) && (!reading?.isCode || /^\w+:?$/.test(rest));
  return likeness === 'missing' && isWords ? null : codeFit(reading);
}

export function cases({ rest, cost }: Attempt): Fit | null {
  const reading = readCases(rest);
  // A case is compared with the subject, so in "wheat > 5" the name is more likely the keyword.
  const hasOwnSubject = reading?.tree.kind === 'comparison' && reading.tree.left.kind === 'name';
  return reading && { ...codeFit(reading), cost: cost + (hasOwnSubject ? COSTS.unheardOf : 0) };
}

export const nothing: Judge = ({ written, rest }) =>
  rest === '' || rest === ':' ? { clues: cluesOf({ code: rest === ':' && startsSmall(written) }) } : null;

export function action({ marker, written, rest, likeness, isGlued, cost }: Attempt): Fit | null {
  const reading = readAction(rest);
  if (!reading || (likeness === 'missing' && TAKES_CODE.test(reading.name))) return null;
  const { effect, isCode, name } = reading;
  if (effect === 'waits' && ((marker !== 'do ' && marker !== '$> ') || likeness === 'replaced' || written === '=> '))
    return null;
  const isUnusual = marker === 'set ' ? effect !== 'assigns' : marker[0] === 'd' && effect === 'assigns';
  // "door.open()" and "set_flag()" more likely lack their keyword than its space.
  const mayBeOneWord = isGlued && /^\w+$/.test(written) && (isUnusual || /^[_\d]|^[a-z]{1,2}\b/.test(rest));
  const isSmall = written !== '' && written === written.toLowerCase();
  const rarity = (isUnusual ? COSTS.spacing / 2 : 0) + (marker === 'do! ' || marker === '$>> ' ? COSTS.rarer : 0);
  return {
    clues: cluesOf({
      action: effect !== 'waits',
      code: isCode,
      'lower-case': isSmall && (!isGlued || written.includes(' ')),
    }),
    name,
    cost: cost + rarity + (mayBeOneWord ? COSTS.whole : 0),
  };
}

const CODE_START = /^(?:not |!|\()*([A-Za-z_]\w*)[\w.]*(?:(\(| ?[-+*/]?=(?!=))|\[| ?[<>!=]| (?:and|or) [\w.]*[_.(])/;

/** After a keyword with one slip, code that has another: `If gold = 5`, `Do give("key`. */
export function brokenCode({ rest, likeness, isGlued, cost }: Attempt): Fit | null {
  const [, name, effect] = CODE_START.exec(rest) ?? [];
  if (!name || isGlued || likeness !== 'folded' || SENTENCE_END.test(rest)) return null;
  return { clues: cluesOf({ broken: true, code: true, action: effect !== undefined }), name, cost: cost + COSTS.whole };
}

export const isTarget = (text: string): boolean =>
  END_TARGETS.includes(text) || isCueName(text) || (text.startsWith('{{') && text.endsWith('}}'));

/** Few jumps return, so "=<" is more likely a slip for the plain arrow. */
export const rarityOf = (arrow: string, name: string): number =>
  arrow === '=> ' ? 0 : END_TARGETS.includes(name) ? COSTS.dropped : COSTS.rarer;

export const target: Judge = ({ marker, written, rest, cost, likeness }) => {
  if (!isTarget(rest)) return null;
  // One symbol before one word is a common way to quote or to list, and two are not.
  const isArrow = written.trim().length > 1 && written.includes('>');
  const clues = cluesOf({
    code: isArrow || rest[0] === '{' || isNamedLikeCode(rest),
    'lower-case': rest[0] === '{' || (written !== '' && startsSmall(rest)),
  });
  const isListed = likeness === 'replaced' && !written.includes('>');
  return { clues: isListed ? clues.slice(-1) : clues, name: rest, cost: cost + rarityOf(marker, rest) };
};

export const cueName: Judge = ({ rest }) =>
  isCueName(rest) && !END_TARGETS.includes(rest)
    ? { clues: cluesOf({ 'lower-case': startsSmall(rest) || isNamedLikeCode(rest) }), name: rest }
    : null;

export const autoload: Judge = ({ rest }) =>
  isIdentifier(rest) && !startsSmall(rest) ? { clues: ['code'], name: rest } : null;

export const importedFile: Judge = ({ rest }) => (/^"(?:res|uid):\/\/.*" as \S+$/.test(plainText(rest)) ? {} : null);

/** "* sigh *" and "« Hello »" are set between a pair of marks, which no marker is. */
function isEnclosed({ written, rest }: Attempt): boolean {
  const [first, last] = [written[0], rest.at(-1)].map((character) => plainForm(character ?? ''));
  return first !== '.' && isSymbol(first) && (first === last || ['()', '[]', '<>'].includes(first + last));
}

/** ": " opens narration, and a letter before a small one is a word, so neither stands in a marker's place. */
const isOwnStart = ({ written, rest, likeness }: Attempt): boolean =>
  (likeness === 'missing' && rest.trim().startsWith(': ')) ||
  (likeness === 'replaced' && (written.trim() === ':' || (/^\p{L}/u.test(written) && startsSmall(rest.trim()))));

const isProse = (attempt: Attempt): boolean => isEnclosed(attempt) || isOwnStart(attempt);

export const option: Judge = (attempt, meant) => {
  const { written, rest, likeness } = attempt;
  if (rest === '' || /^[->]/.test(plainForm(rest[0])) || isProse(attempt)) return null;
  const { jump, gate, speaker } = meant();
  if (likeness === 'missing' && speaker !== '') return null;
  // Prose opens with a dash often enough, but seldom with a hyphen and a capital.
  const isHyphen =
    plainForm(written[0] ?? '') === '-' && !/[–—―]|--/.test(written) && !startsSmall(rest) && !/^[\d[.]/.test(rest);
  return { clues: cluesOf({ code: jump !== null || gate !== null, capital: isHyphen }) };
};

export const speech: Judge = (attempt, meant) => {
  const { kind, speaker, jump, gate } = meant();
  if (isProse(attempt) || (kind === 'random' && attempt.likeness === 'missing' && attempt.written === '')) return null;
  const hasSpeaker = speaker !== '' && !startsSmall(speaker) && !/^[\d%|]/.test(speaker);
  const spoken = hasSpeaker || jump !== null || gate !== null;
  // "%s" and "%d" are placeholders.
  return {
    clues: cluesOf({ spoken, 'lower-case': attempt.isGlued && startsSmall(attempt.rest) }),
    name: speaker || jump?.target,
  };
};

export const remark: Judge = (attempt, meant) => {
  const { written, rest, likeness } = attempt;
  if (
    (likeness !== 'folded' &&
      rest[0] !== ' ' &&
      !(written.endsWith('#') && (written[0] === '.' || areNearKeys(written[0], '#')))) ||
    isProse(attempt)
  )
    return null;
  if (likeness === 'missing' && rest.includes(': ')) return null;
  const isHeld = likeness === 'edited' && (written.endsWith('#') || written === '//');
  return { clues: cluesOf({ code: isHeld, spoken: meant().text.includes(': ') }) };
};
