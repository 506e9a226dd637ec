import { CLOSER_OF, isCloser, isDot, type Code, type ExpressionToken } from '@/lib/script';
import { freeName } from '@/lib/text/words';
import type { DeclaredMember } from '../rules/legacy';
import { isNamedLikeSignal } from './code/statements';

type Tokens = readonly ExpressionToken[];

export const isName = (token: ExpressionToken | undefined): token is ExpressionToken =>
  token !== undefined && (token.type === 'name' || token.type === 'call' || token.type === 'index');

/** The positions of the names that the game looks up: not those after a dot, nor the keys of `{key = value}`. */
export function leadingNames(tokens: Tokens): number[] {
  const positions: number[] = [];
  for (let at = 0; at < tokens.length; at++) {
    if (!isName(tokens[at]) || isDot(tokens[at - 1])) continue;
    const before = tokens[at - 1]?.type;
    const isKey = (before === '{' || before === ',') && tokens[at + 1]?.text === '=';
    if (!isKey) positions.push(at);
  }
  return positions;
}

/** The arguments of the call at `at`, and the position just past its closing bracket. */
export function readCall(tokens: Tokens, at: number): { args: Tokens[]; end: number } {
  const args: ExpressionToken[][] = [];
  let depth = 1;
  let end = at + 1;
  for (; end < tokens.length && depth > 0; end++) {
    const token = tokens[end];
    if (isCloser(token.type) && --depth === 0) continue;
    if (args.length === 0) args.push([]);
    if (token.type === ',' && depth === 1) args.push([]);
    else args[args.length - 1].push(token);
    if (CLOSER_OF[token.type]) depth++;
  }
  return { args, end };
}

function literalType(token: ExpressionToken | undefined): string | null {
  if (token?.type === 'number') return token.text.includes('.') ? 'float' : 'int';
  if (token?.type === 'string') return token.text[0] === '&' ? 'StringName' : 'String';
  if (token?.type === '[') return 'Array';
  if (token?.type === '{') return 'Dictionary';
  return token?.text === 'true' || token?.text === 'false' ? 'bool' : null;
}

function guessParams(args: Tokens[]): { name: string; type: string }[] {
  const taken = new Set<string>();
  return args.map((arg) => {
    const name = freeName('value', (candidate) => taken.has(candidate));
    taken.add(name);
    const isLiteral = arg.length === 1 || arg[0].type === '[' || arg[0].type === '{';
    return { name, type: (isLiteral && literalType(arg[0])) || 'Variant' };
  });
}

/** The type of the value between `first` and `end`, judged by what stands around it. */
function guessValueType(code: Code, first: number, end: number): string {
  const { tokens } = code.expression;
  const before: ExpressionToken | undefined = tokens[first - 1];
  const after: ExpressionToken | undefined = tokens[end];
  if (before?.text === 'in') return 'Array';
  if (after && after.text !== 'in' && ['comparison', 'assignment', 'operator'].includes(after.type)) {
    return literalType(tokens[end + 1]) ?? 'Variant';
  }
  if (before?.type === 'comparison' || before?.type === 'operator') return literalType(tokens[first - 2]) ?? 'Variant';
  const standsAlone = [before, after].every(
    (token) => !token || ['logic', 'not', '(', ')', 'comment'].includes(token.type),
  );
  return standsAlone && code.role === 'condition' ? 'bool' : 'Variant';
}

/** What the name at `at` would have to be declared as. `first` is where its `Global.` starts, or `at` itself. */
export function guessMember(code: Code, first: number, at: number): DeclaredMember {
  const { tokens } = code.expression;
  const { text: name, type } = tokens[at];
  const isStatementUpTo = (end: number): boolean =>
    code.role === 'mutation' && first === 0 && (tokens[end]?.type ?? 'comment') === 'comment';
  if (type === 'call') {
    const { args, end } = readCall(tokens, at);
    return {
      kind: 'method',
      name,
      type: isStatementUpTo(end) ? 'void' : guessValueType(code, first, end),
      params: guessParams(args),
    };
  }
  if (isDot(tokens[at + 1]) && tokens[at + 2]?.type === 'call' && tokens[at + 2].text === 'emit') {
    return { kind: 'signal', name, type: '', params: guessParams(readCall(tokens, at + 2).args) };
  }
  if (isStatementUpTo(at + 1) && isNamedLikeSignal(name)) return { kind: 'signal', name, type: '', params: [] };
  const indexed = tokens[at + 1]?.type === 'number' ? 'Array' : 'Dictionary';
  return { kind: 'property', name, type: type === 'index' ? indexed : guessValueType(code, first, at + 1), params: [] };
}
