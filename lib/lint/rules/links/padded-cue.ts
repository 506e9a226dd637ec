import { nameSpan, type NumberedLine } from '@/lib/script';
import { lineFix } from '../../fixes';
import type { Rule } from '../../rule';

/** The compiler only learns the name of `~  name`, with its extra space, once it has passed that line. */
export const paddedCue: Rule<{ cue: NumberedLine }> = {
  check: 'padded-cue',
  code: 'unknown_jump',
  leads: { cue: ({ line }) => line.end - line.name.length > line.body },
  *onFile({ project, script }, { leads }) {
    const references = yield* project.referencesInto.pausing(script);
    for (const { part, node } of leads) {
      const cue = script.cues.get(node.line.name)!;
      if (cue.part !== part || cue.node !== node) continue;
      for (const { script: from, jump: where } of references.get(node.line.name) ?? [])
        yield from === script && where.index < cue.index
          ? { where, span: where.line.jump!, refused: !where.node.ignored, cue }
          : undefined;
    }
  },
  subject: ({ cue }) => cue.line.name,
  describe: ({ cue }) => ({
    message: 'The game cannot find this cue from above it, because of an extra space after its "~".',
    fixes: [
      lineFix(cue, "Remove the cue's extra space", { start: cue.line.body, end: nameSpan(cue.line).start, text: '' }),
    ],
  }),
};
