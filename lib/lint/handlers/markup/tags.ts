import { lazily } from '@/lib/collections';
import type { KnownTag } from '@/lib/script';
import { plainText } from '@/lib/slips';
import { replacement, shifted } from '@/lib/text/edits';
import { NameIndex, nameCost } from '@/lib/text/nearness';
import { colourKey, colourKeys, isSoundValue } from '../../analysis/markup/tag-values';
import type { WritingFault } from '../../analysis/markup/tags';
import { tidied, writtenValue, type TagUse } from '../../analysis/markup/written-tag';
import { changeFix, editFix, lineFix } from '../../fixes';
import type { DraftFix, HandlerContext, Handlers } from '../handler';
import { didYouMean, KEEP_AS_TEXT, quote } from '../../wording';

const colourIndex = lazily(() => new NameIndex(colourKeys()));

const meantText = ({ written, meant }: TagUse): string => tidied(written, meant!);

const rewriteFix = (uses: readonly TagUse[]): DraftFix =>
  editFix(
    `Change to ${quote(meantText(uses[0]))}`,
    uses.map((use) => shifted(replacement(use.span, meantText(use)), use.node.offset)),
  );

const keepAsTextFix = ({ node, span, written }: TagUse): DraftFix =>
  lineFix(node, KEEP_AS_TEXT, replacement(span, `\\${written.text.slice(0, -1)}\\]`));

function meantValues({ name, takes }: KnownTag, value: string): string[] {
  if (takes === 'colour')
    return colourIndex()
      .near(colourKey(value))
      .map((near) => near.name);
  if (name === 'next' && nameCost(value, 'auto') < Infinity) return ['auto'];
  const number = parseFloat(
    plainText(value)
      .replace(',', '.')
      .replace(/^[^\d.]+/, ''),
  );
  return Number.isNaN(number) ? [] : [String(/\dms$/.test(value) ? number / 1000 : number)];
}

const soundValues = (known: KnownTag, value: string, { scope, version }: HandlerContext): string[] =>
  meantValues(known, value).filter((each) => isSoundValue(known, each, scope, version));

const WANTED: Record<string, string> = {
  wait: 'a number of seconds, such as 0.5',
  next: 'a number of seconds, or "auto"',
  speed: 'a number above 0, such as 0.5',
};

export const TAG_HANDLERS: Handlers<WritingFault> = {
  'misspelt-tag': {
    code: 'misread_syntax',
    subject: ({ uses }) => uses[0].written.name,
    describe: ({ uses }) => ({
      message: `The game will show ${quote(uses[0].written.text)} as text.${didYouMean([meantText(uses[0])])}`,
      fixes: [rewriteFix(uses)],
    }),
  },
  'malformed-tag': {
    code: 'misread_syntax',
    subject: ({ use }) => use.written.name,
    describe({ use, known }, { scope, version }) {
      const { text, value, isCloser } = use.written;
      const isTaken = known.isAddons && !isCloser && text.startsWith(`[${known.name}`);
      const canRewrite =
        isCloser || (value === '' ? known.takes === 'nothing' || known.takes === 'options' : known.takes !== 'nothing');
      const fits = canRewrite && (isCloser || value === '' || isSoundValue(known, value, scope, version));
      const form = fits ? meantText(use) : `[${known.name}${known.takes === 'nothing' ? '' : '=…'}]`;
      return {
        message: isTaken
          ? `The game takes ${quote(text)} for its ${known.name} tag, with no value. That is written ${quote(form)}.`
          : `The game will show ${quote(text)} as text. The tag is written ${quote(form)}.`,
        fixes: [...(fits ? [rewriteFix([use])] : []), keepAsTextFix(use)],
      };
    },
  },
  'bad-tag-value': {
    code: 'misread_syntax',
    subject: ({ use }) => use.written.text,
    describe({ where, span, use, known }, context) {
      const value = writtenValue(use.written);
      const near = soundValues(known, value, context);
      return {
        message:
          known.takes === 'colour'
            ? `Godot has no colour ${quote(value)}, so the text keeps its own.${didYouMean(near)}`
            : `The game cannot use ${quote(value)} here. [${known.name}] takes ${WANTED[known.name] ?? 'a number'}.`,
        fixes: near.map((each) => changeFix(where, span, `[${known.name}=${each}]`)),
      };
    },
  },
};
