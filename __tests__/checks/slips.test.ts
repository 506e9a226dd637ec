import { snapshotChecks } from '../support/check-snapshot';

snapshotChecks(
  ['slips'],
  [
    ['misread-start', 'ser gold = 5'],
    ['misread-start', 'iff gold > 5\n\tMira: Rich.'],
    ['misread-start', 'Do give("key")'],
    ['misread-start', 'give("key")'],
    ['misread-start', 'sét gold = 5'],
    ['misread-start', 'set\u00a0gold = 5'],
    ['misread-start', '~ start\n=>start'],
    ['misread-start', '=> shop\n\n` shop\nMira: Welcome.'],
    ['misread-start', '- Stay\n– Go'],
    ['misread-start', 'if rich\n\tMira: Yes.\nelif(poor)\n\tMira: No.'],
    ['unfinished-line', 'Mira: Hello.\n=>'],
    ['unfinished-line', 'Mira: Hello.\nse'],
    ['misread-speaker', 'Mira: Hello.\nMira; Goodbye.'],
    ['misread-speaker', 'Mira: Hello.\nMira:Goodbye.'],
    ['misread-arrow', 'Mira: Goodbye. -> END'],
    ['misread-arrow', '- Leave =>'],
    ['misread-tag', 'Mira: [Do give("key")]Here.'],
    ['misread-tag', 'Mira: [of rich]Welcome.[/if]'],
    ['misread-tag', 'Mira: You have ｛｛gold｝｝.'],
    ['prose-as-code', 'if rich\n\tMira: Yes.\nelsewhere a bell rings\n\tand rings'],
    ['refused-prose', 'do you hear that'],
  ],
);
