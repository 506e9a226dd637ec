import { isSentence, MUTATION_KEYWORDS, type AddonVersion, type Tag, type TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, sliceOf } from '@/lib/text/edits';
import { keywordSlips } from '../../analysis/keyword-slips';
import { ignoredGate, misplacedGate } from '../../analysis/repair/tags';
import type { SectionAnalysis } from '../../analysis/section';
import { isContinuation } from '../../analysis/tree-faults';
import { lineFix, quote, switchVersionFix, type Fix } from '../legacy';
import type { Warn } from './warn';

const MAY_BE_MUTATION = /\[[dsoeDS$>][^[\]]*[(=]/;

function checkGate(node: TreeNode, warn: Warn, version: AddonVersion): void {
  const { line } = node;
  const gate = ignoredGate(line, version);
  if (gate) {
    const { tag, mended } = gate;
    const written = sliceOf(line.text, tag);
    if (written !== mended) {
      const isOtherVersion = version === 4 && written === `[if ${gate.condition}]`;
      const rewrite = lineFix(node, `Rewrite for version ${version}`, replacement(tag, mended));
      const message = `The game will ignore this condition. Version ${version} writes it [if …${version === 4 ? ' /' : ''}].`;
      return warn(node, tag, message, rewrite, ...(isOtherVersion ? [switchVersionFix(version)] : []));
    }
    const isLeading = line.kind === 'response' && tag.start === line.body && tag.end < line.speechEnd;
    const mend = isLeading
      ? lineFix(
          node,
          'Move the condition last',
          { start: tag.start, end: tag.end + Number(line.text[tag.end] === ' '), text: '' },
          insertion(line.speechEnd, ` ${written}`),
        )
      : lineFix(node, 'Add the space', insertion(line.kind === 'response' ? tag.start : tag.end, ' '));
    return warn(node, tag, 'The game will ignore this condition, because no space sets it apart from the text.', mend);
  }
  const tag = misplacedGate(line);
  if (!tag || (version === 3 && line.kind === 'speech')) return;
  const fixes: Fix[] = [];
  if (line.kind === 'speech' && !line.isRandom && !line.isSimultaneous && !isContinuation(node)) {
    const condition = line.text.slice(tag.start + '[if'.length, tag.end - 2).trim();
    const cut = {
      start: tag.start - Number(tag.start > line.body && line.text[tag.start - 1] === ' '),
      end: tag.end,
      text: '',
    };
    fixes.push(
      lineFix(
        node,
        'Put it under an "if"',
        insertion(line.start, `if ${condition}\n${'\t'.repeat(line.depth + 1)}`),
        cut,
      ),
    );
  }
  warn(node, tag, 'Only a response or "%" line can have this condition. The game will always say this.', ...fixes);
}

function checkMutationTag(node: TreeNode, tag: Tag, warn: Warn): void {
  const written = sliceOf(node.line.text, tag);
  if (MUTATION_KEYWORDS.includes(tag.name) || !MAY_BE_MUTATION.test(written)) return;
  const slip = keywordSlips(written.slice(1, -1)).find((each) => !each.opensBlock && each.edit.end > 0);
  if (!slip || (slip.evidence === 'name-exists' && !written.includes('('))) return;
  warn(
    node,
    tag,
    `The game will not run ${quote(written)}. ${slip.advice}`,
    lineFix(node, slip.title, shifted(slip.edit, tag.start + 1)),
  );
}

export function checkSpeech(section: SectionAnalysis, warn: Warn, version: AddonVersion): void {
  section.tagged.forEach((node) => {
    const { line } = node;
    if (line.kind === 'response' || line.isRandom || line.text.includes('/]')) checkGate(node, warn, version);
    if (!MAY_BE_MUTATION.test(line.text) || line.code.some((code) => code.expression.fault)) return;
    line.markup!.tags.forEach((tag) => checkMutationTag(node, tag, warn));
  });
  section.unusual.forEach((node) => {
    const { line } = node;
    if (!isSentence(line.speaker) || isContinuation(node)) return;
    const colons = [...line.text.slice(0, line.speechEnd).matchAll(/(?<!\\): /g)].filter(
      ({ index }) => index >= line.body,
    );
    const fix = lineFix(node, 'Escape the colon', ...colons.map(({ index }) => insertion(index, '\\')));
    warn(
      node,
      { start: line.body, end: line.speechStart - 1 },
      'The game will show everything before this colon as the name of a speaker.',
      fix,
    );
  });
  let continued: Set<number> | undefined;
  section.jumps.forEach((node) => {
    const { line, parent } = node;
    if (version !== 4 || line.kind !== 'speech' || !isContinuation(node)) return;
    continued ??= new Set(section.meant.filter(isContinuation).map((meant) => meant.index));
    if (!continued.has(node.index)) return;
    const ownLine = replacement({ start: line.speechEnd, end: line.jump!.arrow }, `\n${'\t'.repeat(parent!.depth)}`);
    warn(
      node,
      { start: line.jump!.arrow, end: line.end },
      'Version 4 ignores a jump on a continued line.',
      lineFix(node, 'Give the jump its own line', ownLine),
    );
  });
}
