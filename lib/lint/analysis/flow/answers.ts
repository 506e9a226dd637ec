import { oncePer } from '@/lib/collections';
import { place, type Project, type Script, type Section } from '@/lib/project';
import { cueNamed } from '@/lib/project/flow';
import { orderOf, waysInOf } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Found, Report } from '../analysis';

/** The spot is the last line of the cue `from`. */
export type AnswerFinding = Found<'answer-runs-on', { from: string; into: string }>;

/** The response that a jump ends: its own line, or the one that it is the last line under. */
function responseOf(section: Section, node: TreeNode): TreeNode | null {
  if (node.line.kind === 'response') return node;
  const { parent } = node;
  return parent?.line.kind === 'response' && !node.line.isRandom && !orderOf(section).siblingAfter(node)
    ? parent
    : null;
}

/** The jump targets of each of a section's menus that has several. */
const menusOf = oncePer((section: Section): string[][] => {
  const menus = new Map<TreeNode, string[]>();
  for (const node of section.jumps) {
    const { target } = node.line.jump!;
    const response = target === 'END' ? null : responseOf(section, node);
    if (!response) continue;
    const [first] = orderOf(section).statementOf(response);
    if (menus.has(first)) menus.get(first)!.push(target);
    else menus.set(first, [target]);
  }
  return [...menus.values()].filter((targets) => targets.length > 1);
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
    const spot = place(part, nodes[nodes.length - 1]);
    const into = script.parts[position + 1].section.nodes[0].line.name;
    report({ check: 'answer-runs-on', spot, span: spot.line, from: nodes[0].line.name, into });
  }
}
