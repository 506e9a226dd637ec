import { addTo, oncePer } from '@/lib/collections';
import { across, type Project, type Script } from '@/lib/project';
import { replacement } from '@/lib/text/edits';
import { nthFreeName } from '@/lib/text/words';
import { idOf, type RepeatedId } from '../../analysis/links/line-ids';
import { deleteIfRepeat, lineFix } from '../../fixes';
import type { Handler } from '../handler';
import { quote } from '../../wording';

/** The file of each use of each id, in the project's order. */
const usersOfIds = oncePer((project: Project) => {
  const users = new Map<string, Script[]>();
  for (const script of project.scripts)
    for (const where of across(script, ({ ids }) => ids)) if (!where.node.ignored) addTo(users, idOf(where), script);
  return users;
});

export const repeatedId: Handler<RepeatedId> = {
  code: 'invalid_syntax',
  subject: ({ key }) => key,
  describe({ where, span, key, first, repeat }, { project, script }) {
    const users = usersOfIds(project);
    const scripts = users.get(key)!;
    const other = first
      ? `on line ${first.index + 1}`
      : `in ${scripts
          .find((each) => each !== script && !each.isSecondVersion)!
          .path.split('/')
          .pop()}`;
    // Each use gets a name of its own, so that they can all be changed at once.
    const renamed = nthFreeName(key, (candidate) => users.has(candidate), scripts.indexOf(script) + repeat);
    return {
      message: `The line id ${quote(key)} is also used ${other}.`,
      fixes: [
        ...deleteIfRepeat(where, first),
        lineFix(where, `Change to ${quote(renamed)}`, replacement(span, `[ID:${renamed}]`)),
      ],
    };
  },
};
