import { FOREIGN_TAGS, isRealTag, KNOWN_TAGS, type KnownTag, type TreeNode } from '@/lib/script';
import { editCost } from '@/lib/slips';
import type { Found, Report, SectionContext } from '../analysis';
import type { SectionAnalysis } from '../section';
import { checkClosers, type CloserFault } from './closers';
import { isColour, isSoundValue } from './tag-values';
import { at, isWellFormed, readTag, writtenValue, type TagUse, type WrittenTag } from './written-tag';

export type WritingFault =
  /** `uses` holds the tag, and its closer if that is misspelt too. */
  | Found<'misspelt-tag', { uses: readonly TagUse[] }>
  | Found<'malformed-tag', { use: TagUse; known: KnownTag }>
  | Found<'bad-tag-value', { use: TagUse; known: KnownTag }>;

export type TagFinding = WritingFault | CloserFault;

const CODE_TAGS = new Set(['if', 'else', '/if', 'do', 'do!', 'set', '$>', '$>>']);
const MIN_SPELT_LENGTH = 4;

/** Between `[code]` and its closer, tags are text. */
function addUses(node: TreeNode, uses: TagUse[]): void {
  const { text, markup } = node.line;
  for (let index = 0; index < markup!.tags.length; index++) {
    const span = markup!.tags[index];
    if (CODE_TAGS.has(span.name) || text[span.start + 1] === '#' || !isRealTag(node.line, span)) continue;
    const written = readTag(text.slice(span.start, span.end));
    if (written && (written.text === '[/code]' || uses[uses.length - 1]?.written.text !== '[code]'))
      uses.push({ node, span, written, meant: written.known?.name });
  }
}

/** Brackets also hold stage directions and games' own tags, so a near name is not enough. */
function isUsedAs(name: string, { written }: TagUse, uses: readonly TagUse[]): boolean {
  const known = KNOWN_TAGS.get(name);
  const isPartner = (other: WrittenTag): boolean =>
    other.isCloser !== written.isCloser && (other.name === written.name || other.name === name);
  if (known?.closes !== false && uses.some((other) => isPartner(other.written))) return true;
  if (written.isCloser || !written.text.includes('=')) return false;
  if (known?.takes === 'number') return written.isAssigned && /^(?:[\d.]+|auto)$/.test(written.value);
  return known?.takes === 'colour' ? isColour(written.value) : known?.takes === 'options' && !written.isAssigned;
}

function meantName(use: TagUse, uses: readonly TagUse[], customTags: readonly string[]): string | undefined {
  if (customTags.includes(use.written.name)) return undefined;
  const typed = use.written.name.toLowerCase();
  const surplus = (name: string): number =>
    uses.reduce((sum, { written }) => sum + (written.name !== name ? 0 : written.isCloser ? -1 : 1), 0);
  // Any letter is near `b`, so this one must be just what a `[b]` or `[/b]` lacks.
  const isMissing = (name: string): boolean => surplus(name) * surplus(use.written.name) < 0;
  const isNear = (name: string): boolean =>
    name === typed ||
    name === FOREIGN_TAGS.get(typed) ||
    (editCost(typed, name) !== null && (name.length >= MIN_SPELT_LENGTH || isMissing(name)));
  return [...KNOWN_TAGS.keys(), ...customTags].find((name) => isNear(name) && isUsedAs(name, use, uses));
}

/** `[b for banana]` and `[color me surprised]` are prose that starts with a tag's name. */
function isProse({ written }: TagUse, known: KnownTag, uses: readonly TagUse[]): boolean {
  if (known.isAddons || written.isCloser || uses.some((use) => use.written.isCloser && use.meant === known.name))
    return false;
  return (
    !written.text.includes('=') && (known.takes === 'nothing' ? written.value !== '' : !/^[#\d]/.test(written.value))
  );
}

/** False when the tag's name or form has a slip, which leaves its place among the others open to doubt. */
function checkWriting(uses: readonly TagUse[], report: Report<TagFinding>, context: SectionContext): boolean {
  let reported: Set<TagUse> | undefined;
  for (let index = 0; index < uses.length; index++) {
    const use = uses[index];
    const { written } = use;
    const { known } = written;
    if (use.meant === undefined || reported?.has(use)) continue;
    if (!known) {
      const partner = uses.slice(index + 1).find((other) => other.meant === use.meant);
      const pair = partner?.written.isCloser && !partner.written.known ? [use, partner] : [use];
      reported = new Set([...(reported ?? []), ...pair]);
      report({ check: 'misspelt-tag', ...at(use), uses: pair });
    } else if (written.isCloser && !known.closes) {
      report({ check: 'needless-closer', ...at(use), use });
    } else if (!isWellFormed(written, known)) {
      reported ??= new Set();
      if (!isProse(use, known, uses)) report({ check: 'malformed-tag', ...at(use), use, known });
    } else if (written.isAssigned && !isSoundValue(known, writtenValue(written), context.scope, context.version)) {
      report({ check: 'bad-tag-value', ...at(use), use, known });
    }
  }
  return reported === undefined;
}

function checkUses(uses: readonly TagUse[], report: Report<TagFinding>, context: SectionContext): void {
  for (let index = 0; index < uses.length; index++)
    uses[index].meant ??= meantName(uses[index], uses, context.names.game?.customTags ?? []);
  if (checkWriting(uses, report, context)) checkClosers(uses, report);
}

const speechOf = (node: TreeNode): TreeNode => (node.parent?.line.kind === 'speech' ? node.parent : node);

/** Past this many tags in one speech, comparing each with the others would cost too much. */
const MAX_TAGS = 200;

export function findTagFaults({ tagged }: SectionAnalysis, report: Report<TagFinding>, context: SectionContext): void {
  let uses: TagUse[] = [];
  for (let index = 0; index < tagged.length; index++) {
    addUses(tagged[index], uses);
    // Continued lines are one text to the game.
    if (uses.length === 0 || (index + 1 < tagged.length && speechOf(tagged[index + 1]) === speechOf(tagged[index])))
      continue;
    if (uses.length <= MAX_TAGS) checkUses(uses, report, context);
    uses = [];
  }
}
