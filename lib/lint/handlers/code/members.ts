import { insertion, replacement } from '@/lib/text/edits';
import { countOf } from '@/lib/text/words';
import type { MemberFinding } from '../../analysis/code/findings';
import { isText } from '../../analysis/code/value-rules';
import type { Handlers } from '../handler';
import { quote } from '../../wording';
import { inCode } from './source';
import { inWords } from './type-words';

const CODE = 'unknown_member';

function arity(least: number, most: number): string {
  if (least === most) return least === 0 ? 'no arguments' : countOf(least, 'argument');
  if (most === Infinity) return `at least ${countOf(least, 'argument')}`;
  return least === 0 ? `at most ${countOf(most, 'argument')}` : `${least} to ${most} arguments`;
}

export const MEMBER_HANDLERS: Handlers<MemberFinding> = {
  'uncalled-method': inCode(CODE, ({ node, member }, source) => ({
    message: `${quote(member.name)} is a method, and the game only calls it with "()" after its name.`,
    fixes: member.params.every(({ isOptional }) => isOptional)
      ? source.fix('Add "()"', [insertion(node.end, '()')])
      : [],
  })),
  'called-value': inCode(CODE, ({ node: { name, args, end }, member }, source) => {
    const add = (method: string): ReturnType<typeof source.fix> =>
      source.fix(`Add ".${method}"`, [insertion(name.end, `.${method}`)]);
    if (member.kind === 'signal')
      return { message: `${quote(member.name)} is a signal, and is sent with ".emit()".`, fixes: add('emit') };
    if (member.type.base === 'Callable')
      return { message: `${quote(member.name)} holds a Callable, which is run with ".call()".`, fixes: add('call') };
    return {
      message: `${quote(member.name)} is ${member.kind === 'enum' ? 'an' : 'a'} ${member.kind}, so the game cannot call it.`,
      fixes: args.length === 0 ? source.fix('Remove "()"', [replacement({ start: name.end, end }, '')]) : [],
    };
  }),
  'argument-count': inCode(CODE, ({ callee, given, least, most }) => {
    const outcome =
      callee.kind === 'signal'
        ? 'the game fails to call its listeners'
        : callee.origin === 'addon' && given > most
          ? 'the game ignores the rest'
          : "the game's call fails";
    return {
      message: `${quote(callee.name)} takes ${arity(least, most)} and is given ${given}, so ${outcome}.`,
      fixes: [],
    };
  }),
  'sealed-value': inCode(CODE, ({ owner }) => ({
    message: `Dialogue cannot reach inside ${quote(owner.name)}, so the game fails here.`,
    fixes: [],
  })),
  'newer-member': inCode(CODE, ({ node: { name }, owner }, source) => ({
    message: `Version 3 fails on ${quote(name.text)} for ${inWords(owner)}.`,
    fixes: source.change(name, name.text === 'IsEmpty' ? 'is_empty()' : isText(owner) ? 'length()' : 'size()'),
  })),
};
