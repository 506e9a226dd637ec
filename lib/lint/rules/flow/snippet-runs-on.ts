import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import type { Script } from '@/lib/project';
import type { Rule } from '../../rule';
import { quote } from '../../wording';
import { runOnAt, runOnFixes, type RunOn } from './model/running-on';

const calledFrom = pausingOncePer(function* ({ sections }: Script): Pausing<Set<string>> {
  const targets = new Set<string>();
  for (let position = 0, count = 0; position < sections.length; position++) {
    const { jumps } = sections[position];
    for (let at = 0; at < jumps.length; at++) {
      const { returns, target } = jumps[at].line.jump!;
      if (returns) targets.add(target);
      if (isPauseDue(count++)) yield;
    }
  }
  return targets;
});

/** A cue that its own lines, or the snippet's, jump to is a label inside the snippet, such as the top of a menu. */
const isLabel = ({ sections }: Script, position: number, name: string): boolean =>
  sections.slice(position, position + 2).some(({ jumps }) => jumps.some(({ line }) => line.jump!.target === name));

export const snippetRunsOn: Rule<RunOn> = {
  check: 'snippet-runs-on',
  code: 'broken_flow',
  *onFile({ project, script }) {
    const judged = new Set<number>();
    for (const from of new Set([script, ...project.importersOf(script)])) {
      for (const target of yield* calledFrom.pausing(from)) {
        const to = project.resolveJump(from, target);
        if (to.kind !== 'cue' || to.script !== script || to.cue.node.above) continue;
        const { position } = to.cue.part;
        const runOn = judged.has(position) ? undefined : runOnAt(script, position);
        judged.add(position);
        yield runOn && !isLabel(script, position, runOn.into) ? runOn : undefined;
      }
    }
  },
  describe: (finding) => ({
    message: `${quote(finding.from)} is called with "=><", but has no end, so the game runs on into ${quote(finding.into)} before it comes back.`,
    fixes: runOnFixes(finding),
  }),
};
