import { CUT, gateEnding, type AddonVersion, type Code, type ExpressionToken, type Line, type Tag } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';

interface BracketFault {
  type: 'nesting' | 'unclosed' | 'unopened' | 'mismatched';
  token: ExpressionToken;
}

const GATE_LIKE = /^\[ ?(?:if ?|i |f )(.+?) ?(\/?) ?\]$/i;

/** Where a condition that the compiler runs on into later tags was meant to end, or null if it ends there. */
export function meantGateEnd(code: Code): number | null {
  if (code.role !== 'condition' || !code.frame || 'name' in code.frame) return null;
  const { source, fault } = code.expression;
  if (!fault) return null;
  let depth = 0;
  for (const { 0: bracket, index } of source.matchAll(/"[^"]*"|[[\]]/g)) {
    if (bracket === '[') depth++;
    if (bracket === ']' && --depth < 0) return source.includes('[', index) ? code.start + index + 1 : null;
  }
  return null;
}

export function bracketFaultOf(code: Code): BracketFault | null {
  const { fault } = code.expression;
  if (!fault || code.role === 'stray' || meantGateEnd(code) !== null) return null;
  const { type } = fault;
  return type === 'nesting' || type === 'unclosed' || type === 'unopened' || type === 'mismatched'
    ? { type, token: fault.token }
    : null;
}

/** Where a line's words end: before its jump, and before any tags, id or condition that close it. */
export function spokenEnd(line: Line): number {
  const text = line.markup?.masked ?? line.text;
  let end = line.speechEnd;
  while (end > line.speechStart && (text[end - 1] === CUT || text[end - 1] === ' ')) end--;
  return end;
}

const isReal = (line: Line, tag: Tag): boolean => line.text[tag.start - 1] !== '\\' && line.text[tag.start + 1] !== '[';

/** A tag meant as the condition of its response or `%` line, which this addon version does not read as one. */
export function ignoredGate(line: Line, version: AddonVersion): { tag: Tag; condition: string; mended: string } | null {
  const canHaveGate = line.kind === 'response' || line.isRandom;
  if (!canHaveGate || line.gate || !line.markup || line.text.includes('[/if]')) return null;
  for (const tag of line.markup.tags) {
    const match = tag.end - tag.start < 500 && isReal(line, tag) ? GATE_LIKE.exec(sliceOf(line.text, tag)) : null;
    if (!match || (!match[2] && tag.name !== 'if' && !/^\[if /i.test(match[0]))) continue;
    if (line.kind === 'response' && !match[2] && match[0][1] === 'I' && !/[_=<>(]/.test(match[1])) continue;
    if (line.kind === 'response' || tag.start === line.body)
      return { tag, condition: match[1], mended: `[if ${match[1]}${gateEnding(version)}` };
  }
  return null;
}

/** An `[if x /]` where only responses and `%` lines can have one. */
export const misplacedGate = (line: Line): Tag | undefined =>
  line.markup?.tags.find((tag) => tag.name === 'if' && line.text[tag.end - 2] === '/');

/** An `[if]` with no `[/if]`, or an `[else]` or `[/if]` with no `[if]`, that no other problem explains. */
export function unpairedInlineTag(line: Line, version: AddonVersion): Tag | null {
  const { tags } = line.markup!;
  let open: Tag | null = null;
  let stray: Tag | null = null;
  for (let index = 0; index < tags.length; index++) {
    const tag = tags[index];
    if (tag.name === 'if' && isReal(line, tag)) open ??= tag;
    else if (tag.name === '/if' && open) open = null;
    else if (!open && (tag.name === '/if' || (tag.name === 'else' && tag.end - tag.start === '[else]'.length)))
      stray ??= tag;
  }
  const unpaired = open ?? stray;
  if (!unpaired || line.code.some((code) => code.expression.fault)) return null;
  return ignoredGate(line, version) || misplacedGate(line) ? null : unpaired;
}
