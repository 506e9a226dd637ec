import { readings } from '../../fixes';
import { isAnd, regrouped } from './regrouping';
import { around, codeRule } from './source';

export const orBeforeAnd = codeRule({
  check: 'or-before-and',
  code: 'misread_syntax',
  onCode: {
    logic({ node, joints, loneValues }) {
      if (joints.length < 2 || loneValues.length > 0) return false;
      const lateAnds = joints.filter((joint, at) => at > 0 && isAnd(joint) && !isAnd(joints[at - 1]));
      // What GDScript would work out first.
      const runs = lateAnds.map((joint) => {
        const at = joints.indexOf(joint);
        const next = joints.slice(at).find((each) => !isAnd(each));
        return { start: joints[at - 1].right.start, end: (next?.left ?? node).end };
      });
      return (
        runs.length > 0 && { span: runs[0], lateAnds, regroup: () => runs.flatMap((run) => around(run, '(', ')')) }
      );
    },
  },
  describe: (finding, source) => ({
    message: 'The game reads "a or b and c" as "(a or b) and c". Add brackets to say which you mean.',
    fixes: readings([
      ...source.fix('Do "and" first', regrouped(finding, source)),
      ...source.fix(
        'Do "or" first',
        finding.lateAnds.flatMap(({ left }) => around(left, '(', ')')),
      ),
    ]),
  }),
});
