import type { Analysis } from './analysis';
import { codeAnalysis, type CodeFinding } from './code';
import { flowAnalysis, type FlowFinding } from './flow';
import { linkAnalysis, type LinkFinding } from './links';
import { markupAnalysis, type MarkupFinding } from './markup/index';
import { nameAnalysis, type NameFinding } from './names';
import { repairAnalysis, type RepairFinding } from './repair';
import { slipAnalysis, type SlipFinding } from './slips';
import { spellingAnalysis, type SpellingFinding } from './spelling';
import { syntaxAnalysis, type SyntaxFinding } from './syntax';

export type Finding =
  | SlipFinding
  | RepairFinding
  | SyntaxFinding
  | LinkFinding
  | CodeFinding
  | NameFinding
  | MarkupFinding
  | FlowFinding
  | SpellingFinding;

export type Check = Finding['check'];

export const ANALYSES: readonly Analysis<Finding>[] = [
  slipAnalysis,
  repairAnalysis,
  syntaxAnalysis,
  linkAnalysis,
  codeAnalysis,
  nameAnalysis,
  markupAnalysis,
  flowAnalysis,
  spellingAnalysis,
];
