import { NO_ITEMS } from '@/lib/collections';
import type { TreeNode } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { ANY_WORD } from '@/lib/text/words';
import { rareBesideCommon, spellingRule, type Spelling } from './spelling-rule';

const WORD = new RegExp(ANY_WORD, 'g');

/** The words of `[#happy, mood=calm]`. */
function spellingsIn({ line: { markup, text } }: TreeNode): readonly Spelling[] {
  const spellings: Spelling[] = [];
  for (const label of markup?.labels ?? NO_ITEMS) {
    const written = sliceOf(text, label);
    if (written.includes('{{')) continue;
    for (let word = WORD.exec(written); word; word = WORD.exec(written))
      spellings.push({ key: word[0], span: { start: label.start + word.index, end: label.start + WORD.lastIndex } });
  }
  return spellings;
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
