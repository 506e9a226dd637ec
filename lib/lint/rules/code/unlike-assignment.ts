import { converts, isNumber, isText } from '@/lib/typing';
import { givenIn, setsProperty } from './assignments';
import { conversionFixes } from './conversions';
import { codeRule } from './source';
import { inWords } from './type-words';

export const unlikeAssignment = codeRule({
  check: 'unlike-assignment',
  code: 'wrong_type',
  onCode: {
    assignment: (part, context) =>
      !converts(part.parts[1].type, part.parts[0].type) &&
      setsProperty(part, context) && { span: givenIn(part).written, part },
  },
  describe({ part }, source) {
    const [target, { type }] = part.parts;
    const outcome =
      target.type.base === type.base
        ? `stores only the number of ${inWords(type)}`
        : isNumber(target.type) && isText(type)
          ? 'keeps only the digits of this text'
          : `leaves it unchanged when given ${inWords(type)}`;
    return {
      message: `${source.quoted(target.node)} holds ${inWords(target.type)}, so the game ${outcome}.`,
      fixes: conversionFixes(givenIn(part), target, source),
    };
  },
});
