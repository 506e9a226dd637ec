import { snapshotChecks } from '../support/check-snapshot';

snapshotChecks(
  ['structure'],
  [
    ['over-indent', 'if rich\n\t\tMira: Yes.\n\t\tMira: Come in.'],
    ['over-indent', '~ start\n\tMira: Hello.'],
    ['over-indent', 'Mira: Hello.\n\tTom: Hello.'],
    ['over-indent', '- Leave => END\n\tMira: Goodbye.'],
    ['over-indent', 'Mira: One,\n\tand two. [ID:count]'],
    ['orphan-branch', 'if rich\n\tMira: Yes.\n\telse\n\tMira: No.'],
    ['orphan-branch', 'Mira: Hello.\nelse\n\tMira: No.'],
    ['orphan-branch', 'elif rich\n\tMira: Yes.'],
    ['orphan-branch', 'when 1\n\tMira: One.'],
    ['broken-block', 'if rich\nMira: Yes.'],
    ['broken-block', 'match gold\n\tMira: Yes.'],
    ['broken-block', 'Mira: Go.\n\n| Tom: Going.'],
    ['one-line-block', 'if rich: Mira: Yes.'],
    ['space-indent', 'if rich\n        if kind\n                Mira: Yes.'],
    ['space-indent', '- Stay\n\u00a0\u00a0Mira: Good.\n- Go'],
    ['refused-indent', 'if rich\n\u3000Mira: Yes.'],
  ],
);
