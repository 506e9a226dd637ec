import { isDot, readExpression, treeOf, walkExpression, type Expression, type ExpressionNode } from '@/lib/script';
import { plainText } from '@/lib/text/nearness';

/** Text that reads as one expression. */
export interface Reading {
  tree: ExpressionNode;
  /** No sentence is written so. */
  isCode: boolean;
  /** Its first name. */
  name: string;
}

/** The keywords that code follows. */
export const TAKES_CODE = /^(?:if|elif|while|match|when|do|set)$/;

const MAX_LENGTH = 300;
export const SENTENCE_END = /[.,!?…。！？]$/;

export const isNamedLikeCode = (name: string): boolean => /._|[a-z][A-Z\d]/.test(name);

/** Code with a full stop after it. */
export const endsLikeCode = (text: string): boolean =>
  /(?:\w\([^()]*\)|[=<>_][^.]*[\w"”])\.$/.test(text.slice(-MAX_LENGTH));

function isWrittenLikeCode(node: ExpressionNode): boolean {
  switch (node.kind) {
    case 'assignment':
    case 'index':
      return true;
    case 'comparison':
      return node.operator.text !== 'in' || node.left.kind === 'literal';
    case 'name':
      return node.receiver !== null || isNamedLikeCode(node.name.text);
    case 'call': {
      // "Hello(sigh)" and "Page(2)" are prose.
      const isAside = (argument: ExpressionNode): boolean =>
        argument.kind === 'name' ||
        (argument.kind === 'literal' && argument.type === 'int' && !/^[a-z]/.test(node.name.text));
      return (
        node.receiver !== null || isNamedLikeCode(node.name.text) || node.args.length !== 1 || !isAside(node.args[0])
      );
    }
    default:
      return false;
  }
}

function hasNode(
  expression: Expression,
  test: (node: ExpressionNode, parent: ExpressionNode | null) => boolean,
): boolean {
  let isFound = false;
  walkExpression(treeOf(expression), (node, parent) => void (isFound ||= test(node, parent)));
  return isFound;
}

/** The compiler accepts `gold +=`. Only a case may start with its comparison. */
export const lacksValue = (expression: Expression, takesCases: boolean): boolean =>
  hasNode(expression, (node, parent) => node.kind === 'missing' && !(takesCases && parent?.kind === 'comparison'));

/** The compiler accepts "Tom: Hello" and "Well, no", so this asks for more: a tree with no loose parts. */
export function isWhole(expression: Expression, takesCases: boolean): boolean {
  const { source, fault, tokens } = expression;
  if (fault || tokens.some((token) => token.type === ':' && !source.includes('{'))) return false;
  if (!source.endsWith(')') && tokens.some((token) => isDot(token) && source[token.end] === ' ')) return false;
  const isListOfCases = takesCases && source.includes(',');
  return (
    !lacksValue(expression, takesCases) &&
    !hasNode(expression, (node, parent) => node.kind === 'sequence' && !(isListOfCases && !parent))
  );
}

/** A keyboard that spoils a keyword also curls quotes, so those pass. */
function read(written: string, isCondition: boolean, takesCases = false): Reading | null {
  if (written.length > MAX_LENGTH || SENTENCE_END.test(written)) return null;
  const source = isCondition ? written.replace(/:+$/, '') : written;
  const expression = readExpression(source.replace(/[“”„«»‘’]/g, plainText), isCondition);
  if (!isWhole(expression, takesCases)) return null;
  const reading = { tree: treeOf(expression), isCode: false, name: '' };
  walkExpression(reading.tree, (node) => {
    reading.isCode ||= isWrittenLikeCode(node);
    if ('name' in node && node.receiver === null) reading.name ||= node.name.text;
  });
  return reading;
}

export const readValue = (source: string): Reading | null => read(source, false);

export const readCases = (source: string): Reading | null => read(source, true, true);

export function readCondition(source: string): Reading | null {
  const reading = read(source, true);
  return reading?.tree.kind === 'literal' && reading.tree.type !== 'bool' ? null : reading;
}

export interface Action extends Reading {
  /** A bare name waits, if it is a signal's. */
  effect: 'assigns' | 'calls' | 'waits';
}

export function readAction(source: string): Action | null {
  // The game runs a call whatever bracket or colon trails it, so scripts have them.
  const reading = read(source.replace(/(?<=[)\d]):$|(?<=\)) ?\[[^[\]]*\]$/, ''), false);
  if (!reading) return null;
  const { tree } = reading;
  if (tree.kind === 'call') return { ...reading, effect: 'calls' };
  if (tree.kind === 'name') return reading.isCode ? { ...reading, effect: 'waits' } : null;
  const isAssignment = tree.kind === 'assignment' && (tree.left.kind === 'name' || tree.left.kind === 'index');
  return isAssignment ? { ...reading, effect: 'assigns' } : null;
}
