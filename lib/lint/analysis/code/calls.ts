import { VARIANT, type Member, type Parameter, type Type } from '@/lib/game';
import { ungrouped, type CallNode } from '@/lib/script';
import type { Named, Typed, Walk } from './findings';
import { lookUpMember } from './members';
import { converts, isCollection, isKnown, isNumber, isText, NULL, untyped } from './value-rules';
import { asValue, checkElement, checkNotFrozen, checkNotSignal, elementOf, entryOf } from './values';

/** The only typed lists that the addon can pass to a method. */
const PASSABLE_ELEMENTS: readonly string[] = ['String', 'int', 'float', 'Vector2', 'Vector3'];
const NAMES_A_MEMBER = /^(?:emit_signal|call|call_deferred)$/;
const GIVES_ELEMENT = /^(?:front|back|get|min|max|pick_random|pop_\w+)$/;
const CHANGES_COLLECTION = /^(?:erase|insert|resize|set|get_or_add|pop_\w+)$/;

function checkArgument(value: Typed, param: Parameter, callee: Member, walk: Walk): void {
  const { type } = param;
  const { node: span, items } = value;
  if (!converts(value.type, type)) {
    walk.faults.push({ check: 'unlike-argument', span, callee: callee.name, param, value });
  } else if (type.elements.length === 0 || callee.origin === 'engine' || callee.kind === 'signal') {
    return;
  } else if (type.base === 'Dictionary') {
    if (ungrouped(span).kind === 'dictionary')
      walk.faults.push({ check: 'untyped-collection', span, value, wanted: type });
  } else if (isKnown(type.elements[0]) && !PASSABLE_ELEMENTS.includes(type.elements[0].name)) {
    walk.faults.push({ check: 'unsupported-parameter', span, callee: callee.name, param });
  } else {
    items?.forEach((item) => checkElement(item, type.elements[0], { node: span, type }, walk));
  }
}

/** Gives the arguments as values. */
function checkArguments(node: CallNode, callee: Member, args: readonly Typed[], walk: Walk): Typed[] {
  const { params } = callee;
  let least = params.length;
  while (least > 0 && params[least - 1].isOptional) least--;
  const most = callee.isVariadic ? Infinity : params.length;
  const fits = least <= args.length && args.length <= most;
  if (!fits) walk.faults.push({ check: 'argument-count', span: node.name, callee, given: args.length, least, most });
  return args.map((arg, at) => {
    const param: Parameter | undefined = fits ? params[at] : undefined;
    const wanted = param?.type ?? VARIANT;
    if (arg.type.base === 'Signal') {
      // The game waits for a signal, and passes on what it carries.
      if (isKnown(wanted)) checkNotSignal(arg, walk);
      return untyped(arg.node);
    }
    const value = asValue(arg, walk, callee.origin === 'addon' ? undefined : wanted);
    if (param) checkArgument(value, param, callee, walk);
    return value;
  });
}

/** The engine's table says `Variant` where a typed collection wants its own key or element type. */
function collectionResult(callee: Member, owner: Typed, args: readonly Typed[], walk: Walk): Type {
  if (callee.type.base === 'void' || CHANGES_COLLECTION.test(callee.name)) checkNotFrozen(owner, walk);
  if (owner.type.elements.length === 0) {
    // Whatever the dictionary holds, the code must also work with the default.
    const fallback = owner.type.base === 'Dictionary' && callee.name.startsWith('get') ? args[1]?.type : undefined;
    return fallback && fallback !== NULL ? fallback : callee.type;
  }
  args.forEach((arg, at) => {
    const role = callee.params[at]?.name;
    if (role === 'key') checkElement(arg, elementOf(owner.type, walk), owner, walk);
    else if (role === 'value' || role === 'what') checkElement(arg, entryOf(owner.type, walk), owner, walk);
  });
  return owner.type.base === 'Array' && GIVES_ELEMENT.test(callee.name) ? entryOf(owner.type, walk) : callee.type;
}

/** `wait` takes seconds, or the input actions to wait for. With anything else it never ends. */
function checkWait(value: Typed, walk: Walk): void {
  const { type, node } = value;
  const isNumeral = node.kind === 'literal' && isText(type) && /^[\d.]+$/.test(String(node.value));
  if (!isKnown(type) || isNumber(type) || type.base === 'Array' || (isText(type) && !isNumeral)) return;
  walk.faults.push({ check: 'endless-wait', span: node, value });
}

/** `format` takes a list, a dictionary or an object, though the engine's table says `Variant`. */
function checkFormatValues(callee: Member, value: Typed, walk: Walk): void {
  if (value.type.base !== 'Array' && value.type.base !== 'Object')
    checkArgument(value, { ...callee.params[0], type: walk.names.type('Dictionary') }, callee, walk);
}

/** The addon's own functions, where their signatures do not say all. */
function checkBuiltIn(node: CallNode, callee: Member, args: readonly Typed[], walk: Walk): void {
  if (args.length === 0) return;
  if (/^wait$/i.test(callee.name)) checkWait(args[0], walk);
  else if (callee.name === 'str' && args.length > 1)
    walk.faults.push({ check: 'unjoined-text', span: { start: args[1].node.start, end: node.end - 1 }, node });
  else if (callee.name === 'Color' && args.length > 2)
    checkArgument(args[0], { ...callee.params[0], type: walk.names.type('float') }, callee, walk);
}

/** The member that `owner.emit_signal("name")` or `owner.call("name")` names, as if it were written `owner.name`. */
export function memberNamedBy({ name, receiver, args }: CallNode): Named | null {
  const first = args[0];
  if (!NAMES_A_MEMBER.test(name.text) || first?.kind !== 'literal' || typeof first.value !== 'string') return null;
  const span = { start: first.end - 1 - first.value.length, end: first.end - 1 };
  const named = { receiver, name: { ...span, text: first.value }, isOptional: false, ...span };
  return name.text === 'emit_signal' ? { ...named, kind: 'name' } : { ...named, kind: 'call', args: args.slice(1) };
}

function checkCallByName(node: CallNode, owner: Typed, args: readonly Typed[], walk: Walk): void {
  const named = memberNamedBy(node);
  const member = named && lookUpMember(named, owner, walk);
  if (member?.kind === (named?.kind === 'call' ? 'method' : 'signal'))
    checkArguments({ ...node, name: named!.name }, member, args.slice(1), walk);
}

/** Checks the arguments of a call whose name has been looked up, and gives its result. */
export function checkCall(node: CallNode, call: Typed, given: readonly Typed[], walk: Walk): Typed {
  const { member: callee, owner } = call;
  if (!callee) {
    given.forEach((arg) => asValue(arg, walk, VARIANT));
    return untyped(node);
  }
  const signal = owner?.member?.kind === 'signal' && callee.name === 'emit' ? owner.member : undefined;
  const args = checkArguments(node, signal ?? callee, given, walk);
  if (callee.origin === 'addon') checkBuiltIn(node, callee, args, walk);
  else if (owner && isCollection(owner.type)) return { ...call, type: collectionResult(callee, owner, args, walk) };
  else if (owner && isText(owner.type) && callee.name === 'format' && args.length > 0)
    checkFormatValues(callee, args[0], walk);
  else if (owner?.type.base === 'Object') checkCallByName(node, owner, args, walk);
  return call.type.base === 'Signal' ? untyped(node) : call;
}
