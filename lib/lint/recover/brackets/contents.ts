// How well a stretch of text would do as one tag, value, variation or aside. That shows where a lost bracket stood.
import { KNOWN_TAGS, type KnownTag } from '@/lib/script';
import { COSTS } from '@/lib/text/nearness';
import { readAction, readValue } from '../slips/code';

/** What the rest of the file shows. */
export interface Habits {
  /** This very tag or value stands elsewhere in it. */
  has(written: string): boolean;
  isColour(name: string): boolean;
}

const CODE = /^(?:\{\{(.*)\}\}|\[(if|do!?|set|\$>>?) (.*?)(?: \/)?\])$/;
const ENTRY = '[\\p{L}\\d_-]+(?:=[\\p{L}\\d_./-]*[\\p{L}\\d])?';
/** `[#happy, mood=sad]`, `[ID:key]`, and the two tags of a condition that hold nothing. */
const LABEL = new RegExp(`^\\[(?:#${ENTRY}(?:, ?#?${ENTRY})*|\\w+:[\\w-]+|else|/if)\\]$`, 'u');
const TAG = /^\[(\/?)([a-z_]+)((?:[= ].*)?)\]$/;
const OPTION = '(?:-?\\d*\\.?\\d+|#[\\da-fA-F]{3,8}|"[^"]*"|[a-z_]+)';
const OPTIONS = new RegExp(`^(?:=[\\w:/.#-]*[\\w/])?(?: [a-z_]+=${OPTION})*$`);
/** Speech goes on after a value, and "{{name and friends came" does not mean to join the two. Nor does a name mix two scripts. */
const HOLDS_SPEECH = /\w (?:and|or|in|-) [A-Za-z]|[^\0-~][A-Za-z]|[A-Za-z][^\0-~]/;
const ENDING = /[.,!?…。！？]*$/;

function codeMisfit([, value, keyword, code = value]: RegExpExecArray): number {
  const source = code.trim();
  if (!(keyword && keyword !== 'if' ? readAction(source) : readValue(source))) return Infinity;
  const isUneven = code.startsWith(' ') !== code.endsWith(' ');
  const holdsSpeech = !keyword && HOLDS_SPEECH.test(source.replace(/"[^"]*"/g, ''));
  return (isUneven ? COSTS.doubled : 0) + (holdsSpeech ? COSTS.doubled : 0);
}

/** The options of a variation tend to end alike, and to be about as long. */
function variationMisfit(options: readonly string[]): number {
  if (options.length < 2 || options.some((option) => /[[\]]|^ |^$/.test(option))) return Infinity;
  const shapeOf = (option: string): number[] => [option.split(' ').length, ENDING.exec(option)![0] === '' ? 0 : 1];
  const [first, last] = [options[0], options[options.length - 1]];
  const unlike = (option: string, others: readonly string[]): number => {
    const [words, ending] = shapeOf(option);
    const gaps = others
      .map(shapeOf)
      .map((other) => Math.abs(other[0] - words) * COSTS.spacing + Math.abs(other[1] - ending) * COSTS.rarer);
    return gaps.reduce((sum, gap) => sum + gap) / gaps.length + (/[,; ]$|[.!?] /.test(option) ? COSTS.rarer : 0);
  };
  return unlike(last, options.slice(0, -1)) + unlike(first, options.slice(1));
}

function fitsKnown({ takes }: KnownTag, rest: string, habits: Habits): boolean {
  if (takes === 'number') return /^=(?:\d*\.?\d+|auto)$/.test(rest);
  if (takes === 'colour') return rest[0] === '=' && habits.isColour(rest.slice(1));
  return takes === 'nothing' ? rest === '' : OPTIONS.test(rest) && (takes === 'options' || rest !== '');
}

function tagMisfit([, slash, name, rest]: RegExpExecArray, habits: Habits): number {
  const known = KNOWN_TAGS.get(name);
  if (known && /^=\{\{[^{}]+\}\}$/.test(rest)) return 0;
  if (slash) return rest !== '' ? Infinity : known?.closes ? 0 : COSTS.rarer;
  if (known && fitsKnown(known, rest, habits)) return 0;
  return OPTIONS.test(rest) ? COSTS.doubled : COSTS.whole;
}

/** 0 for what is surely one piece of syntax, and Infinity for what cannot be. */
export function misfitOf(written: string, habits: Habits): number {
  if (habits.has(written)) return -COSTS.rarer;
  const code = CODE.exec(written);
  if (code) return codeMisfit(code);
  if (written.startsWith('[['))
    return written.endsWith(']]') ? variationMisfit(written.slice(2, -2).split('|')) : Infinity;
  if (LABEL.test(written)) return 0;
  const tag = TAG.exec(written);
  if (tag) return tagMisfit(tag, habits);
  // Any words may stand in brackets, as a stage direction does.
  return /^[[(（［｛{][^\s[\]{}].*\S.$/.test(written) && !written.startsWith('{{') ? COSTS.whole : Infinity;
}

const FRAME = /\{\{[^{}\n]+\}\}|\[\[[^[\]\n]+\]\]|\[[^[\]{}\n]+(?:\{\{[^{}\n]+\}\})?\]/g;

export const framesIn = (text: string): string[] => text.match(FRAME) ?? [];

/** Of the tag, value or variation that the bracket at a place belongs to. */
export function misfitAt(text: string, at: number, habits: Habits): number {
  if ('()'.includes(text[at])) return /^.(?:\/\w|\w+=)/.test(text.slice(at)) ? COSTS.whole : COSTS.doubled;
  const frame = [...text.matchAll(FRAME)].find(({ 0: found, index }) => index <= at && at < index + found.length);
  return Math.min(COSTS.whole, frame ? misfitOf(frame[0], habits) : Infinity);
}

/** What is left outside would still read as a part of it: an option, an operator, the rest of a number or a name. */
const GOES_ON = /^(?:[.]\w|[=(_|]| ?\/| ?[a-z_]+=|, ?#| [*+%<>=!]=? )/;
const LEADS_IN = /(?:\w\.|[=(_|/#]|#\w+, ?| [*+/%<>=!]=? )$/;
/** A word or a number, across the cut. Speech often starts hard against a tag's value, as in `[wait=1Hello`. */
const SAME_RUN = /^(?:\p{Ll}\p{Ll}|\p{Lu}\p{L}|[\p{L}\d_]\d|_\w|\d\p{Lu}[\p{Lu}\d]|[.!?]{2})/u;

/** What it costs to end a frame at `at` (`step` 1), or to start one there (`step` -1). No name is cut in code. */
export function cutCost(text: string, at: number, step: 1 | -1, isCode: boolean): number {
  const isInRun = at > 0 && (isCode ? /^\w\w/ : SAME_RUN).test(text.slice(at - 1, at + 2));
  const continues =
    step === 1 ? GOES_ON.test(text.slice(at, at + 20)) : LEADS_IN.test(text.slice(Math.max(0, at - 20), at));
  return (isInRun ? COSTS.doubled : 0) + (continues ? COSTS.dropped : 0);
}
