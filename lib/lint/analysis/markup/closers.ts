import { conditionalsIn, type Line } from '@/lib/script';
import type { Found, Report } from '../analysis';
import { at, type TagUse } from './written-tag';

export type CloserFault =
  | Found<'needless-closer', { use: TagUse }>
  | Found<'unopened-tag', { use: TagUse }>
  | Found<'reopened-tag', { use: TagUse }>
  | Found<'tag-split-by-colon', { use: TagUse; closer: TagUse }>
  /** `open` is the innermost open tag, and `crossed` its closer, if that comes later on. */
  | Found<'wrong-closer', { use: TagUse; open: TagUse; crossed: TagUse | undefined; isOpenFurtherOut: boolean }>;

/** With a tag inside `[[…|…]]` or an inline condition, which tags are open depends on the game. */
function hasOptionalTags(line: Line, uses: readonly TagUse[]): boolean {
  if (/\[\[(?:(?!\]\]).)*\[/.test(line.text)) return true;
  return conditionalsIn(line).pairs.some(({ open, close }) =>
    uses.some(({ node, span }) => node.line === line && span.start > open.start && span.start < close.start),
  );
}

/** Godot closes only the innermost open tag, and shows any other closer as text. */
function pairingFault(uses: readonly TagUse[]): CloserFault | undefined {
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
      if (isSplit) return { check: 'tag-split-by-colon', ...at(innermost!), use: innermost!, closer: use };
      open.pop();
    } else if (innermost) {
      const isOpenFurtherOut = open.some(({ meant }) => meant === use.meant);
      const crossed = uses.slice(index).find((later) => later.written.isCloser && later.meant === innermost.meant);
      if (crossed && !isOpenFurtherOut) return { check: 'unopened-tag', ...at(use), use };
      return { check: 'wrong-closer', ...at(use), use, open: innermost, crossed, isOpenFurtherOut };
    } else {
      return { check: 'unopened-tag', ...at(use), use };
    }
  }
  const again = open.find((use, index) => use.written.value === '' && open[index - 1]?.meant === use.meant);
  return again && { check: 'reopened-tag', ...at(again), use: again };
}

export function checkClosers(uses: readonly TagUse[], report: Report<CloserFault>): void {
  const fault = pairingFault(uses);
  if (fault && !uses.some(({ node }) => hasOptionalTags(node.line, uses))) report(fault);
}
