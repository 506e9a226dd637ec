import { oncePer } from '@/lib/collections';
import type { Names, Scope } from '@/lib/game';
import { checkChainedIndexes } from '../../rules/invalid-syntax/indexes';
import { findingAt, type WordedFinding } from '../../rules/legacy';
import { checkCode } from '../../rules/misread-syntax/code';
import type { Warn } from '../../rules/misread-syntax/warn';
import { checkMembers, type SectionContext } from '../../rules/unknown-member';
import type { Analysis } from '../analysis';
import { GameState } from '../game-state';

export type CodeFinding = never;

const stateOf = oncePer((names: Names) => new GameState(names['declared']));
const contexts = new WeakMap<Scope, SectionContext>();

export const codeAnalysis: Analysis<CodeFinding | WordedFinding> = {
  section(section, report, { version, names, scope }) {
    const state = stateOf(names);
    if (!contexts.has(scope)) contexts.set(scope, { state, usings: scope.usings });
    const found: WordedFinding[] = [];
    const gather = (finding: WordedFinding): number => found.push(finding);
    const warn: Warn = (spot, span, message, ...fixes) => {
      if (!section.misread.has(spot.index))
        gather(findingAt(spot, span, { code: 'misread_syntax', severity: 'warning', message, fixes }));
    };
    checkMembers(section, gather, contexts.get(scope)!);
    if (version === 4) checkChainedIndexes(section, gather);
    checkCode(section, warn, gather, state);
    for (const finding of found) {
      const { yieldsTo } = finding.wording;
      if (!yieldsTo || !found.some(({ spot, wording }) => spot === finding.spot && wording.code === yieldsTo))
        report(finding);
    }
  },
};
