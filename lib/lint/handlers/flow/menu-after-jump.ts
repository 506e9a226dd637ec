import { fileNode } from '@/lib/project';
import { orderAt, type PlayLine } from '@/lib/project/flow';
import type { Oversight } from '@/lib/project/flow-look-ahead';
import type { LookAheadFinding } from '../../analysis/flow/look-ahead';
import { editFix } from '../../fixes';
import type { DraftFix, Handler } from '../handler';
import { jumpOnOwnLine } from './edits';

const MESSAGES: Record<Oversight, string> = {
  'menu-repeats':
    'Version 3 keeps coming back to a menu that directly follows a "=><". Put a line of speech between them.',
  'menu-dropped': 'The game never shows the menu below, because the cue that is called here ends with a mutation.',
  'line-skipped': 'The game skips the called cue\'s line that ends in "=> END", and shows the menu below at once.',
  'wrong-file':
    'The game fails when a "=><" comes straight back to a menu from another file. Put a line of speech between them.',
  'roll-skipped': 'After speech the game always takes this first "%" jump, because it leads straight to a menu.',
  'jump-skipped':
    'After speech the game passes this jump by, and shows the menu below its block. Put a line of speech above that menu.',
  'return-lost':
    'When speech leads to this cue, the game goes straight to the menu that is called here, and never comes back.',
};

/** The look-ahead does not enter a `%` block, and takes a lone `=> END` for what it is. */
function fixesFor({ oversight, at }: LookAheadFinding): DraftFix[] {
  if (oversight !== 'roll-skipped' && oversight !== 'line-skipped') return [];
  const { script, part, node } = at as PlayLine;
  if (orderAt(at).simultaneousWith(node).length > 0) return [];
  const edits = jumpOnOwnLine(fileNode(part, node)).map((edit) => ({ ...edit, fileId: script.id }));
  return [editFix('Put the jump on its own line', edits)];
}

export const menuAfterJump: Handler<LookAheadFinding> = {
  code: 'broken_flow',
  describe: (finding) => ({ message: MESSAGES[finding.oversight], fixes: fixesFor(finding) }),
};
