// Nearly every line leaves here, so all of this must stay cheap.
import { DRAWN_ARROWS, isCueName, MAX_LINE_LENGTH, type Line, type TreeNode } from '@/lib/script';
import { plainText } from '@/lib/text/nearness';
import { isTarget } from './bodies';
import { endsLikeCode, TAKES_CODE } from './code';

const LOOKED_AT = 8;

const PLAIN_WORDS = /[A-Za-z\u00c0-\u052f\u3041-\u30fa\u4e01-\ud7ff]{2}|[A-Z] [A-Za-z]/y;
/** A marker's sign is at most one key from the start, or a lone sign or tapped letter stands for it. */
const SIGNED = new RegExp(
  `^ ?.? ?[-%|#~=$>${DRAWN_ARROWS}]|^[^\\sA-Za-z\\u00c0-\\u1fff\\u3040-\\ud7ff]{1,3}(?: |$)|^[a-z] [^a-z]|^[\\d.]+%`,
);
const WORD = "(?!(?:and|or|in|not|if) )[A-Za-z'’]+";
/** Code has no four words in a row, even with its keyword split, and no sentence ends inside it. */
const WORDS = new RegExp(
  `[A-Za-z]+,? ${WORD} ${WORD}(?:, | ${WORD}[ ,])|[^ "“]+ [^"“]*?[a-z][.?!…]+ [[(]|[^"“]*?[^\\0-ÿ]{4}[，。！？]`,
  'y',
);
const MAY_BE_CODE = /[=<>_]|\)\.$/;
const CODE_IN_NAME = /^[A-Za-z].*[=("“”„«{＝（＂｛]/;

function mayHoldMarker({ text, head, end, speaker }: Line): boolean {
  if (text[head] === '[' && text[head + 1] !== ' ') return false;
  // A lone colon opens narration.
  if (text.startsWith(': ', head)) return isCueName(text.slice(head + 2, end));
  PLAIN_WORDS.lastIndex = WORDS.lastIndex = head;
  if (!PLAIN_WORDS.test(text) && SIGNED.test(plainText(text.slice(head, Math.min(end, head + LOOKED_AT))))) return true;
  // What is left is a keyword before code.
  if (speaker !== '') return speaker.length > LOOKED_AT ? CODE_IN_NAME.test(speaker) : TAKES_CODE.test(speaker);
  const isSentence = '.?!…。？！'.includes(text[end - 1]) && end - head > 'else.:'.length;
  return isSentence ? text[end - 1] === '.' && MAY_BE_CODE.test(text) && endsLikeCode(text) : !WORDS.test(text);
}

/** False for a line that can be seen at a glance to start as it was meant to. */
export function mayStartOtherwise(line: Line): boolean {
  const { text, body } = line;
  switch (line.kind) {
    case 'speech': {
      if (line.start > line.depth && text[line.start - 2] !== ' ') return true;
      if (line.isSimultaneous) return !text.includes(' ', body);
      // No marker starts with a capital, and no keyword with its code is as short as a name.
      const initial = text[body];
      const second = text[body + 1];
      const isNamed = initial >= 'A' && initial <= 'Z' && second >= 'a' && second <= 'z' && line.speaker !== '';
      return !(isNamed && line.speaker.length <= LOOKED_AT) && mayHoldMarker(line);
    }
    case 'response':
      return (
        text[body] === '>' ||
        (line.depth === 0 && text[body] <= '~' && !text.includes(' ', body) && isCueName(text.slice(body)))
      );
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

/** A spoken line with no speaker, or with one that could hold a slipped colon. */
export function hasDoubtfulSpeaker({ speaker, text, speechStart }: Line): boolean {
  const last = speaker === '' ? ':' : text[speechStart - 3];
  return (last === ':' || last === ';' || speaker.includes(' ')) && text.length <= MAX_LINE_LENGTH;
}

/** What the file's speakers are held against, after every edit. */
export interface DoubtfulLine {
  node: TreeNode;
  speaker: string;
  initial: string;
  /** It is narration with a colon, or a look-alike of one. */
  hasColon: boolean;
}

const COLON_LIKE = /[;:；：﹕︓∶꞉]/;

export function doubtfulLine(node: TreeNode): DoubtfulLine {
  const { text, body, speaker, kind } = node.line;
  return { node, speaker, initial: text[body], hasColon: speaker === '' && kind === 'speech' && COLON_LIKE.test(text) };
}
