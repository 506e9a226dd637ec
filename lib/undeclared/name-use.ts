import { VARIANT, type Type } from '@/lib/game';
import { isNamedLikeSignal, isNumber, NULL, type Typed, type TypedCall, type TypedName } from '@/lib/typing';

/** What a name would have to be declared as, judged by how one expression uses it. */
export interface NameUse {
  kind: 'property' | 'method' | 'signal';
  /** `void` for a call whose result is dropped, `Variant` where there is no clue, and empty for a signal. */
  type: string;
  args: string[];
  /** The member that follows its dot. */
  next?: TypedName | TypedCall;
}

const written = (type: Type): string => (type === NULL ? VARIANT.name : type.name);

function expectedType(part: Typed): string {
  const { parent, purpose, param } = part;
  if (!parent)
    return purpose === 'condition'
      ? 'bool'
      : purpose === 'statement' && part.node.kind === 'call'
        ? 'void'
        : VARIANT.name;
  switch (parent.kind) {
    case 'not':
    case 'logic':
      return 'bool';
    case 'index':
      return parent.owner !== part ? VARIANT.name : isNumber(parent.parts[0].type) ? 'Array' : 'Dictionary';
    case 'comparison':
    case 'arithmetic':
    case 'assignment': {
      const [left, right] = parent.parts;
      if (parent.operator === 'in') return part === right ? 'Array' : VARIANT.name;
      if (part === right) return parent.operator === '%' ? VARIANT.name : written(left.type);
      return written((right.written === parent.node ? right.parts[1] : right).type);
    }
    default:
      return written(param?.type ?? VARIANT);
  }
}

export function guessUse(part: TypedName | TypedCall): NameUse {
  const { node, parent, purpose } = part;
  const typesOf = (args: readonly Typed[]): string[] => args.map(({ type }) => written(type));
  // The member that `call("wave", 1)` or `emit_signal("waved", 1)` names.
  if (parent?.kind === 'call' && parent.owner !== part && !parent.parts.includes(part)) {
    const args = typesOf(parent.parts.slice(1));
    return node.kind === 'call'
      ? { kind: 'method', type: expectedType(parent), args }
      : { kind: 'signal', type: '', args };
  }
  const next = (parent?.kind === 'name' || parent?.kind === 'call') && parent.owner === part ? parent : undefined;
  if (node.kind === 'call') return { kind: 'method', type: expectedType(part), args: typesOf(part.parts), next };
  if (next?.kind === 'call' && next.node.name.text === 'emit')
    return { kind: 'signal', type: '', args: typesOf(next.parts), next };
  if (purpose === 'statement' && isNamedLikeSignal(node.name.text)) return { kind: 'signal', type: '', args: [] };
  return { kind: 'property', type: expectedType(part), args: [], next };
}
