import { replacement } from '@/lib/text/edits';
import { isAnd } from './regrouping';
import { codeRule } from './source';

export const skippedCall = codeRule({
  check: 'skipped-call',
  code: 'misread_syntax',
  onCode: {
    logic: ({ purpose, parts, joints }, { version }) =>
      purpose === 'statement' &&
      version === 4 &&
      parts[0].type.base === 'void' &&
      parts[1].kind === 'call' &&
      isAnd(joints[0]) && { span: parts[1].node, joint: joints[0] },
  },
  describe: ({ joint: { left, right } }, source) => ({
    message: `${source.quoted(left)} gives no value, so the game stops at "and" and never makes this call.`,
    fixes: source.fix('Separate them with a comma', [replacement({ start: left.end, end: right.start }, ', ')]),
  }),
});
