import { MUTATION_KEYWORDS, readExpression, type Expression } from '@/lib/script';
import { insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { hasEffect, topLevelTokens } from './effects';
import type { Evidence } from './misreadings';
import { isSubsequence } from '@/lib/text/nearest';
import { isNamedLikeSignal, namePath } from './signals';

/** Text that would be code if its keyword were spelt right. Offsets count from the start of that text. */
export interface KeywordSlip {
  advice: string;
  title: string;
  edit: TextEdit;
  evidence: Evidence;
  name?: string;
  opensBlock: boolean;
}

/** In the order that settles a tie: "lif" is nearer to `elif` than to `if`. */
const BLOCK_KEYWORDS = ['else', 'elif', 'else if', 'if', 'when', 'while', 'match'];
const KEYWORDS = [...BLOCK_KEYWORDS, ...MUTATION_KEYWORDS];
const MAX_LENGTH = 500;
const FIRST_WORD = /^(?:else if|[a-z$>!]+)/i;
/** A mutation holds "(", "=" or a name in parts, and a block keyword less one letter still starts with one of these. */
const MAY_BE_CODE = /[(=]|\w[._]\w|^[ifelwhma]/i;
/** Keeps "Hello(sigh)" from being taken for a call. */
const WRITTEN_LIKE_ACTION = /[=_."]|\(.*\(|^[a-z]\w*\([^a-z]/;
const LOOKS_LIKE_CODE = /\w_\w|[=<>]|\w[([]|\w\.\w/;

const sortedLetters = (word: string): string => [...word].sort().join('');

function isTypoOf(word: string, keyword: string): boolean {
  if (word.length === keyword.length - 1) return isSubsequence(word, keyword);
  return word.length === keyword.length && sortedLetters(word) === sortedLetters(keyword);
}

function soundExpression(source: string, isCondition: boolean): Expression | null {
  const expression = readExpression(isCondition ? source.replace(/:$/, '') : source, isCondition);
  return expression.fault ? null : expression;
}

/** An assignment, a call or a wait for a signal, that starts with a plain name. */
function isAction(source: string): boolean {
  const expression = /^[A-Za-z_]/.test(source) && soundExpression(source, false);
  if (!expression) return false;
  if (!hasEffect(expression))
    return LOOKS_LIKE_CODE.test(source) && isNamedLikeSignal(namePath(expression)?.at(-1) ?? '');
  const tokens = topLevelTokens(expression);
  const assignment = tokens.findIndex((token) => token.type === 'assignment');
  const subject = assignment < 0 ? tokens : tokens.slice(0, assignment);
  return subject.every((token, index) => (token.type === 'dot') === (index % 2 === 1) || token.type === '[');
}

/** What must hold for `keyword` and `rest` to be taken as code, or null when they cannot be. */
function evidenceFor(keyword: string, rest: string, isSpeltRight: boolean): Evidence | null {
  if (MUTATION_KEYWORDS.includes(keyword)) return isAction(rest) ? 'none' : null;
  if (keyword === 'else') return rest === '' || rest === ':' ? 'after-branch' : null;
  if (rest !== '' && !soundExpression(rest, true)) return null;
  if (keyword === 'when') return 'in-match';
  if (keyword.startsWith('el')) return 'after-branch';
  if (rest === '') return null;
  return isSpeltRight && LOOKS_LIKE_CODE.test(rest) ? 'none' : 'body';
}

function slipFor(content: string, word: string, keyword: string): KeywordSlip | null {
  const lower = word.toLowerCase();
  const isGlued =
    lower.startsWith(keyword) && content.length > keyword.length && !/[\s:]/.test(content[keyword.length]);
  const isSpeltRight = isGlued || lower === keyword;
  const isBegun = content === word && word.length > 1 && keyword.startsWith(lower);
  if (!isSpeltRight && !isTypoOf(lower, keyword) && !isBegun) return null;
  const length = isGlued ? keyword.length : word.length;
  const rest = content.slice(length).trimStart();
  if (!isGlued && rest.length === content.length - length && rest !== '' && rest !== ':') return null;
  const evidence = evidenceFor(keyword, rest, isSpeltRight && !isGlued);
  if (!evidence) return null;

  const opensBlock = BLOCK_KEYWORDS.includes(keyword);
  const span = { start: 0, end: content.length - rest.length };
  const edit = replacement(span, keyword === 'else' ? keyword : `${keyword} `);
  const title = isGlued ? 'Add the space' : `Change to "${keyword}"`;
  if (!isGlued && word !== keyword) {
    const advice = isSpeltRight ? `The keyword is "${keyword}", in lower case.` : `Did you mean "${keyword}"?`;
    return { advice, title, edit, evidence, opensBlock };
  }
  const advice = `"${keyword}" needs a plain space after it.`;
  // "settings = 5" is not "set tings = 5", unless the file knows of "tings".
  const needsName = isGlued && (keyword === 'set' || keyword === 'do') && /^[a-z_]/.test(rest);
  return needsName
    ? { advice, title, edit, evidence: 'name-exists', name: /^\w+/.exec(rest)![0], opensBlock }
    : { advice, title, edit, evidence, opensBlock };
}

/** `has_key = true` or `give("key")`, with no keyword at all. */
function missingKeyword(content: string): KeywordSlip[] {
  if (!WRITTEN_LIKE_ACTION.test(content) || !isAction(content)) return [];
  const assigns = topLevelTokens(readExpression(content, false)).some((token) => token.type === 'assignment');
  const keyword = assigns ? 'set' : 'do';
  const edit = insertion(0, `${keyword} `);
  return [
    {
      advice: `To run it, start with "${keyword}".`,
      title: `Add "${keyword}"`,
      edit,
      evidence: 'none',
      opensBlock: false,
    },
  ];
}

export function keywordSlips(content: string): KeywordSlip[] {
  if (content.length > MAX_LENGTH || !MAY_BE_CODE.test(content)) return [];
  const word = FIRST_WORD.exec(content)?.[0];
  const slips = word ? KEYWORDS.flatMap((keyword) => slipFor(content, word, keyword) ?? []) : [];
  return [...slips, ...missingKeyword(content)];
}
