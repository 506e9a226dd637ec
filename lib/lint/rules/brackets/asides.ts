import type { RecoveredSection } from '../../recover';
import type { LooseBracket } from '../../recover/brackets/loose';
import type { FindingStream } from '../../rule';

/** One bracket for each line that has loose ones: those that open an aside which a later line of the cue closes, or the others. */
export function* looseIn(
  section: RecoveredSection,
  areAsides: boolean,
): FindingStream<{ bracket: LooseBracket; loose: readonly LooseBracket[] }> {
  const paired = new Set<LooseBracket>();
  let open: LooseBracket[] = [];
  let nextCue = 0;
  for (const [node, loose] of section.loose) {
    for (; section.cues[nextCue]?.index < node.index; nextCue++) open = [];
    for (const bracket of loose) {
      if (bracket.opener !== '(') continue;
      if (bracket.type === 'unclosed') open.push(bracket);
      else if (bracket.type === 'unopened' && open.length > 0) paired.add(open.pop()!).add(bracket);
    }
    yield;
  }
  for (const [where, loose] of section.loose) {
    const bracket = loose.find((each) => !paired.has(each)) ?? loose.find(({ type }) => type === 'unclosed');
    if (!bracket || paired.has(bracket) !== areAsides) continue;
    const { at } = bracket;
    const { text } = where.line;
    yield { where, span: { start: at, end: at + (text[at + 1] === text[at] ? 2 : 1) }, bracket, loose };
  }
}
