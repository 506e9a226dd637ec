import type { Oversight } from '@/lib/project/flow-look-ahead';

/** What Play says where the game does not do what the script suggests. */
export const NOTES = {
  'menu-repeats': 'Version 3 shows the menu but keeps the return from "=><", so it will come back to this menu.',
  'menu-dropped': 'After this mutation the game forgets the return from "=><", and never shows the menu there.',
  'line-skipped': 'The game skips the next line, taking its "=> END" for the end, and shows the menu at once.',
  'wrong-file': 'The game differs here: it looks for the next menu in this file, and fails. Play shows what was meant.',
  'roll-skipped': 'The game does not roll here. The first "%" jump leads straight to a menu, so it is always taken.',
  'jump-skipped': 'The game does not work out the next jump. It shows the menu below the block instead.',
  'return-lost': 'The game passes a "=><" on its way to this menu, and will not come back to it.',
  'return-mistaken':
    'The game will not come back here. It mistakes this "=><" for the one before, as their line numbers begin alike.',
  'rolled-again': 'Because of its "=><", the game comes back into this "%" group and rolls it again.',
  'taken-unpicked': 'No condition holds, and the game takes the first "%" line anyway.',
  restarts: 'The game does not work out this jump. It goes to the first cue instead.',
  passes: 'The game does not work out this jump. It goes on below the block instead.',
  'one-way': 'The game never comes back from a computed "=><" on this line.',
  'early-else': 'The game differs here: it fails at the end of an "else" that has a "when" below it.',
  'empty-balloon':
    'The game shows this menu on an empty balloon, because something stands between it and the last speech.',
} as const satisfies Record<Oversight, string> & Record<string, string>;
