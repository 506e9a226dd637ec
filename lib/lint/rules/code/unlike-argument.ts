import { VARIANT, type Type } from '@/lib/game';
import type { Span } from '@/lib/text/edits';
import { converts, isKnown, isNumber, isText, type CodeContext, type Typed, type TypedCall } from '@/lib/typing';
import { quote } from '../../wording';
import { conversionFixes } from './conversions';
import { codeRule } from './source';
import { inWords } from './type-words';
import { formatOf } from './wrong-format';

interface Misfit {
  span: Span;
  callee: string;
  wanted: Type;
  value: Typed;
}

/** What a parameter takes, where its declaration says `Variant` and means less. */
function wantedFor({ member, owner, parts }: TypedCall, arg: Typed, { names }: CodeContext): Type {
  const declared = arg.param?.type ?? VARIANT;
  if (isKnown(declared) || arg !== parts[0]) return declared;
  if (member!.origin === 'addon') return member!.name === 'Color' && parts.length > 2 ? names.type('float') : declared;
  const isFormat = member!.name === 'format' && owner !== undefined && isText(owner.type);
  return isFormat && arg.type.base !== 'Array' && arg.type.base !== 'Object' ? names.type('Dictionary') : declared;
}

export const unlikeArgument = codeRule<Misfit>({
  check: 'unlike-argument',
  code: 'wrong_type',
  onCode: {
    call(call, context) {
      let found: Misfit[] | undefined;
      for (let at = 0; call.callee && at < call.parts.length; at++) {
        const value = call.parts[at];
        const wanted = wantedFor(call, value, context);
        if (!converts(value.type, wanted))
          (found ??= []).push({ span: value.written, callee: call.callee.member.name, wanted, value });
      }
      return found;
    },
    arithmetic(part, { names }) {
      const format = formatOf(part);
      if (!format || format.places.length !== format.values.length) return false;
      return format.values.flatMap((value, at) => {
        const callee = format.places[at];
        const isWrong = /[dfoxX]$/.test(callee) && isKnown(value.type) && !isNumber(value.type);
        return isWrong ? { span: value.written, callee, wanted: names.type('float'), value } : [];
      });
    },
  },
  describe: ({ callee, wanted, value }, source) => ({
    message: `${quote(callee)} takes ${inWords(wanted)} here, and the game's call fails with ${inWords(value.type)}.`,
    fixes: conversionFixes(value, { type: wanted }, source),
  }),
});
