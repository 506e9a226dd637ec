import { groupBy, oncePer } from '@/lib/collections';
import type { Script } from '@/lib/project';
import type { Line } from '@/lib/script';
import { applyEdits, sliceOf } from '@/lib/text/edits';
import { lineFix } from '../../fixes';
import { framesIn, type Habits } from '../../recover/brackets/contents';
import type { LooseBracket } from '../../recover/brackets/loose';
import { mendBracket } from '../../recover/brackets/mend';
import type { Rule } from '../../rule';
import { mendTitle } from '../../titles';
import { quote } from '../../wording';
import { isColour } from '../markup/model/tag-values';
import { ignoredGateOf } from '../syntax/ignored-gate';
import { looseIn } from './asides';
import { byCost, TOO_DEEP } from './code-fixes';

const usesOfFrames = oncePer(({ content }: Script) => groupBy(framesIn(content), (frame) => frame));

/** The line's own frames count too, but for those that touch the slip. */
function habitsOf(script: Script, { text }: Line, at: number): Habits {
  const isOwn = (written: string): boolean =>
    text.slice(Math.max(0, at - written.length), at + written.length + 1).includes(written);
  return { has: (written) => (usesOfFrames(script).get(written)?.length ?? 0) > Number(isOwn(written)), isColour };
}

const faultsIn = (line: Line): number =>
  line.code.filter(({ expression }) => expression.fault).length + Number(line.hasUnreadGate || !!ignoredGateOf(line));

/** `loose` holds all of the line's. */
export const looseBracket: Rule<{ bracket: LooseBracket; loose: readonly LooseBracket[] }> = {
  check: 'loose-bracket',
  code: 'unbalanced_bracket',
  on: { faultySection: ({ section }) => section.loose.length > 0 && looseIn(section, false) },
  severity: () => 'error',
  // A round bracket moves no tag's end.
  leaves: ({ loose }, _, check) =>
    (check === 'refused-code' || check === 'unreadable-code') && loose.every(({ opener }) => opener === '('),
  describe({ where, span, bracket }, { version, script }) {
    if (bracket.type === 'nesting') return { message: TOO_DEEP, fixes: [] };
    const { line } = where;
    const fixes = mendBracket(line, bracket, version, habitsOf(script, line, bracket.at), faultsIn).map(
      ({ cost, edits }) => {
        const title = edits[0].text === '\\' ? 'Show it as text' : mendTitle(line.text, applyEdits(line.text, edits));
        const remedy = edits.map((edit) => `${sliceOf(line.text, edit)} to ${edit.text}`).join();
        return { cost, fix: { ...lineFix(where, title, ...edits), remedy } };
      },
    );
    return {
      message: `This ${quote(sliceOf(line.text, span))} ${bracket.type === 'unclosed' ? 'is never closed' : 'closes nothing'}.`,
      fixes: byCost(fixes),
    };
  },
};
