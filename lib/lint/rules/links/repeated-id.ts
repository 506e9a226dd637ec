import { addTo, oncePer } from '@/lib/collections';
import { isPauseDue } from '@/lib/pausing';
import { across, fileNode, type Project, type Script } from '@/lib/project';
import type { NumberedLine } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { nthFreeName } from '@/lib/text/words';
import { deleteIfRepeat, lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { fileNameIn, quote } from '../../wording';

/** With no `first`, the other use is in another file. `repeat` counts the key's findings in this file, from 1. */
type Facts = { key: string; first: NumberedLine | undefined; repeat: number };

const idOf = ({ line }: NumberedLine): string => line.markup!.id!.key;

/** The file of each use of each id, in the project's order. */
const usersOfIds = oncePer((project: Project) => {
  const users = new Map<string, Script[]>();
  for (const script of project.scripts)
    for (const use of across(script, ({ ids }) => ids)) if (!use.node.ignored) addTo(users, idOf(use), script);
  return users;
});

export const repeatedId: Rule<Facts> = {
  check: 'repeated-id',
  code: 'invalid_syntax',
  survey: {
    keys: { withId: ({ line, ignored }) => !ignored && line.markup!.id?.key },
    isOfGameOnly: true,
    *judge(totals) {
      const repeated = new Map<string, string>();
      let count = 0;
      for (const [key, uses] of totals) {
        if (uses > 1) repeated.set(key, String(uses));
        if (isPauseDue(count++)) yield;
      }
      return repeated;
    },
  },
  *onFile({ script }, { verdicts, parts }) {
    // A second version has its original's ids, so it is only held against itself.
    const { isSecondVersion } = script;
    const uses = new Map<string, NumberedLine[]>();
    for (const part of isSecondVersion ? script.parts : parts) {
      for (const node of part.section.ids) {
        if (!node.ignored && (isSecondVersion || verdicts.has(idOf(node))))
          addTo(uses, idOf(node), fileNode(part, node));
        yield;
      }
    }
    for (const [key, all] of uses) {
      const isUsedElsewhere = !isSecondVersion && Number(verdicts.get(key)) > all.length;
      for (let at = isUsedElsewhere ? 0 : 1, repeat = 1; at < all.length; at++, repeat++) {
        const where = all[at];
        yield { where, span: where.line.markup!.id!, refused: true, key, first: at > 0 ? all[0] : undefined, repeat };
      }
      yield;
    }
  },
  subject: ({ key }) => key,
  describesProject: true,
  describe({ where, span, key, first, repeat }, { project, script }) {
    const users = usersOfIds(project);
    const scripts = users.get(key)!;
    const other = first
      ? `on line ${first.index + 1}`
      : `in ${fileNameIn(scripts.find((each) => each.id !== script.id && !each.isSecondVersion)!.path)}`;
    // Each use gets a name of its own, so that they can all be changed at once.
    const renamed = nthFreeName(key, (candidate) => users.has(candidate), scripts.indexOf(script) + repeat);
    const rename = {
      ...lineFix(where, `Change to ${quote(renamed)}`, replacement(span, `[ID:${renamed}]`)),
      remedy: 'new id',
    };
    const deletions = deleteIfRepeat(where, first);
    return {
      message: `The line id ${quote(key)} is also used ${other}.`,
      fixes: [...deletions, { ...rename, isGuess: deletions.length > 0 }],
    };
  },
};
