import { hindranceTo } from './assignments';
import { codeRule } from './source';
import { inWords } from './type-words';

export const unsettablePart = codeRule({
  check: 'unsettable-part',
  code: 'wrong_type',
  onCode: {
    assignment: (part, context) =>
      part.parts[0].owner &&
      hindranceTo(part, context) === 'part' && { span: part.node.left, owner: part.parts[0].owner },
  },
  describe: ({ owner }, source) => ({
    message: `The game cannot set one part of ${inWords(owner.type)}. Set the whole of ${source.quoted(owner.node)}.`,
  }),
});
