import { inFile, speakersOf } from '@/lib/project';
import type { Line } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { asGuess, lineFix } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';

const ONE_NAME = /^\p{Lu}\p{L}*$/u;

const nameIn = ({ text, body, end }: Line): string => text.slice(body, end - 1);

/** `words` is narration on the next line, which the speaker may have been meant to say. */
export const silentSpeaker: Rule<{ words: Line | undefined }> = {
  check: 'silent-speaker',
  code: 'misread_syntax',
  leads: {
    // Some games put a bare name over a menu on purpose.
    narration: ({ line }, { section }, position) =>
      line.text[line.end - 1] === ':' && section.nodes[position + 1]?.line.kind !== 'response',
  },
  *onFile({ script, cast }, { leads }) {
    for (const { part, node } of leads) {
      const { line } = node;
      const name = nameIn(line);
      const next: Line | undefined = part.section.lines[node.index + 1];
      const words = next?.kind === 'speech' && next.speaker === '' && next.body === next.start ? next : undefined;
      // "Warning:" heads the narration below it. The space shows that a speech was to follow.
      const isSpeaker =
        speakersOf(script).has(name) ||
        cast.includes(name) ||
        (!words && line.text[line.end] === ' ' && ONE_NAME.test(name));
      yield isSpeaker ? { where: inFile(part, node), span: line, words } : undefined;
    }
  },
  describe({ where, words }) {
    const { line } = where;
    const gap = words && { start: line.end, end: line.text.length + 1 + words.start };
    return {
      message: `${quote(nameIn(line))} says nothing here, so the game will show the name and its colon as narration.`,
      fixes: gap ? [asGuess(lineFix(where, 'Give them the next line', replacement(gap, ' ')))] : [],
    };
  },
};
