import { oncePer } from '@/lib/collections';
import type { Script, Section } from '@/lib/project';
import { isComputed, type PlayLine } from '@/lib/project/flow';
import type { TreeNode } from '@/lib/script';
import type { Analysis, FileContext, Report } from '../analysis';
import { findRunOnAnswers, type AnswerFinding } from './answers';
import { checkBranches, type BranchFinding } from './branches';
import { checkComputedJump, type ComputedJumpFinding } from './computed-jumps';
import { findDeadLines, mayCutOff, type DeadLinesFinding } from './dead-lines';
import { findLookAheadTraps, riskyJumpsIn, type LookAheadFinding } from './look-ahead';
import { checkFarQuestion, checkQuestion, partingsIn, type QuestionFinding } from './questions';
import { checkRolls, type RollFinding } from './rolls';
import { findSilentLoops, loopStartsIn, type LoopFinding } from './silent-loops';

export type FlowFinding =
  | DeadLinesFinding
  | BranchFinding
  | RollFinding
  | ComputedJumpFinding
  | QuestionFinding
  | AnswerFinding
  | LoopFinding
  | LookAheadFinding;

/** One walk picks out the few lines that need a closer look. */
function checkSection(section: Section, report: Report<FlowFinding>): void {
  const { nodes } = section;
  let branches: TreeNode[] | undefined;
  let rolls: TreeNode[] | undefined;
  let mayHaveDeadLines = false;
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    const { line } = node;
    if (line.isRandom) (rolls ??= []).push(node);
    if (line.isPlain) continue;
    const { kind, jump } = line;
    if (jump !== null) {
      if (isComputed(jump)) checkComputedJump(section, node, report);
      if (!jump.returns && at + 1 < nodes.length && mayCutOff(nodes[at + 1])) mayHaveDeadLines = true;
    } else if (kind !== 'speech' && kind !== 'response') {
      if ((kind === 'mutation' || kind === 'if' || kind === 'match') && node.previous?.line.kind === 'speech')
        checkQuestion(section, at, report);
      if (kind === 'if' || kind === 'elif' || kind === 'else' || kind === 'when') (branches ??= []).push(node);
      else if (kind === 'while') mayHaveDeadLines = true;
    }
  }
  if (branches && branches.length > 1) checkBranches(section, branches, report);
  if (rolls) checkRolls(section, rolls, report);
  if (mayHaveDeadLines) findDeadLines(section, report);
}

/** The lines of a section that only the whole file can judge. Most sections have none. */
const leadsOf = oncePer((section: Section) => {
  const loops = loopStartsIn(section);
  const jumps = riskyJumpsIn(section);
  const partings = partingsIn(section);
  return loops.length + jumps.length + partings.length > 0 ? { loops, jumps, partings } : null;
});

function checkFile(script: Script, report: Report<FlowFinding>, { project }: FileContext): void {
  const loops: PlayLine[] = [];
  const jumps: PlayLine[] = [];
  for (let at = 0; at < script.parts.length; at++) {
    const part = script.parts[at];
    const leads = leadsOf(part.section);
    if (leads === null) continue;
    for (const node of leads.loops) loops.push({ script, part, node });
    for (const node of leads.jumps) jumps.push({ script, part, node });
    for (const node of leads.partings) checkFarQuestion(project, { script, part, node }, report);
  }
  const readable = new Set([script, ...project.importsOf(script).values()].filter((each) => each !== undefined));
  findRunOnAnswers(project, script, report);
  findSilentLoops(project, loops, readable, report);
  findLookAheadTraps(project, jumps, readable, report);
}

export const flowAnalysis: Analysis<FlowFinding> = { section: checkSection, file: checkFile };
