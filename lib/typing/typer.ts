import { NO_ITEMS } from '@/lib/collections';
import { VARIANT, type Member, type Type } from '@/lib/game';
import { partsOf, type BinaryNode, type CallNode, type ExpressionNode, type IndexNode } from '@/lib/script';
import { memberNamedBy, memberOf, takes } from './members';
import type { CodeContext, Named, Purpose, Typed, TypedAs, TypedCall, TypedName } from './typed';
import {
  converts,
  entryOf,
  isCollection,
  isEnumValue,
  isIndexable,
  isText,
  mayBeFlag,
  NULL,
  resultOf,
} from './value-rules';

const GIVES_ELEMENT = /^(?:front|back|get|min|max|pick_random|pop_\w+)$/;

/** The game applies an index only to a name, or to an index that it applies. */
export const isApplied = ({ target }: IndexNode): boolean =>
  target.kind === 'name' || (target.kind === 'index' && isApplied(target));

/** The addon's compiler drops each pair of `not`s. */
export const withoutDoubleNots = (node: ExpressionNode): ExpressionNode =>
  node.kind === 'not' && node.operand.kind === 'not' ? withoutDoubleNots(node.operand.operand) : node;

/** The head of `func(a): a > 1`. */
export const isLambda = (node: ExpressionNode): boolean =>
  node.kind === 'call' && !node.receiver && node.name.text === 'func';

/** With no space after it, such a word is read as a name. */
export const isWordOperator = (text: string): boolean =>
  text === 'not' || text === 'and' || text === 'or' || text === 'in';

/** A part's place takes its value. A method's bare name is one only where `wanted` can take a Callable. */
function asValue(part: Typed, wanted?: Type): Typed {
  const { type, member } = part;
  const isUncalled = member?.kind === 'method' && part.kind === 'name';
  if (type.base === 'void' || (isUncalled && !(wanted && member.origin !== 'addon' && converts(type, wanted))))
    part.type = VARIANT;
  return part;
}

/** The game waits for a signal that stands for a value, and takes what it carries. */
function awaited(part: Typed): Typed {
  if (part.type.base === 'Signal') part.type = VARIANT;
  return part;
}

const isFixedValue = (part: Typed): boolean =>
  part.kind === 'literal'
    ? part.node.type !== 'bool' && part.node.type !== 'null'
    : part.member?.kind === 'constant' && isEnumValue(part.type);

const startsWithComparison = (node: ExpressionNode): boolean =>
  (node.kind === 'comparison' || node.kind === 'logic') &&
  (node.left.kind === 'missing' ? node.kind === 'comparison' : startsWithComparison(node.left));

function calleeOf(
  { name }: CallNode,
  method: Member,
  owner: Typed | undefined,
  named: TypedName | undefined,
  args: Typed[],
): TypedCall['callee'] {
  if (owner?.member?.kind === 'signal' && method.name === 'emit') return { member: owner.member, name, args };
  return named?.member && named.member.kind === (named.node.kind === 'call' ? 'method' : 'signal')
    ? { member: named.member, name: named.node.name, args: args.slice(1) }
    : { member: method, name, args };
}

/** Works out the type of every part of one expression. */
export class Typer {
  /** Each part comes after its own parts. */
  readonly all: Typed[] = [];

  /** `subject` is given in a `when`, and is the type of its `match`. */
  constructor(
    private readonly context: CodeContext,
    private readonly subject?: Type,
  ) {}

  /** Types a whole expression, or one of several statements or cases on a line. */
  root(node: ExpressionNode, purpose: Purpose): void {
    if (purpose === 'statement' && node.kind === 'index' && node.target.kind === 'call') {
      // The game makes the call, and then works out the brackets as a list that nothing uses.
      this.root(node.target, purpose);
      return partsOf(node.key).forEach((item) => this.infer(item));
    }
    let part = this.infer(node, purpose);
    if (purpose !== 'statement' || part.kind === 'name') asValue(part);
    if (purpose === 'condition' || purpose === 'value') awaited(part);
    if (purpose === 'case' && !startsWithComparison(node))
      part = this.operation('comparison', node, '==', this.tested(node.start), part, this.typeNamed('bool'));
    part.purpose = purpose;
  }

  infer(node: ExpressionNode, use?: Purpose | 'target'): Typed {
    switch (node.kind) {
      case 'literal':
        return this.add('literal', node, node.type === 'null' ? NULL : this.typeNamed(node.type));
      case 'name':
      case 'call':
        return this.named(node, use === 'target');
      case 'comparison':
        return this.comparison(node);
      case 'logic':
        return this.logic(node, use);
      case 'assignment':
        return this.assignment(node);
      case 'arithmetic':
        return this.arithmetic(node, this.value(node.left), this.value(node.right));
      case 'index':
        return this.index(node);
      case 'group':
        return this.inside(node, node.inner);
      case 'not':
        if (node.operand.kind === 'not') return asValue(this.inside(node, node.operand.operand));
        return this.add('not', node, this.typeNamed('bool'), [awaited(this.value(node.operand))]);
      case 'sign': {
        const operand = this.value(node.operand);
        return this.add('sign', node, isText(operand.type) ? VARIANT : operand.type, [operand]);
      }
      case 'array':
        return this.add(
          'array',
          node,
          this.typeNamed('Array'),
          node.items.map((item) => this.value(item, VARIANT)),
        );
      case 'dictionary':
        return this.add(
          'dictionary',
          node,
          this.typeNamed('Dictionary'),
          node.entries.map(({ value }) => this.value(value, VARIANT)),
        );
      case 'sequence': {
        // A function that is written out has names of its own.
        const items = isLambda(node.items[0]) ? [] : node.items;
        return this.add(
          'sequence',
          node,
          VARIANT,
          items.map((item) => this.infer(item)),
        );
      }
      case 'missing':
        return this.add('missing', node, VARIANT);
    }
  }

  private add<Kind extends Typed['kind']>(
    kind: Kind,
    node: ExpressionNode,
    type: Type,
    parts: readonly Typed[] = NO_ITEMS,
    owner?: Typed,
  ): TypedAs<Kind> {
    const part = { kind, node, written: node, type, ownType: type, parent: null, owner, parts } as TypedAs<Kind>;
    if (owner) owner.parent = part;
    for (let at = 0; at < parts.length; at++) parts[at].parent = part;
    this.all.push(part);
    return part;
  }

  private operation(
    kind: 'comparison' | 'arithmetic' | 'assignment',
    node: ExpressionNode,
    operator: string,
    left: Typed,
    right: Typed,
    type: Type,
  ): Typed {
    const part = this.add(kind, node, type, [left, right]);
    part.operator = operator;
    return part;
  }

  private typeNamed(name: string): Type {
    return this.context.names.type(name);
  }

  private value(node: ExpressionNode, wanted?: Type): Typed {
    return asValue(this.infer(node), wanted);
  }

  private inside(written: ExpressionNode, inner: ExpressionNode): Typed {
    const part = this.infer(inner);
    part.written = written;
    return part;
  }

  /** What the `match` tests, which stands in another line. */
  private tested(start: number): Typed {
    this.add('missing', { kind: 'missing', start, end: start }, this.subject!);
    return this.all.pop()!;
  }

  private named(node: Named, isTarget: boolean): Typed {
    const { receiver, name } = node;
    if (receiver && (receiver.kind === 'missing' || name.text === '')) return this.add('missing', node, VARIANT);
    const owner = receiver ? this.infer(receiver) : undefined;
    // A method's name may stand before `.call()` or `.bind()`. Before anything else, its own brackets are missing.
    if (owner)
      asValue(owner, owner.type.base === 'Callable' && owner.type.member(name.text, true) ? VARIANT : undefined);
    const meaning = owner ? undefined : this.context.scope.find(name.text, node.kind === 'call');
    const member = owner ? memberOf(owner, node, isTarget, this.context.version) : meaning!.member;
    const part = node.kind === 'call' ? this.call(node, member, owner) : this.name(node, member, owner);
    part.meaning = meaning;
    return part;
  }

  private name(node: Named, member: Member | undefined, owner: Typed | undefined): TypedName {
    const type = member?.kind === 'method' ? this.typeNamed('Callable') : (member?.type ?? owner?.type.elements[1]);
    const part = this.add('name', node, type ?? VARIANT, NO_ITEMS, owner);
    part.member = member;
    return part;
  }

  private call(node: CallNode, member: Member | undefined, owner: Typed | undefined): TypedCall {
    const args = node.args.map((arg) =>
      arg.kind === 'assignment' && arg.operator.text === '='
        ? this.add('namedArgument', arg, VARIANT, [this.infer(arg.right)])
        : this.infer(arg),
    );
    const named = member && owner?.type.base === 'Object' ? this.namedBy(node, owner) : undefined;
    const callee = member?.kind === 'method' ? calleeOf(node, member, owner, named, args) : undefined;
    if (callee && takes(callee.member, callee.args.length))
      for (let at = 0; at < callee.args.length; at++) callee.args[at].param = callee.member.params[at];
    for (let at = 0; at < args.length; at++)
      awaited(asValue(args[at], member?.origin === 'addon' ? undefined : (args[at].param?.type ?? VARIANT)));
    const part = this.add('call', node, callee ? this.resultOf(member!, owner, args) : VARIANT, args, owner);
    part.member = member;
    part.callee = callee;
    if (named) named.parent = part;
    return part;
  }

  private namedBy(call: CallNode, owner: Typed): TypedName | undefined {
    const node = memberNamedBy(call);
    return node ? this.name(node, memberOf(owner, node, false, this.context.version), owner) : undefined;
  }

  /** The engine's table says `Variant` where a collection gives its own type of element. */
  private resultOf({ name, type }: Member, owner: Typed | undefined, args: readonly Typed[]): Type {
    if (!owner || !isCollection(owner.type)) return type.base === 'Signal' ? VARIANT : type;
    const { base, elements } = owner.type;
    if (elements.length > 0) return base === 'Array' && GIVES_ELEMENT.test(name) ? elements[0] : type;
    // Whatever the dictionary holds, the code must also work with the default.
    const fallback = base === 'Dictionary' && name.startsWith('get') ? args[1]?.type : undefined;
    return fallback && fallback !== NULL ? fallback : type;
  }

  private index(node: IndexNode): Typed {
    const owner = this.value(node.target);
    const type = isApplied(node) && isIndexable(owner.type) ? entryOf(owner.type, this.context.names) : VARIANT;
    return this.add('index', node, type, [this.value(node.key)], owner);
  }

  private comparison(node: BinaryNode): Typed {
    const first = withoutDoubleNots(node.left);
    const isCase = this.subject !== undefined && first.kind === 'missing';
    const left = isCase ? this.tested(first.start) : this.value(first.kind === 'not' ? first.operand : first);
    return this.operation('comparison', node, node.operator.text, left, this.value(node.right), this.typeNamed('bool'));
  }

  private arithmetic(node: BinaryNode, left: Typed, right: Typed): Typed {
    const operator = node.operator.text[0];
    const type = this.typeNamed(resultOf(operator, left.type, right.type) ?? VARIANT.name);
    return this.operation('arithmetic', node, operator, left, right, type);
  }

  private assignment(node: BinaryNode): Typed {
    const operator = node.operator.text;
    const target = this.infer(node.left, 'target');
    const value = awaited(this.value(node.right, operator === '=' ? target.type : undefined));
    const stored = operator === '=' ? value : this.arithmetic(node, target, value);
    return this.operation('assignment', node, operator, target, stored, VARIANT);
  }

  private logic(node: BinaryNode, use?: Purpose | 'target'): Typed {
    const joints = [node];
    for (let { left } = node; left.kind === 'logic'; left = left.left) joints.push(left);
    joints.reverse();
    const operands: Typed[] = [];
    for (let at = -1; at < joints.length; at++) {
      const operand = at < 0 ? joints[0].left : joints[at].right;
      operands.push(
        use === 'statement' && operand.kind === 'call' ? this.infer(operand) : awaited(this.value(operand)),
      );
    }
    const isCase = use === 'case' && this.subject!.base !== 'bool' && operands[0].written.kind !== 'comparison';
    const loneValues = operands.filter(isCase ? ({ type }) => !mayBeFlag(type) : isFixedValue);
    const part = this.add('logic', node, loneValues.length > 0 ? VARIANT : this.typeNamed('bool'), operands);
    part.joints = joints;
    part.loneValues = loneValues;
    part.isCase = isCase;
    return part;
  }
}
