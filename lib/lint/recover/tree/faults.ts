import { contentOf, followsGap, needsBody, readExpression, type Line, type TreeNode } from '@/lib/script';

export type TreeFault =
  | 'too-deep'
  | 'under-cue'
  | 'under-speech'
  | 'continued-id'
  | 'swallowed'
  | 'dropped'
  | 'orphan'
  | 'stray-when'
  | 'no-body'
  | 'one-line'
  | 'empty-loop'
  | 'not-a-case'
  | 'second-else'
  | 'no-origin'
  | 'early-jump';

const ACCEPTED: readonly TreeFault[] = ['swallowed', 'dropped', 'orphan', 'empty-loop'];
export const INDENT_FAULTS: readonly TreeFault[] = [
  'too-deep',
  'under-cue',
  'under-speech',
  'continued-id',
  'swallowed',
  'dropped',
];

export const compilerRefuses = (fault: TreeFault): boolean => !ACCEPTED.includes(fault);

export const isIndentFault = (fault: TreeFault): boolean => INDENT_FAULTS.includes(fault);

export const isContinuation = (node: TreeNode): boolean => node.parent?.line.kind === 'speech';

/** Where a colon parts a header from a body on the same line, as in `if rich: Mira: Hello`. */
export function headerEnd({ text, body, end, kind }: Line): number | undefined {
  const at = text.indexOf(': ', body);
  if (at < 0 || at + 2 >= end || text[at + 2] === '#') return undefined;
  const header = text.slice(body, at);
  return (kind === 'else' ? header === '' : !readExpression(header, true).fault) ? at : undefined;
}

const isMatchElse = (node: TreeNode): boolean => node.line.kind !== 'speech' && contentOf(node.line).startsWith('else');

const isCase = (node: TreeNode): boolean => node.line.kind === 'when' || isMatchElse(node);

/** A run of lines that lack their `when` is one fault. */
function caseFault(node: TreeNode): TreeFault | null {
  if (node.line.kind === 'when') return null;
  if (!isMatchElse(node)) return node.previous && !isCase(node.previous) ? null : 'not-a-case';
  for (let earlier = node.previous; earlier; earlier = earlier.previous) if (isMatchElse(earlier)) return 'second-else';
  return null;
}

function continuationFault(node: TreeNode, parent: TreeNode): TreeFault | null {
  const { line } = node;
  if (line.kind !== 'speech' || line.speaker !== '' || isContinuation(parent)) return 'under-speech';
  if (line.markup?.id) return 'continued-id';
  return line.isRandom || line.isSimultaneous ? 'swallowed' : null;
}

function speechFault(node: TreeNode, next: TreeNode | undefined): TreeFault | null {
  const { line } = node;
  if (line.isSimultaneous && (node.previous?.line.kind !== 'speech' || followsGap(node))) return 'no-origin';
  if (!next) return null;
  const isContinued =
    next.parent === node
      ? next.line.kind === 'speech' && next.line.speaker === '' && !followsGap(next)
      : next.previous === node && isContinuation(node);
  return isContinued && line.text.includes(' =>', line.start) ? 'early-jump' : null;
}

function ownFault(node: TreeNode, next: TreeNode | undefined): TreeFault | null {
  const { line } = node;
  if (line.kind === 'speech') return speechFault(node, next);
  const hasBody = next?.parent === node;
  if (line.kind === 'while') return hasBody ? null : headerEnd(line) === undefined ? 'empty-loop' : 'one-line';
  if (!needsBody(line)) return null;
  if (node.parent?.line.kind !== 'match') {
    // Cases that lack their `match` are one fault, at the first of them.
    const before = node.previous?.line.kind;
    if (line.kind === 'when' && before !== 'when') return 'stray-when';
    const hasChain = before === 'if' || before === 'elif' || (before === 'when' && line.kind === 'else');
    if ((line.kind === 'elif' || line.kind === 'else') && !hasChain) return 'orphan';
  }
  return hasBody ? null : headerEnd(line) === undefined ? 'no-body' : 'one-line';
}

/** What is wrong with a statement's place in the tree. `next` is the statement after it in the text. */
export function treeFaultOf(node: TreeNode, next: TreeNode | undefined): TreeFault | null {
  const { parent } = node;
  if (parent === null) return node.depth > 0 ? 'too-deep' : ownFault(node, next);
  if (node.depth > node.above!.depth + 1) {
    return parent.line.kind === 'match' && !isCase(node) ? 'not-a-case' : 'too-deep';
  }
  if (node.ignored) return node.previous || parent.ignored ? null : 'dropped';
  switch (parent.line.kind) {
    case 'cue':
      return 'under-cue';
    case 'speech':
      return continuationFault(node, parent) ?? ownFault(node, next);
    case 'match':
      return caseFault(node) ?? ownFault(node, next);
    default:
      return ownFault(node, next) ?? (parent.line.jump && !node.previous ? 'dropped' : null);
  }
}
