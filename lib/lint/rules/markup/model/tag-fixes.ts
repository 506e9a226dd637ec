import { replacement, shifted } from '@/lib/text/edits';
import { editFix, lineFix } from '../../../fixes';
import type { DraftFix } from '../../../rule';
import { quote } from '../../../wording';
import { tidied, type TagUse } from './written-tag';

export const shownAsText = ({ written }: TagUse): string => `The game will show ${quote(written.text)} as text.`;

export const meantText = ({ written, meant }: TagUse): string => tidied(written, meant!);

export const closerOf = ({ meant }: TagUse): string => `[/${meant}]`;

export const removeFix = ({ node, span, written }: TagUse): DraftFix =>
  lineFix(node, `Remove ${quote(written.text)}`, replacement(span, ''));

export const rewriteFix = (...uses: TagUse[]): DraftFix => ({
  ...editFix(
    `Change to ${quote(meantText(uses[0]))}`,
    uses.map((use) => shifted(replacement(use.span, meantText(use)), use.node.offset)),
  ),
  remedy: `write [${uses[0].meant}]`,
});
