import { inFile, type Part, type Script } from '@/lib/project';
import { contextOf } from '@/lib/typing';
import { soundCodeIn, unknownNamesAt } from '@/lib/undeclared';
import { editFix } from '../../fixes';
import type { FileContext, FindingStream, Gathered, Rule } from '../../rule';
import { quote } from '../../wording';
import { usingEdit } from './declare';

/** The sections of its own file that play can come to from a cue, but for those that are `seen`. */
function* sectionsFrom(script: Script, cue: Part, seen: Set<Part>): Generator<Part> {
  for (const waiting = [cue]; waiting.length > 0;) {
    const part = waiting.pop();
    if (!part || seen.has(part)) continue;
    seen.add(part);
    yield part;
    const { jumps, nodes } = part.section;
    for (const { line } of jumps)
      if (script.cues.has(line.jump!.target)) waiting.push(script.cues.get(line.jump!.target)!.part);
    // Where the last statement has no body and does not jump, play surely runs on.
    if (nodes.at(-1)!.depth === 0 && nodes.at(-1)!.line.jump === null) waiting.push(script.parts[part.position + 1]);
  }
}

function* findLack(context: FileContext, { leads }: Gathered): FindingStream<{ name: string; autoload: string }> {
  const { project, script, scope } = context;
  const seen = new Set<Part>();
  for (const { part, node } of leads) {
    yield;
    const to = project.resolveJump(script, node.line.jump!.target);
    if (to.kind !== 'cue' || to.script === script) continue;
    // What no file's `using` reaches is reported where it stands.
    const lacking = contextOf(to.script, project, context.names).scope.reached.filter(
      (each) => !scope.reached.includes(each),
    );
    for (const section of lacking.length > 0 ? sectionsFrom(to.script, to.cue.part, seen) : []) {
      for (const place of soundCodeIn(section)) {
        for (const use of unknownNamesAt(place, context)) {
          const meaning = use.part?.meaning;
          const autoload =
            meaning?.source === 'needs_using' && meaning.autoloads.find((each) => lacking.includes(each));
          if (autoload) return yield { where: inFile(part, node), span: node.line.jump!, name: use.name, autoload };
        }
        yield;
      }
    }
  }
}

/** The game goes by the `using` lines of the file that it started, also in the files that this one jumps into. */
export const importedUsing: Rule<{ name: string; autoload: string }> = {
  check: 'imported-using',
  code: 'missing_using',
  leads: { withJump: (node) => node.line.jump!.target.includes('/') },
  onFile: findLack,
  subject: ({ autoload }) => autoload,
  describe: ({ where, name, autoload }, { script }) => ({
    message: `${quote(where.line.jump!.target)} uses ${quote(name)}, which the game finds only if this file has "using ${autoload}" too.`,
    fixes: [editFix(`Add "using ${autoload}"`, [usingEdit(script, [autoload])])],
  }),
};
