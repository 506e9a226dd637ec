import { quote } from '../../wording';
import { hindranceTo } from './assignments';
import { codeRule } from './source';

export const bareNodeProperty = codeRule({
  check: 'bare-node-property',
  code: 'wrong_type',
  onCode: {
    assignment: (part, context) =>
      part.parts[0].member?.origin === 'engine' &&
      hindranceTo(part, context) === 'node-property' && { span: part.node.left, name: part.parts[0].member.name },
  },
  describe: ({ name }) => ({
    message: `The game cannot set ${quote(name)} on its own. Say whose it is, as in ${quote(`door.${name}`)}.`,
  }),
});
