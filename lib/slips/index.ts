import { isCueName, type AddonVersion, type Line } from '@/lib/script';
import { guessArrows } from './arrows';
import { isTarget } from './bodies';
import type { Guess } from './guess';
import { guessMarkers } from './markers';
import { CODE_MARK, guessProse } from './prose';

export { readValue } from './code';
export { COSTS, editCost } from './costs';
export { mendExpression } from './expressions';
export { marginOf, standing } from './evidence';
export { fold, isSymbol, plainForm, plainText } from './fold';
export { guessBrokenFrames, guessFrames, syntaxIn } from './frames';
export { isFileEvidence, type Evidence, type Guess, type NeighbourEvidence, type Syntax } from './guess';
export { guessSpeaker } from './speakers';
export type { Likeness } from './spellings';

const NONE: readonly Guess[] = [];
const PUNCTUATION = '\\x00-@[-`{-¿\\u2000-\\u2bff\\u3000-\\u303f\\u30fc\\ufe00-\\uffef';
const LETTER = `[^${PUNCTUATION}]`;
/** Markers are at most one stray letter from the line's start. */
const WORDS_START = new RegExp(`${LETTER}(?:${LETTER}|[ ']${LETTER})`, 'y');
const NAME = new RegExp(`^${LETTER}(?:${LETTER}|[ .'\\d])*$`);
/** No code has three words in a row, unless one is an operator. */
const THREE_WORDS = /[A-Z][a-z]*,? (?!(?:and|or|in|not|if) )[A-Za-z]+ (?!(?:and|or|in) )[A-Za-z]+ /y;
/** A key that was tapped, where holding it gives a marker. */
const LONE_LETTER = /^[a-z] [^a-z]/;
const MAX_REMEMBERED = 500;
const names = new Map<string, boolean>();

function isName(speaker: string): boolean {
  let answer = names.get(speaker);
  if (answer === undefined) {
    if (names.size >= MAX_REMEMBERED) names.clear();
    names.set(speaker, (answer = NAME.test(speaker)));
  }
  return answer;
}

function isSentence({ text, head, end }: Line): boolean {
  WORDS_START.lastIndex = THREE_WORDS.lastIndex = head;
  if (!WORDS_START.test(text)) return false;
  return (
    ('.?!…。？！'.includes(text[end - 1]) && end - head > 'else.:'.length) ||
    (THREE_WORDS.test(text) && !CODE_MARK.test(text))
  );
}

/** Nearly every line leaves here, so this must stay cheap. */
function mayStartOtherwise(line: Line): boolean {
  const { text, body } = line;
  switch (line.kind) {
    case 'speech':
      if (line.start > line.depth && text[line.start - 2] !== ' ') return true;
      if (line.isSimultaneous) return line.speaker === '' ? !text.includes(' ', body) : !isName(line.speaker);
      if (text[body + 1] === ' ' && LONE_LETTER.test(text.slice(body, body + 3))) return true;
      return line.speaker === '' ? !isSentence(line) : !isName(line.speaker);
    case 'response':
      return text[body] === '>' || (line.depth === 0 && !text.includes(' ', body));
    case 'jump':
      return line.jump!.target !== 'END' && !isTarget(line.jump!.target);
    case 'mutation':
      return (
        text[line.head] === '$' &&
        (line.code[0].expression.fault !== null || line.code[0].expression.tokens.length === 1)
      );
    case 'cue':
      return !isCueName(line.name);
    case 'else':
      return body < line.end && text[body] !== ':';
    case 'elif':
      return line.code.length === 0;
    default:
      return false;
  }
}

/** What a line may have been meant as, going by its start and its end. Each guess still needs its evidence. */
export function guessLine(line: Line, version: AddonVersion): readonly Guess[] {
  let guesses = mayStartOtherwise(line) ? guessMarkers(line, version) : NONE;
  if (line.isPlain) return guesses;
  if (line.kind === 'speech' || line.kind === 'response') {
    const last = line.text[line.end - 1];
    const mayJump = last !== '.' && last !== '?' && !line.isSimultaneous && !(line.jump && isTarget(line.jump.target));
    if (mayJump) guesses = guesses.concat(guessArrows(line, version));
  } else if (line.code.length > 0 ? line.code[0].expression.fault : line.kind === 'else' || line.kind === 'elif') {
    guesses = guesses.concat(guessProse(line, version));
  }
  return guesses;
}
