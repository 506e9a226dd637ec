import { escapeColonEdits, gateEnding, type AddonVersion, type NumberedLine, type Tag } from '@/lib/script';
import { insertion, replacement, sliceOf } from '@/lib/text/edits';
import type { SpeechFinding } from '../../analysis/syntax/speech';
import { lineFix, switchVersionFix } from '../../fixes';
import type { Description, Handlers } from '../handler';

const conditionIn = (text: string, tag: Tag): string =>
  text
    .slice(tag.start + '[if'.length, tag.end - 1)
    .replace(/\/\s*$/, '')
    .trim();

function describeIgnoredGate(where: NumberedLine, tag: Tag, version: AddonVersion): Description {
  const { line } = where;
  const written = sliceOf(line.text, tag);
  const condition = conditionIn(line.text, tag);
  const mended = `[if ${condition}${gateEnding(version)}`;
  if (written !== mended) {
    const isOtherVersion = version === 4 && written === `[if ${condition}]`;
    return {
      message: `The game will ignore this condition. Version ${version} writes it [if …${gateEnding(version)}.`,
      fixes: [
        lineFix(where, `Rewrite for version ${version}`, replacement(tag, mended)),
        ...(isOtherVersion ? [switchVersionFix(version)] : []),
      ],
    };
  }
  const isLeading = line.kind === 'response' && tag.start === line.body && tag.end < line.speechEnd;
  const withSpace = { start: tag.start, end: tag.end + Number(line.text[tag.end] === ' ') };
  const before = line.text.slice(0, tag.start);
  const gap = { start: before.replace(/[\s\p{Cf}]{1,9}$/u, '').length, end: tag.start };
  const spacing =
    sliceOf(line.text, gap) === ' '
      ? lineFix(where, 'Add the space', insertion(tag.end, ' '))
      : lineFix(
          where,
          gap.start === gap.end ? 'Add the space' : 'Leave one plain space before it',
          replacement(gap, ' '),
        );
  return {
    message: 'The game will ignore this condition, because it needs one plain space to set it apart.',
    fixes: [
      isLeading
        ? lineFix(
            where,
            'Move the condition last',
            replacement(withSpace, ''),
            insertion(line.speechEnd, ` ${written}`),
          )
        : spacing,
    ],
  };
}

export const SPEECH_HANDLERS: Handlers<SpeechFinding> = {
  'ignored-gate': {
    code: 'misread_syntax',
    describe: ({ where, tag }, { version }) => describeIgnoredGate(where, tag, version),
  },
  'misplaced-gate': {
    code: 'misread_syntax',
    describe({ where, tag, standsAlone }) {
      const { text, body, start, depth } = where.line;
      const withSpace = { start: tag.start - Number(tag.start > body && text[tag.start - 1] === ' '), end: tag.end };
      const header = insertion(start, `if ${conditionIn(text, tag)}\n${'\t'.repeat(depth + 1)}`);
      return {
        message: 'Only a response or "%" line can have this condition. The game will always say this.',
        fixes: standsAlone ? [lineFix(where, 'Put it under an "if"', header, replacement(withSpace, ''))] : [],
      };
    },
  },
  'sentence-speaker': {
    code: 'misread_syntax',
    describe({ where }) {
      return {
        message: 'The game will show everything before this colon as the name of a speaker.',
        fixes: [lineFix(where, 'Escape the colon', ...escapeColonEdits(where.line))],
      };
    },
  },
  'continued-jump': {
    code: 'misread_syntax',
    describe({ where, span, speechDepth }) {
      const ownLine = replacement({ start: where.line.speechEnd, end: span.start }, `\n${'\t'.repeat(speechDepth)}`);
      return {
        message: 'Version 4 ignores a jump on a continued line.',
        fixes: [lineFix(where, 'Give the jump its own line', ownLine)],
      };
    },
  },
};
