import { VARIANT, type Type } from '@/lib/game';
import { treeOf, walkExpression, type Code, type ExpressionNode } from '@/lib/script';
import { memberNamedBy } from './calls';
import { typeOf } from './check-code';
import type { CodeContext, Named } from './findings';
import { infer } from './infer';
import { isNamedLikeSignal } from './statements';
import { isNumber, NULL } from './value-rules';

/** What a name would have to be declared as, judged by how one expression uses it. */
export interface NameUse {
  kind: 'property' | 'method' | 'signal';
  /** `void` for a call whose result is dropped, `Variant` where there is no clue, and empty for a signal. */
  type: string;
  args: string[];
  /** The member that follows its dot. */
  next?: Named;
}

type Parents = Map<ExpressionNode, ExpressionNode | null>;

const written = (type: Type): string => (type === NULL || type.base === 'void' ? VARIANT.name : type.name);

function expectedType(node: ExpressionNode, parents: Parents, code: Code, context: CodeContext): string {
  const parent = parents.get(node);
  if (!parent) {
    if (code.role === 'condition') return 'bool';
    return code.role === 'mutation' && node.kind === 'call' ? 'void' : VARIANT.name;
  }
  switch (parent.kind) {
    case 'group':
      return expectedType(parent, parents, code, context);
    case 'not':
    case 'logic':
      return 'bool';
    case 'index':
      if (parent.target !== node) return VARIANT.name;
      return isNumber(typeOf(parent.key, context)) ? 'Array' : 'Dictionary';
    case 'call': {
      const { member } = infer(parent, { ...context, faults: [] });
      return written(member?.params[parent.args.indexOf(node)]?.type ?? VARIANT);
    }
    case 'comparison':
    case 'arithmetic':
    case 'assignment': {
      if (parent.operator.text === 'in') return parent.right === node ? 'Array' : VARIANT.name;
      if (parent.left !== node && parent.operator.text === '%') return VARIANT.name;
      return written(typeOf(parent.left === node ? parent.right : parent.left, context));
    }
    default:
      return VARIANT.name;
  }
}

export function guessUse(code: Code, node: Named, context: CodeContext): NameUse {
  const typesOf = (args: readonly ExpressionNode[]): string[] => args.map((arg) => written(typeOf(arg, context)));
  const parents: Parents = new Map();
  let emitted: readonly ExpressionNode[] | undefined;
  walkExpression(treeOf(code.expression), (each, parent) => {
    parents.set(each, parent);
    if (each.kind !== 'call') return;
    if (each.receiver === node && each.name.text === 'emit') emitted = each.args;
    else if (memberNamedBy(each)?.start === node.start) emitted = each.args.slice(1);
  });
  const parent = parents.get(node);
  const next = parent && 'receiver' in parent && parent.receiver === node ? parent : undefined;
  if (node.kind === 'call')
    return { kind: 'method', type: expectedType(node, parents, code, context), args: typesOf(node.args), next };
  const isAwaited = !parent && code.role === 'mutation' && isNamedLikeSignal(node.name.text);
  if (emitted || isAwaited) return { kind: 'signal', type: '', args: typesOf(emitted ?? []), next };
  return { kind: 'property', type: expectedType(node, parents, code, context), args: [], next };
}
