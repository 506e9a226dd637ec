import { MAX_BRACKET_DEPTH, readLine, type AddonVersion, type Code, type Line, type TreeNode } from '@/lib/script';
import { applyEdits, insertion, replacement, type TextEdit } from '@/lib/text/edits';
import { expressionFixes } from '../analysis/expression-repairs';
import { bracketFaultOf, spokenEnd, unpairedInlineTag } from '../analysis/repair/tags';
import { closerFor, looseBrackets, type LooseBracket } from '../analysis/prose-brackets';
import type { SectionAnalysis } from '../analysis/section';
import { findingAt, lineFix, quote, type Finding, type Fix } from './legacy';
import type { Report, Rule } from './rule';

const TOO_DEEP = `Brackets are nested more than ${MAX_BRACKET_DEPTH} deep, which is the limit.`;

function codeFinding(node: TreeNode, code: Code): Finding | null {
  const fault = bracketFaultOf(code);
  if (!fault) return null;
  const at = code.start + fault.token.end - 1;
  const bracket = quote(node.line.text[at]);
  const messages = {
    nesting: TOO_DEEP,
    unclosed: `This ${bracket} is never closed.`,
    unopened: `This ${bracket} closes nothing.`,
    mismatched: `This ${bracket} does not match the bracket that is open.`,
  };
  const fixes = expressionFixes(node, code);
  return findingAt(
    node,
    { start: at, end: at + 1 },
    { code: 'unbalanced_bracket', severity: 'error', message: messages[fault.type], fixes },
  );
}

function* proseAttempts(
  line: Line,
  { type, at, opener }: LooseBracket,
  loose: readonly LooseBracket[],
): Generator<[string, TextEdit]> {
  const { text } = line;
  const mark = text[at];
  const escape: [string, TextEdit] = ['Show it as text', insertion(at, '\\')];
  const alike = loose.filter((other) => other.type === type && other.opener === opener);
  if (opener !== '(' && alike.length === 2 && alike[1].at > at + 1) {
    const [wrong, right] = type === 'unopened' ? [at, opener] : [alike[1].at, closerFor(opener)];
    yield [`Change to "${right}"`, { start: wrong, end: wrong + 1, text: right }];
  }
  if (type === 'unopened') {
    const lone = text.lastIndexOf(opener, at);
    if (text[at - 1] === mark && lone >= 0) yield [`Open with "${opener}"`, insertion(lone, opener)];
    yield [`Remove the "${mark}"`, replacement({ start: at, end: at + 1 }, '')];
    yield [`Open with "${opener}"`, insertion(line.speechStart, opener)];
    return yield escape;
  }
  const isDouble = text[at + 1] === mark;
  const closer = closerFor(mark);
  const close = (place: number, count = isDouble ? 2 : 1): [string, TextEdit] => [
    `Close with "${closer.repeat(count)}"`,
    insertion(place, closer.repeat(count)),
  ];
  const half = text.indexOf(closer, at);
  if (isDouble && half >= 0) yield close(half, 1);
  const word = /^[^\s[]*?(?=[.,!?]*(?:[\s[]|$))/.exec(text.slice(at + (isDouble ? 2 : 1), at + 80));
  const isOneWord =
    opener !== '(' && word !== null && !/^(?:if|do!?|set|\$>>?)$/.test(word[0]) && !(isDouble && opener === '[');
  if (isOneWord) yield close(at + (isDouble ? 2 : 1) + word[0].length);
  yield close(Math.max(at + 1, spokenEnd(line)), alike.length);
  yield close(line.end);
  yield escape;
}

function proseFixes(
  node: TreeNode,
  loose: readonly LooseBracket[],
  bracket: LooseBracket,
  version: AddonVersion,
): Fix[] {
  const fixes = new Map<string, Fix>();
  for (const [title, edit] of bracket.type === 'nesting' ? [] : proseAttempts(node.line, bracket, loose)) {
    const mended = readLine(applyEdits(node.line.text, [edit]), version);
    const left = looseBrackets(mended);
    const isGone = left.every(({ type, opener }) => type !== bracket.type || opener !== bracket.opener);
    const helps = isGone && left.length < loose.length && !mended.code.some(bracketFaultOf);
    if (helps && !fixes.has(title)) fixes.set(title, lineFix(node, title, edit));
  }
  return [...fixes.values()];
}

/** Pairs each "(" left open with a ")" on a later line of the same cue. */
function pairAsides(section: SectionAnalysis): { opening: Set<LooseBracket>; closing: Set<LooseBracket> } {
  const asides = { opening: new Set<LooseBracket>(), closing: new Set<LooseBracket>() };
  let open: LooseBracket[] = [];
  let nextCue = 0;
  for (const [node, loose] of section.loose) {
    for (; section.cues[nextCue]?.index < node.index; nextCue++) open = [];
    for (const bracket of loose) {
      if (bracket.opener !== '(') continue;
      if (bracket.type === 'unclosed') open.push(bracket);
      if (bracket.type !== 'unopened' || open.length === 0) continue;
      asides.opening.add(open.pop()!);
      asides.closing.add(bracket);
    }
  }
  return asides;
}

function reportProse(section: SectionAnalysis, report: Report, version: AddonVersion): void {
  const { opening, closing } = pairAsides(section);
  for (const [node, loose] of section.loose) {
    const bracket =
      loose.find((each) => !opening.has(each) && !closing.has(each)) ?? loose.find((each) => opening.has(each));
    if (!bracket) continue;
    const { text } = node.line;
    const end = bracket.at + (text[bracket.at + 1] === text[bracket.at] ? 2 : 1);
    const shown = quote(text.slice(bracket.at, end));
    const isAside = opening.has(bracket);
    const messages = {
      nesting: TOO_DEEP,
      unclosed: isAside
        ? `This ${shown} closes on a later line. The game shows each line on its own.`
        : `This ${shown} is never closed.`,
      unopened: `This ${shown} closes nothing.`,
    };
    report(
      findingAt(
        node,
        { start: bracket.at, end },
        {
          code: 'unbalanced_bracket',
          severity: isAside ? 'warning' : 'error',
          message: messages[bracket.type],
          fixes: isAside ? [] : proseFixes(node, loose, bracket, version),
        },
      ),
    );
  }
}

function inlineTagFinding(node: TreeNode, version: AddonVersion): Finding | null {
  const tag = unpairedInlineTag(node.line, version);
  if (!tag) return null;
  const isOpen = tag.name === 'if';
  return findingAt(node, tag, {
    code: 'unbalanced_bracket',
    severity: 'warning',
    message: isOpen
      ? 'This [if] has no [/if], so the game will ignore the condition.'
      : `This [${tag.name}] has no [if …] before it.`,
    fixes: isOpen ? [lineFix(node, 'Add [/if]', insertion(Math.max(tag.end, spokenEnd(node.line)), '[/if]'))] : [],
  });
}

export const unbalancedBracket: Rule = {
  section(section, report, { version }) {
    section.faultyCode.forEach(({ node, code }) => {
      const finding = section.loose.has(node) ? null : codeFinding(node, code);
      if (finding) report(finding);
    });
    if (section.loose.size > 0) reportProse(section, report, version);
    section.tagged.forEach((node) => {
      const finding = section.loose.has(node) ? null : inlineTagFinding(node, version);
      if (finding) report(finding);
    });
  },
};
