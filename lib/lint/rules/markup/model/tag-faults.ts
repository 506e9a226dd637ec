import { NO_ITEMS, withItem } from '@/lib/collections';
import { pausingOncePer, type Pausing } from '@/lib/pausing';
import { CHARACTERS_PER_PAUSE } from '@/lib/project';
import { FOREIGN_TAGS, isOverlong, isRealTag, KNOWN_TAGS, type KnownTag, type TreeNode } from '@/lib/script';
import { editCost } from '@/lib/text/nearness';
import type { Finding, FindingStream, SectionContext, Visitors } from '../../../rule';
import { closerFault, type TagFault } from './pairing';
import { isColour, isSoundValue } from './tag-values';
import { isWellFormed, readTag, writtenValue, type TagUse, type WrittenTag } from './written-tag';

export type { TagFault } from './pairing';

const CODE_TAGS = new Set(['if', 'else', '/if', 'do', 'do!', 'set', '$>', '$>>']);
const MIN_SPELT_LENGTH = 4;

/** Between `[code]` and its closer, tags are text. */
function addUses(node: TreeNode, uses: TagUse[]): void {
  const { text, markup } = node.line;
  for (let index = 0; index < markup!.tags.length; index++) {
    const span = markup!.tags[index];
    if (CODE_TAGS.has(span.name) || text[span.start + 1] === '#' || !isRealTag(node.line, span)) continue;
    const written = readTag(text.slice(span.start, span.end), span.name);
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

type Report = (fault: TagFault) => void;

function checkSpeech(uses: readonly TagUse[], { names, scope, version }: SectionContext, report: Report): void {
  for (let index = 0; index < uses.length; index++)
    uses[index].meant ??= meantName(uses[index], uses, names.game?.customTags ?? []);
  /** A slip in a tag's name or form leaves its place among the others open to doubt. */
  let doubted: Set<TagUse | undefined> | undefined;
  for (let index = 0; index < uses.length; index++) {
    const use = uses[index];
    const { written } = use;
    const { known } = written;
    if (use.meant === undefined || doubted?.has(use)) continue;
    if (!known) {
      const partner = uses.slice(index + 1).find(({ meant }) => meant === use.meant);
      const other = partner?.written.isCloser && !partner.written.known ? partner : undefined;
      (doubted ??= new Set()).add(other);
      report({ check: 'misspelt-tag', use, other, uses });
    } else if (written.isCloser && !known.closes) {
      report({ check: 'needless-closer', use, uses });
    } else if (!isWellFormed(written, known)) {
      doubted ??= new Set();
      if (!isProse(use, known, uses)) report({ check: 'malformed-tag', use, uses });
    } else if (written.isAssigned && !isSoundValue(known, writtenValue(written), scope, version)) {
      report({ check: 'bad-tag-value', use, uses });
    }
  }
  const fault = doubted ? undefined : closerFault(uses);
  if (fault) report(fault);
}

const speechOf = (node: TreeNode): TreeNode => (node.parent?.line.kind === 'speech' ? node.parent : node);

/** Past this many tags in one speech, comparing each with the others would cost too much. */
const MAX_TAGS = 100;

const faultsIn = pausingOncePer(function* (context: SectionContext): Pausing<readonly Finding<TagFault>[]> {
  const { tagged } = context.section;
  let faults: readonly Finding<TagFault>[] = NO_ITEMS;
  const report: Report = (fault) =>
    (faults = withItem(faults, { ...fault, where: fault.use.node, span: fault.use.span }));
  let uses: TagUse[] = [];
  for (let index = 0; index < tagged.length; index++) {
    if (index > 0 && tagged[index].offset > CHARACTERS_PER_PAUSE) yield;
    if (!isOverlong(tagged[index].line)) addUses(tagged[index], uses);
    // Continued lines are one text to the game.
    if (uses.length === 0 || (index + 1 < tagged.length && speechOf(tagged[index + 1]) === speechOf(tagged[index])))
      continue;
    if (uses.length <= MAX_TAGS) checkSpeech(uses, context, report);
    uses = [];
  }
  return faults;
});

function* pausingFaults(context: SectionContext, check: string): FindingStream<TagFault> {
  yield* (yield* faultsIn.pausing(context)).filter((fault) => fault.check === check);
}

/** The tags of a speech are judged together, and each check takes its own faults. */
export const tagFaults = (check: string): Visitors<TagFault> => ({
  taggedSection(context) {
    const isLong = context.section.text.length > 4 * CHARACTERS_PER_PAUSE;
    return (isLong || faultsIn(context) !== NO_ITEMS) && pausingFaults(context, check);
  },
});
