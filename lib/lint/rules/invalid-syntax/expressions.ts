import type { AddonVersion, Code, ExpressionFault, TreeNode } from '@/lib/script';
import { insertion, replacement, sliceOf, type Span } from '@/lib/text/edits';
import { CURLY_QUOTE, expressionFixes } from '../../analysis/expression-repairs';
import { bracketFaultOf, meantGateEnd } from '../../analysis/repair/tags';
import type { SectionAnalysis } from '../../analysis/section';
import { findingAt, lineFix, quote, refusalSeverity, switchVersionFix, type Fix } from '../legacy';
import type { Report } from '../rule';

interface Explanation {
  span: Span;
  message: string;
  fixes: Fix[];
}

function describe(fault: Exclude<ExpressionFault, { type: 'empty' }>): string {
  const token = quote(fault.token.text);
  switch (fault.type) {
    case 'character':
      if (CURLY_QUOTE.test(fault.token.text)) return 'Code needs straight quotes, and this one is curly.';
      if (/["']/.test(fault.token.text)) return 'A quote on this line has no partner.';
      if (/&&|\|\|/.test(fault.token.text)) return `${token} needs a space after it.`;
      return `The game cannot read ${fault.token.text.trim() ? token : 'this special space'} in code.`;
    case 'assignment':
      return `A condition cannot assign with ${token}. To compare, write "==".`;
    case 'two-indexes':
      return 'Only one index can stand between these square brackets.';
    case 'neighbours':
      if (/^-\d/.test(fault.token.text))
        return `The game reads ${token} as a negative number. To subtract, add a space.`;
      return `The game cannot read ${token} straight after ${quote(fault.before.text)}.`;
    default:
      return `Something is missing after ${token}.`;
  }
}

function explainStray(node: TreeNode, frame: Span): Explanation {
  const { text } = node.line;
  const at = frame.start + text.slice(frame.start, frame.end).search(/[^[]/);
  const keyword = /do|set|if|\$>/.exec(text.slice(at, frame.end))![0];
  const capital = replacement({ start: at, end: at + 1 }, text[at].toUpperCase());
  const fixes = keyword === '$>' ? [] : [lineFix(node, 'Start with a capital', capital)];
  return {
    span: frame,
    message: `The game reads ${quote(sliceOf(text, frame))} as code, because it starts with "${keyword}".`,
    fixes,
  };
}

function explainOverrun(node: TreeNode, frame: Span, gateEnd: number): Explanation {
  const { line } = node;
  const gate = { start: frame.start, end: gateEnd };
  const isMovable =
    line.kind === 'response' && !line.text.includes('[if ', gateEnd) && !line.text.includes('[/if]', gateEnd);
  const withSpace = { start: gate.start - 1, end: gate.end };
  const move = (): Fix =>
    lineFix(
      node,
      'Move the condition last',
      replacement(withSpace, ''),
      insertion(frame.end, sliceOf(line.text, withSpace)),
    );
  const message = 'The game reads this condition on to the last "]" of the line, so it must be the last tag.';
  return { span: gate, message, fixes: isMovable && line.text[withSpace.start] === ' ' ? [move()] : [] };
}

function explain(node: TreeNode, code: Code, fault: ExpressionFault, version: AddonVersion): Explanation {
  const { text } = node.line;
  const { frame } = code;
  if (frame && code.role === 'stray') return explainStray(node, frame);
  const gateEnd = meantGateEnd(code);
  if (frame && gateEnd !== null) return explainOverrun(node, frame, gateEnd);
  if (frame && version === 3 && code.role === 'condition' && text.endsWith(' /]', frame.end)) {
    const rewrite = lineFix(node, 'Rewrite for version 3', replacement({ start: frame.end - 3, end: frame.end }, ']'));
    const message = 'This condition is in version 4\'s form. Version 3 has no " /" before the "]".';
    return { span: frame, message, fixes: [rewrite, switchVersionFix(version)] };
  }
  if (fault.type === 'empty') {
    const isCloser =
      frame && sliceOf(text, frame) === '[if]' && text.indexOf('[if ') < frame.start && text.includes('[if ');
    const fixes = isCloser ? [lineFix(node, 'Change to [/if]', insertion(frame.start + 1, '/'))] : [];
    return { span: frame ?? node.line, message: 'The game expects an expression here, and there is none.', fixes };
  }
  const span = { start: code.start + fault.token.start, end: code.start + fault.token.end };
  return { span, message: describe(fault), fixes: expressionFixes(node, code) };
}

export function checkExpressions(section: SectionAnalysis, report: Report, version: AddonVersion): void {
  for (const { node, code } of section.faultyCode) {
    // A loose bracket in the line is the likelier cause, and is already an error.
    if (bracketFaultOf(code) || section.loose.get(node)?.some((bracket) => bracket.opener !== '(')) continue;
    const { span, message, fixes } = explain(node, code, code.expression.fault!, version);
    const severity = refusalSeverity(code.compiled && !node.ignored);
    report(
      findingAt(node, span, { code: code.compiled ? 'invalid_syntax' : 'misread_syntax', severity, message, fixes }),
    );
  }
}
