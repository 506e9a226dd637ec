import { NO_ITEMS } from '@/lib/collections';
import type { TreeNode } from '@/lib/script';
import { shiftedSpan, sliceOf } from '@/lib/text/edits';
import { rareBesideCommon, spellingRule, type Spelling } from './spelling-rule';

const WORD = /[\p{L}_][\p{L}\p{N}_]*/gu;

/** The words of `[#happy, mood=calm]`. */
function spellingsIn({ line: { markup, text } }: TreeNode): readonly Spelling[] {
  if (!markup || markup.labels.length === 0) return NO_ITEMS;
  return markup.labels.flatMap((label) => {
    const written = sliceOf(text, label);
    const found = written.includes('{{') ? [] : [...written.matchAll(WORD)];
    return found.map(({ 0: key, index }) => ({
      key,
      span: shiftedSpan({ start: index, end: index + key.length }, label.start),
    }));
  });
}

export const misspeltLabel = spellingRule({
  check: 'misspelt-label',
  survey: {
    keys: { withLabels: (node) => spellingsIn(node).map(({ key }) => key) },
    judge: (totals, { names }) => rareBesideCommon(totals, NO_ITEMS, (word) => !names.isSpeltInGame(word)),
  },
  spellingsIn,
  outcome: (tag) => `To the game, ${tag} is another tag.`,
});
