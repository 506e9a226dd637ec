import { lazily } from '@/lib/collections';
import type { KnownTag } from '@/lib/script';
import { nameCost, NameIndex, plainText } from '@/lib/text/nearness';
import { changeFix, readings } from '../../fixes';
import type { Rule } from '../../rule';
import { didYouMean, quote } from '../../wording';
import { tagFaults, type TagFault } from './model/tag-faults';
import { colourKey, colourKeys, isSoundValue } from './model/tag-values';
import { writtenValue } from './model/written-tag';

const colourIndex = lazily(() => new NameIndex(colourKeys()));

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

const WANTED: Record<string, string> = {
  wait: 'a number of seconds, such as 0.5',
  next: 'a number of seconds, or "auto"',
  speed: 'a number above 0, such as 0.5',
};

export const badTagValue: Rule<TagFault> = {
  check: 'bad-tag-value',
  code: 'misread_syntax',
  on: tagFaults('bad-tag-value'),
  subject: ({ use }) => use.written.text,
  describe({ where, span, use }, { scope, version }) {
    const known = use.written.known!;
    const value = writtenValue(use.written);
    const near = meantValues(known, value).filter((each) => isSoundValue(known, each, scope, version));
    return {
      message:
        known.takes === 'colour'
          ? `Godot has no colour ${quote(value)}, so the text keeps its own.${didYouMean(near)}`
          : `The game cannot use ${quote(value)} here. [${known.name}] takes ${WANTED[known.name] ?? 'a number'}.`,
      fixes: readings(near.map((each) => changeFix(where, span, `[${known.name}=${each}]`))),
    };
  },
};
