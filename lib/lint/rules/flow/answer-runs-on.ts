import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import type { Script, Section } from '@/lib/project';
import { continuesGroup } from '@/lib/project/flow-order';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { runOnAt, runOnFixes, type RunOn } from './model/running-on';

/** The targets of the jumps on or directly under a menu's responses. */
interface Menu {
  section: Section;
  targets: string[];
}

/** Those that have several. */
const menusIn = pausingOncePer(function* ({ sections }: Script): Pausing<Menu[]> {
  const menus: Menu[] = [];
  for (let position = 0, count = 0; position < sections.length; position++) {
    const section = sections[position];
    const { jumps } = section;
    if (jumps.length < 2) continue;
    /** By the line index of a response. */
    const menuAt: (string[] | undefined)[] = [];
    for (let at = 0; at < jumps.length; at++) {
      if (isPauseDue(count++)) yield;
      const { line, parent } = jumps[at];
      const response = line.kind === 'response' ? jumps[at] : line.isRandom ? null : parent;
      if (line.jump!.target === 'END' || response?.line.kind !== 'response') continue;
      let known = response;
      while (!menuAt[known.index] && continuesGroup(known)) known = known.previous!;
      const targets = (menuAt[response.index] = menuAt[known.index] ?? []);
      // Only a response's last jump stands for its answer.
      if (targets.length > 0 && known === response) targets[targets.length - 1] = line.jump!.target;
      else if (targets.push(line.jump!.target) === 2) menus.push({ section, targets });
    }
  }
  return menus;
});

export const answerRunsOn: Rule<RunOn> = {
  check: 'answer-runs-on',
  code: 'broken_flow',
  *onFile({ project, script }) {
    const judged = new Set<number>();
    for (const from of new Set([script, ...project.importersOf(script)])) {
      for (const { section, targets } of yield* menusIn.pausing(from)) {
        const answers = new Set<number>();
        for (let at = 0; at < targets.length; at++) {
          const to = project.resolveJump(from, targets[at]);
          if (to.kind === 'cue' && to.script === script && !to.cue.node.above) answers.add(to.cue.part.position);
          if (isPauseDue(at)) yield;
        }
        for (const position of answers) {
          // Running on into the menu's own cue is a way of coming back to it.
          if (!answers.has(position + 1) || script.sections[position + 1] === section || judged.has(position)) continue;
          judged.add(position);
          yield runOnAt(script, position);
        }
        yield;
      }
    }
  },
  describe: (finding) => ({
    message: `After ${quote(finding.from)} the game runs on into ${quote(finding.into)}, which is another answer of the same menu.`,
    fixes: runOnFixes(finding),
  }),
};
