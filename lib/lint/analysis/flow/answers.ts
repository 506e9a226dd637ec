import { oncePer } from '@/lib/collections';
import { fileNode, type Project, type Script, type Section } from '@/lib/project';
import { cueNamed } from '@/lib/project/flow';
import { continuesGroup, waysInOf } from '@/lib/project/flow-order';
import type { Found, Report } from '../analysis';

/** `where` is the last line of the cue `from`. */
export type AnswerFinding = Found<'answer-runs-on', { from: string; into: string }>;

/** The targets of the jumps on or directly under each menu's responses, where a menu has several. */
const menusOf = oncePer(({ jumps }: Section): string[][] => {
  const menus: string[][] = [];
  /** By the line index of a response. */
  const menuAt: (string[] | undefined)[] = [];
  for (let at = 0; at < jumps.length; at++) {
    const { line, parent } = jumps[at];
    const response = line.kind === 'response' ? jumps[at] : line.isRandom ? null : parent;
    if (line.jump!.target === 'END' || response?.line.kind !== 'response') continue;
    let known = response;
    while (!menuAt[known.index] && continuesGroup(known)) known = known.previous!;
    const targets = (menuAt[response.index] = menuAt[known.index] ?? []);
    // Only a response's last jump stands for its answer.
    if (targets.length > 0 && known === response) targets[targets.length - 1] = line.jump!.target;
    else if (targets.push(line.jump!.target) === 2) menus.push(targets);
  }
  return menus;
});

const menusIn = oncePer(({ parts }: Script) => {
  const menus: { section: Section; targets: string[] }[] = [];
  for (let at = 0; at < parts.length; at++) {
    const { section } = parts[at];
    if (section.jumps.length > 1) for (const targets of menusOf(section)) menus.push({ section, targets });
  }
  return menus;
});

export function findRunOnAnswers(project: Project, script: Script, report: Report<AnswerFinding>): void {
  const runOn = new Set<number>();
  for (const from of new Set([script, ...project.importersOf(script)])) {
    for (const { section, targets } of menusIn(from)) {
      const cues = targets.map((target) => cueNamed(project, from, target));
      const answers = new Set(
        cues.flatMap((cue) => (cue?.script === script && !cue.node.above ? cue.part.position : [])),
      );
      // Running on into the menu's own cue is a way of coming back to it.
      for (const position of answers)
        if (answers.has(position + 1) && script.parts[position + 1].section !== section) runOn.add(position);
    }
  }
  for (const position of runOn) {
    const part = script.parts[position];
    const { nodes } = part.section;
    // A cue with no lines of its own is another name for the next.
    if (nodes.length === 1 || !waysInOf(part.section).has(null)) continue;
    const where = fileNode(part, nodes[nodes.length - 1]);
    const into = script.parts[position + 1].section.nodes[0].line.name;
    report({ check: 'answer-runs-on', where, span: where.line, from: nodes[0].line.name, into });
  }
}
