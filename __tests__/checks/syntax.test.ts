import { snapshotChecks } from '../support/check-snapshot';

snapshotChecks(
  ['syntax'],
  [
    ['bad-cue-name', '~ café # first\nMira: Hello.'],
    ['bad-cue-name', '~ 2nd_day\nMira: Hello.'],
    ['lone-id', 'Mira: Hello.\n[ID:hello]'],
    ['bad-using', 'using GameState.'],
    ['bad-using', 'using the key, she left'],
    ['unclosed-jump-value', '=> {{next_cue}'],
    ['simultaneous-jump', 'Mira: Go.\n| Tom: Going. => END'],
    ['unread-gate', '- Pay [b /] [if rich][/if]'],
    ['elif-without-condition', 'if rich\n\tMira: Yes.\nelif\n\tMira: No.'],
    ['text-after-else', 'if rich\n\tMira: Yes.\nelse gold > 5\n\tMira: No.'],
    ['ignored-random', '% do give("key")'],
    ['spoken-block-end', 'if rich\n\tMira: Yes.\nendif'],
    ['skipped-import', 'import “res://inn.dialogue” as inn'],
    ['skipped-import', 'import "res://inn.dialogue" as i\n=> i/greet', { others: { 'inn.dialogue': '~ greet' } }],
    ['skipped-import', '\timport "res://inn.dialogue" as inn'],
    ['ignored-gate', '- Pay [if rich]'],
    ['ignored-gate', '- Pay[if rich]', { version: 3 }],
    ['misplaced-gate', 'Mira: Thanks. [if rich /]'],
    ['sentence-speaker', 'There was just one thing that she wanted to say: goodbye.'],
    ['continued-jump', '~ start\nMira: One,\n\tand two. => start'],
    ['split-menu', '- Stay\nif rich\n\t- Pay\n\t\tMira: Thanks.'],
  ],
);
