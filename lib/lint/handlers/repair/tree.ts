import { replacement } from '@/lib/text/edits';
import type { TreeFinding } from '../../analysis/repair';
import type { TreeSlip } from '../../analysis/repair/structure';
import type { TreeFault } from '../../analysis/repair/tree-faults';
import { lineFix } from '../../fixes';
import type { Handlers } from '../handler';
import { curingConversion } from './indents';
import { dropElseFix, moveIdFixes, slipFixes } from './tree-fixes';

const BLOCK_MESSAGES: Partial<Record<TreeFault, (keyword: string) => string>> = {
  'no-body': (keyword) => `This "${keyword}" needs at least one indented line under it.`,
  'empty-loop': () => 'This "while" has no indented lines to repeat.',
  'not-a-case': () => 'Only "when" and "else" can stand directly inside a "match".',
  'second-else': () => 'A "match" can have only one "else".',
  'no-origin': () => 'A "|" line must come directly after the speech that it joins.',
  'early-jump': () => 'Speech that continues on the next line cannot jump here.',
};

function indentMessage({ fault, node, refused }: TreeSlip): string {
  const parent = node.parent?.line;
  if (!parent) return 'The first line of a script cannot be indented.';
  if (parent.kind === 'cue') return 'Lines under a cue are not indented. The game will refuse this file.';
  if (fault === 'swallowed') return 'The game will join this to the speech above, with its marker as text.';
  if (fault === 'continued-id') return 'A line that continues speech cannot have a line id. Only its first line can.';
  if (fault === 'under-speech') return 'Only plain text can be indented under speech, to continue it.';
  if (fault === 'too-deep' && refused) return 'This is indented more than one level past the line above.';
  if (parent.kind === 'response') return 'The game will never play this: the response above jumps away first.';
  return `The game will never play this: it is indented under a ${parent.kind === 'jump' ? 'jump' : 'mutation'}.`;
}

function orphanMessage({ fault, node }: TreeSlip): string {
  if (fault === 'stray-when') return 'This "when" is not directly inside a "match".';
  if (node.previous?.line.kind === 'else')
    return `This "${node.line.kind}" comes after the final "else", so it will never play.`;
  return `This "${node.line.kind}" has no "if" before it at the same indent.`;
}

export const TREE_HANDLERS: Handlers<TreeFinding> = {
  'over-indent': {
    code: 'over_indent',
    describe: ({ section, slip }, { script }) => ({
      message: indentMessage(slip),
      fixes: [
        ...curingConversion(section, slip.node, script),
        ...(slip.fault === 'continued-id' ? moveIdFixes(slip.node) : []),
        ...slipFixes(section, slip),
      ],
    }),
  },
  'orphan-branch': {
    code: 'orphan_branch',
    severity: () => 'error',
    describe: ({ section, slip }, { script }) => ({
      message: orphanMessage(slip),
      fixes: [
        ...curingConversion(section, slip.node, script),
        ...slipFixes(section, slip),
        ...(slip.node.line.kind === 'else' ? [dropElseFix(section, slip.node)] : []),
      ],
    }),
  },
  'one-line-block': {
    code: 'invalid_syntax',
    describe: ({ where, span }) => ({
      message: `What belongs to this "${where.line.kind}" must stand on an indented line under it.`,
      fixes: [lineFix(where, 'Move it to its own line', replacement(span, `\n${'\t'.repeat(where.line.depth + 1)}`))],
    }),
  },
  'broken-block': {
    code: 'invalid_syntax',
    describe: ({ section, slip }, { script }) => ({
      message: BLOCK_MESSAGES[slip.fault]!(slip.node.line.kind),
      fixes: [...curingConversion(section, slip.node, script), ...slipFixes(section, slip)],
    }),
  },
};
