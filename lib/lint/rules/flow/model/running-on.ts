import { fileNode, type FileNode, type Script } from '@/lib/project';
import { waysInOf } from '@/lib/project/flow-order';
import { insertion } from '@/lib/text/edits';
import { lineFix, readings } from '../../../fixes';
import type { DraftFix, Finding } from '../../../rule';
import { quote } from '../../../wording';

/** `where` is the last line of the cue `from`. */
export type RunOn = { where: FileNode; from: string; into: string };

/** For the part at `position`, if play can leave it by running on into the next cue. */
export function runOnAt({ parts }: Script, position: number): Finding<RunOn> | undefined {
  const { nodes } = parts[position].section;
  // A cue with no lines of its own is another name for the next.
  if (position + 1 === parts.length || nodes.length === 1) return undefined;
  const last = nodes[nodes.length - 1];
  const endsInJump = last.depth === 0 && last.line.kind === 'jump' && !last.line.isRandom && !last.line.jump!.returns;
  if (endsInJump || !waysInOf(parts[position].section).has(null)) return undefined;
  const where = fileNode(parts[position], last);
  return { where, span: where.line, from: nodes[0].line.name, into: parts[position + 1].section.nodes[0].line.name };
}

export const runOnFixes = ({ where, into }: RunOn): readonly DraftFix[] =>
  readings(
    ['END', into].map((target) =>
      lineFix(where, `Add ${quote(`=> ${target}`)}`, insertion(where.line.text.length, `\n=> ${target}`)),
    ),
  );
