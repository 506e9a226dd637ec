import { contentOf, isIdentifier, type Spot, type TreeNode } from '@/lib/script';
import { insertion, replacement, type Span } from '@/lib/text/edits';
import { mendCueName } from '../../analysis/cue-names';
import { escapeEdit, KEEP_AS_TEXT } from '../../analysis/misreadings';
import type { SectionAnalysis } from '../../analysis/section';
import { findingAt, lineFix, quote, refusalSeverity, type Fix } from '../legacy';
import type { Report } from '../rule';

type Refuse = (spot: Spot & { ignored?: boolean }, span: Span, message: string, ...fixes: Fix[]) => void;

function checkCueName(node: TreeNode, refuse: Refuse): void {
  const { name, end, text, start } = node.line;
  const span = { start: end - name.length, end };
  const mended = mendCueName(name);
  const commentAt = name.indexOf(' #');
  const keepComment = commentAt < 0 ? [] : [insertion(0, `${text.slice(0, start)}${name.slice(commentAt + 1)}\n`)];
  const message = /^\d/.test(name)
    ? "A cue's name cannot start with a digit."
    : 'A cue\'s name can only hold plain letters, digits and "_".';
  refuse(
    node,
    span,
    message,
    ...(mended ? [lineFix(node, `Rename to ${quote(mended)}`, ...keepComment, replacement(span, mended))] : []),
  );
}

function checkLoneId(node: TreeNode, next: TreeNode | undefined, refuse: Refuse): void {
  const { line, above } = node;
  const id = line.markup?.id;
  if (!id || line.kind !== 'speech' || id.start !== line.head || id.end !== line.end || next?.parent === node) return;
  const canJoin = above?.index === node.index - 1 && above.line.kind === 'speech' && !above.line.markup?.id;
  const join = canJoin
    ? [
        lineFix(node, 'Join to the line above', {
          start: above.line.end - above.line.text.length - 1,
          end: id.start,
          text: ' ',
        }),
      ]
    : [];
  refuse(node, id, 'A line id must share its line with the speech that it names.', ...join);
}

export function checkLines(section: SectionAnalysis, report: Report): void {
  const refuse: Refuse = (spot, span, message, ...fixes) =>
    report(
      findingAt(spot, span, {
        code: 'invalid_syntax',
        severity: refusalSeverity(!spot.ignored),
        message,
        fixes,
        meantCue: spot.line.kind === 'cue' ? mendCueName(spot.line.name) : undefined,
      }),
    );

  section.badCues.forEach((node) => checkCueName(node, refuse));
  if (section.ids.length > 0) section.nodes.forEach((node, at, nodes) => checkLoneId(node, nodes[at + 1], refuse));
  section.directives.forEach((spot) => {
    const { line } = spot;
    if (line.kind !== 'using' || isIdentifier(line.name)) return;
    const name = line.name.replace(/[.;]$/, '');
    const mend = isIdentifier(name)
      ? [lineFix(spot, `Change to ${quote(name)}`, { start: line.end - 1, end: line.end, text: '' })]
      : [];
    refuse(
      spot,
      line,
      'The game reads this as the name of an autoload, because it starts with "using".',
      ...mend,
      lineFix(spot, KEEP_AS_TEXT, escapeEdit(line)),
    );
  });
  section.jumps.forEach((node) => {
    const { line } = node;
    const jump = line.jump!;
    if (jump.target.startsWith('{{') && !jump.target.includes('}}') && !section.loose.has(node)) {
      refuse(
        node,
        jump,
        'This "{{" is never closed.',
        lineFix(node, 'Close with "}}"', insertion(jump.end, jump.target.endsWith('}') ? '}' : '}}')),
      );
    }
  });
  section.unusual.forEach((node) => {
    const { line } = node;
    if (line.isSimultaneous && contentOf(line).includes(' =>')) {
      refuse(node, line.jump ?? line, 'A "|" line cannot jump. Put the jump on the line that it joins.');
    }
    if (line.kind === 'response' && line.hasUnreadGate && !section.loose.has(node)) {
      refuse(node, line, 'The game cannot find where the condition on this response ends.');
    }
  });
}
