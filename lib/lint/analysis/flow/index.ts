import type { Section } from '@/lib/project';
import { isComputed } from '@/lib/project/flow';
import { continuesGroup, continuesStatement } from '@/lib/project/flow-order';
import type { TreeNode } from '@/lib/script';
import type { Analysis, Report } from '../analysis';
import { findRunOnAnswers, type AnswerFinding } from './answers';
import { BranchChecker, type BranchFinding } from './branches';
import { findDeadLines, type DeadLinesFinding } from './dead-lines';
import { checkComputedJump, checkQuestion, checkRandomGroup, type GroupFinding } from './groups';
import { findLookAheadTraps, type LookAheadFinding } from './look-ahead';
import { findSilentLoops, type LoopFinding } from './silent-loops';

export type FlowFinding =
  DeadLinesFinding | BranchFinding | GroupFinding | AnswerFinding | LoopFinding | LookAheadFinding;

/** One walk picks out the few lines that need a closer look. */
function checkSection(section: Section, report: Report<FlowFinding>): void {
  const { nodes } = section;
  let branches: BranchChecker | undefined;
  let mayHaveDeadLines = false;
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    const { line } = node;
    if (line.isPlain && !line.isRandom) continue;
    const { kind, jump } = line;
    const below: TreeNode | undefined = nodes[at + 1];
    if (line.isRandom && !continuesGroup(node)) checkRandomGroup(section, node, report);
    if (jump !== null) {
      if (isComputed(jump)) checkComputedJump(section, node, report);
      if (below !== undefined && !jump.returns && !continuesStatement(below)) mayHaveDeadLines = true;
    } else if (kind === 'mutation') {
      if (below !== undefined && node.previous?.line.kind === 'speech') checkQuestion(section, node, report);
    } else if (kind === 'if' || kind === 'elif' || kind === 'else' || kind === 'when') {
      (branches ??= new BranchChecker(section, report)).check(node);
    } else if (kind === 'while') {
      mayHaveDeadLines = true;
    }
  }
  if (mayHaveDeadLines) findDeadLines(section, report);
}

export const flowAnalysis: Analysis<FlowFinding> = {
  section: checkSection,
  file(script, report, { project }) {
    const readable = new Set([script, ...project.importsOf(script).values()].filter((each) => each !== undefined));
    findRunOnAnswers(project, script, report);
    findSilentLoops(project, script, readable, report);
    findLookAheadTraps(project, script, readable, report);
  },
};
