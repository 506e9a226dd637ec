import { escapeColonEdits, isRealTag, KNOWN_TAGS, type Line, type Tag } from '@/lib/script';
import { insertion, replacement, sliceOf } from '@/lib/text/edits';
import { lineFix, readings } from '../../fixes';
import type { Rule } from '../../rule';
import { quote } from '../../wording';

/** In a speaker's name the game fills in `{{…}}` and `[[…]]`, and acts on none of its tags. */
function addonTagsInSpeaker(line: Line): Tag[] {
  const isAddons = (tag: Tag): boolean =>
    KNOWN_TAGS.get(tag.name)?.isAddons
      ? line.text[tag.start + tag.name.length + 1] === '='
      : line.code.some(({ frame }) => frame === tag);
  return (line.markup?.tags ?? []).filter(
    (tag) => tag.start >= line.body && tag.end < line.speechStart && isRealTag(line, tag) && isAddons(tag),
  );
}

/** `tags` holds all the addon's tags in the speaker. */
export const tagInSpeaker: Rule<{ tags: readonly Tag[] }> = {
  check: 'tag-in-speaker',
  code: 'misread_syntax',
  on: {
    withSignInSpeaker(where) {
      const tags = addonTagsInSpeaker(where.line);
      return tags.length > 0 && { where, span: tags[0], tags };
    },
  },
  describe({ where, tags }) {
    const { line } = where;
    const written = tags.map((tag) => sliceOf(line.text, tag));
    const isClosedInSpeaker = line.speaker.includes('[/');
    const afterSpeaker = lineFix(
      where,
      'Move it after the speaker',
      ...tags.map((tag) => replacement(tag, '')),
      insertion(line.speechStart, written.join('')),
    );
    return {
      message: `The game takes all before the colon for the speaker, and shows ${quote(written[0])} in the name.`,
      fixes: readings([
        ...(isClosedInSpeaker ? [] : [afterSpeaker]),
        lineFix(where, 'Escape the colon', ...escapeColonEdits(line)),
      ]),
    };
  },
};
