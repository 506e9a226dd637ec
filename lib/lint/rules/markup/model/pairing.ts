import { conditionalsIn, type Line } from '@/lib/script';
import type { TagUse } from './written-tag';

/** `other` is the open tag that `use` should have closed, or the closer of a tag that a colon splits. */
export interface TagFault {
  check: string;
  use: TagUse;
  other?: TagUse;
  /** All the tags of its speech. */
  uses: readonly TagUse[];
}

/** With a tag inside `[[…|…]]` or an inline condition, which tags are open depends on the game. */
function hasOptionalTags(line: Line, uses: readonly TagUse[]): boolean {
  if (/\[\[(?:(?!\]\]).)*\[/.test(line.text)) return true;
  return conditionalsIn(line).pairs.some(({ open, close }) =>
    uses.some(({ node, span }) => node.line === line && span.start > open.start && span.start < close.start),
  );
}

/** Godot closes only the innermost open tag, and shows any other closer as text. */
function pairingFault(uses: readonly TagUse[]): TagFault | undefined {
  const open: TagUse[] = [];
  for (let index = 0; index < uses.length; index++) {
    const use = uses[index];
    const { known, isCloser } = use.written;
    if (!known?.closes || known.isAddons) continue;
    const innermost: TagUse | undefined = open[open.length - 1];
    if (!isCloser) {
      open.push(use);
    } else if (innermost?.meant === use.meant) {
      const { speechStart } = innermost!.node.line;
      const isSplit =
        innermost!.span.start < speechStart && (use.node !== innermost!.node || use.span.start >= speechStart);
      if (isSplit) return { check: 'tag-split-by-colon', use: innermost!, other: use, uses };
      open.pop();
    } else if (innermost) {
      const isOpenFurtherOut = open.some(({ meant }) => meant === use.meant);
      const crossed = uses.slice(index).find((later) => later.written.isCloser && later.meant === innermost.meant);
      if (crossed && !isOpenFurtherOut) return { check: 'unopened-tag', use, uses };
      return { check: 'wrong-closer', use, other: innermost, uses };
    } else {
      return { check: 'unopened-tag', use, uses };
    }
  }
  const again = open.find((use, index) => use.written.value === '' && open[index - 1]?.meant === use.meant);
  return again && { check: 'reopened-tag', use: again, uses };
}

/** A value, such as `{{Game.TINT}}`, may open the tag that a later one closes. */
const followsValue = ({ node, span, written }: TagUse): boolean =>
  written.isCloser && node.line.code.some(({ role, start }) => role === 'value' && start < span.start);

export function closerFault(uses: readonly TagUse[]): TagFault | undefined {
  const fault = pairingFault(uses);
  if (!fault || uses.some(({ node }) => hasOptionalTags(node.line, uses))) return undefined;
  const isOpened = uses.some(({ meant, written }) => meant === fault.use.meant && !written.isCloser);
  return followsValue(fault.use) && !isOpened && !fault.other ? undefined : fault;
}
