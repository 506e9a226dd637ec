import { ungrouped } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { countOf } from '@/lib/text/words';
import type { TypeFinding } from '../../analysis/code/findings';
import { isReachable } from '../../analysis/code/members';
import { isList, isNumber, isText } from '../../analysis/code/value-rules';
import type { Handlers } from '../handler';
import { quote } from '../../wording';
import { conversionFixes, literalFix } from './conversions';
import { unlikeArithmetic, unlikeComparison } from './operators';
import { asMethodCall, inCode } from './source';
import { inWords } from './type-words';

const CODE = 'wrong_type';

export const TYPE_HANDLERS: Handlers<TypeFinding> = {
  'unlike-comparison': inCode(CODE, unlikeComparison),
  'unlike-arithmetic': inCode(CODE, unlikeArithmetic),
  'unlike-element': inCode(CODE, ({ value, wanted, collection }, source) => ({
    message: `${source.quoted(collection.node)} is for ${inWords(wanted)}, so the game never finds or stores ${inWords(value.type)} in it.`,
    fixes: literalFix(value, wanted, source),
  })),
  'unlike-assignment': inCode(CODE, ({ target, value }, source) => {
    const given = inWords(value.type);
    const outcome =
      target.type.base === value.type.base
        ? `stores only the number of ${given}`
        : isNumber(target.type) && isText(value.type)
          ? 'keeps only the digits of this text'
          : `leaves it unchanged when given ${given}`;
    return {
      message: `${source.quoted(target.node)} holds ${inWords(target.type)}, so the game ${outcome}.`,
      fixes: conversionFixes(value, target, source),
    };
  }),
  'unlike-argument': inCode(CODE, ({ callee, param, value }, source) => ({
    message: `${quote(callee)} takes ${inWords(param.type)} here, and the game's call fails with ${inWords(value.type)}.`,
    fixes: conversionFixes(value, { node: value.node, type: param.type }, source),
  })),
  'endless-wait': inCode(CODE, ({ value }, source) => ({
    message: `The game takes ${source.quoted(value.node)} for the name of an input action, and waits for ever.`,
    fixes: literalFix(value, source.context.names.type('float'), source),
  })),
  'lost-fraction': inCode(CODE, ({ target }, source) => ({
    message: `${source.quoted(target.node)} holds whole numbers, so the game drops the fraction.`,
    fixes: [],
  })),
  'untyped-collection': inCode(CODE, ({ wanted, assignment }, source) => {
    const message = `The game refuses this ${isList(wanted) ? 'list' : 'dictionary'}, which is not typed as ${quote(wanted.name)}.`;
    if (!assignment) return { message, fixes: [] };
    const method = assignment.operator.text === '=' ? 'assign' : 'append_array';
    return { message, fixes: source.fix(`Use ".${method}()"`, asMethodCall(assignment, method)) };
  }),
  'unsupported-parameter': inCode(CODE, ({ callee, param }) => ({
    message: `Dialogue cannot pass ${quote(param.type.name)}, so the game fails to call ${quote(callee)}.`,
    fixes: [],
  })),
  'read-only': inCode(CODE, ({ target, member }, source) => ({
    message: `${source.quoted(target.node)} is ${member.kind === 'method' || member.kind === 'signal' ? `a ${member.kind}` : 'constant'}, so the game cannot change it.`,
    fixes: [],
  })),
  'unsettable-part': inCode(CODE, ({ owner }, source) => ({
    message: `The game cannot set one part of ${inWords(owner.type)}. Set the whole of ${source.quoted(owner.node)}.`,
    fixes: [],
  })),
  'bare-node-property': inCode(CODE, ({ name }) => ({
    message: `The game cannot set a node's own ${quote(name)} by its bare name. Put its owner and a dot before it.`,
    fixes: [],
  })),
  'division-by-zero': inCode(CODE, () => ({ message: 'The game fails on a division by zero.', fixes: [] })),
  'wrong-format': inCode(CODE, ({ wanted, given }) => ({
    message: `This text has places for ${countOf(wanted, 'value')} and is given ${given}, so the game fails to fill it in.`,
    fixes: [],
  })),
  'no-value': inCode(CODE, ({ node }, source) => ({
    message: `${source.quoted(node)} returns nothing, so the game gets null here.`,
    fixes: [],
  })),
  'collection-condition': inCode(CODE, ({ value: { node, type } }, source) => ({
    message: `The game fails when ${inWords(type)} is a whole condition. Ask whether it is empty.`,
    fixes: source.fix('Test that it is not empty', [
      // The addon cannot call the methods of most packed lists.
      replacement(
        node,
        isReachable(type) ? `not ${source.receiver(ungrouped(node))}.is_empty()` : `not (not ${source.text(node)})`,
      ),
    ]),
  })),
  'awaited-signal': inCode(CODE, ({ node }, source) => ({
    message: `${source.quoted(node)} is a signal, so the game stops here until it is sent, and then gets null.`,
    fixes: [],
  })),
  'not-indexable': inCode(CODE, ({ node: { target, key, open, end }, owner }, source) => {
    if (isList(owner)) return { message: `The game cannot index ${quote(owner.name)}.`, fixes: [] };
    const name = key.kind === 'literal' && typeof key.value === 'string' && !isText(owner) ? `.${key.value}` : null;
    const letter = isText(owner) && key.kind === 'literal' && key.type === 'int' ? `.substr(${key.value}, 1)` : null;
    const rewrite = name ?? letter;
    return {
      message: `${source.quoted(target)} is ${inWords(owner)}, and the game can only index a list or a dictionary.`,
      fixes: rewrite === null ? [] : source.guessChange({ start: open, end }, rewrite),
    };
  }),
  'wrong-index': inCode(CODE, ({ key }, source) => ({
    message: `A list is indexed by a number, and the game fails on ${inWords(key.type)}.`,
    fixes: literalFix(key, source.context.names.type('int'), source),
  })),
  'negative-index': inCode(CODE, ({ node: { target, key, open, end } }, source) => {
    const back = source.text(key).slice(1);
    return {
      message: 'Dialogue cannot count from the end of a list, so the game fails on a negative index.',
      fixes: source.change(
        { start: open, end },
        back === '1' ? '.back()' : `[${source.text(target)}.size() - ${back}]`,
      ),
    };
  }),
};
