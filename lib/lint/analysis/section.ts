import { NO_ITEMS, oncePer, withItem } from '@/lib/collections';
import type { Section } from '@/lib/project';
import type { Code, TreeNode } from '@/lib/script';
import type { RecoveredSection } from '../recover';

export interface CodeUse {
  node: TreeNode;
  code: Code;
}

/** For the checks that are not yet in `rules/`. */
export interface SectionAnalysis extends RecoveredSection {
  soundCode: readonly CodeUse[];
  faultyCode: readonly CodeUse[];
}

export const analysisOf = oncePer((section: Section): SectionAnalysis => {
  let [soundCode, faultyCode]: (readonly CodeUse[])[] = [NO_ITEMS, NO_ITEMS];
  for (let position = 0; position < section.nodes.length; position++) {
    const node = section.nodes[position];
    for (let index = 0; index < node.line.code.length; index++) {
      const code = node.line.code[index];
      if (code.expression.fault !== null) faultyCode = withItem(faultyCode, { node, code });
      else if (code.role !== 'stray') soundCode = withItem(soundCode, { node, code });
    }
  }
  return { ...(section as RecoveredSection), soundCode, faultyCode };
});
