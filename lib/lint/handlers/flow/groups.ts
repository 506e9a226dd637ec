import type { Section } from '@/lib/project';
import { treeOf, type Line, type TreeNode } from '@/lib/script';
import type { GroupFinding } from '../../analysis/flow/groups';
import { editFix } from '../fixes';
import type { DraftFix, Handlers } from '../handler';
import { indentOf, jumpOnOwnLine, linesFrom, movedAbove, reindented } from './edits';

function guardFix(section: Section, group: readonly TreeNode[]): DraftFix[] {
  const gates = group.map(({ line }) => line.gate!.expression);
  if (gates.some(({ fault, tokens }) => fault || tokens.some(({ type }) => type === 'comment'))) return [];
  const tests = gates.map((gate) => (treeOf(gate).kind === 'logic' ? `(${gate.source.trim()})` : gate.source.trim()));
  const [first, ...rest] = reindented(section, group[0], group[group.length - 1], 1);
  const guard = `${indentOf(group[0].depth)}if ${[...new Set(tests)].join(' or ')}\n`;
  return [editFix('Skip the group when none holds', [{ ...first, text: guard + first.text }, ...rest])];
}

const namesIn = ({ code }: Line): string[] =>
  code.flatMap(({ expression }) =>
    expression.tokens
      .filter(({ type }, at, tokens) => type === 'name' && tokens[at + 1]?.type !== 'dot')
      .map(({ text }) => text),
  );

const COMPUTED_JUMP_MESSAGES = {
  restarts: 'The game does not work out a jump here, and goes to the first cue instead.',
  passes: 'The game does not work out a jump here, and goes on below the block instead.',
  'one-way': 'The game never comes back from a computed "=><" that shares its line with text.',
};

export const GROUP_HANDLERS: Handlers<GroupFinding> = {
  'random-return': {
    code: 'broken_flow',
    describe: ({ group }) => ({
      message: 'The game comes back from this "=><" to the next "%" line, and rolls the group again.',
      fixes: [
        editFix('Put each "=><" in a "%" block', group.filter(({ line }) => line.jump?.returns).flatMap(jumpOnOwnLine)),
      ],
    }),
  },
  'no-open-roll': {
    code: 'broken_flow',
    describe: ({ section, group }) => ({
      message:
        group.length > 1
          ? 'When none of these conditions holds, the game takes this first "%" line anyway.'
          : 'The game takes this "%" line even when its condition fails.',
      fixes: guardFix(section, group),
    }),
  },
  'computed-jump': {
    code: 'broken_flow',
    describe: ({ spot, trap, isFollowed }) => ({
      message: COMPUTED_JUMP_MESSAGES[trap],
      fixes: isFollowed ? [] : [editFix('Put the jump on its own line', jumpOnOwnLine(spot))],
    }),
  },
  'parted-question': {
    code: 'broken_flow',
    describe({ section, question, spot, last }) {
      const spoken = new Set(section.lines.slice(question.index, spot.index).flatMap(namesIn));
      const changesQuestion = section.lines
        .slice(spot.index, last.index + 1)
        .flatMap(namesIn)
        .some((name) => spoken.has(name));
      const title = `Move the ${spot === last ? 'mutation' : 'mutations'} above the speech`;
      return {
        message: 'The game clears the speech above to run this mutation, and shows the menu on an empty balloon.',
        fixes: changesQuestion ? [] : [editFix(title, movedAbove(section, linesFrom(section, spot, last), question))],
      };
    },
  },
};
